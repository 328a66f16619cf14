import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

test('docs/operations.md names every setting of the server', () => {
  const providerPaths = readdirSync('server/src/providers', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts'))
    .map((path) => `server/src/providers/${path}`);
  const settingNames = ['server/src/config.ts', ...providerPaths].flatMap(
    (path) => readFileSync(path, 'utf8').match(/(?<=^ +)[A-Z_]+(?=: )/gm) ?? [],
  );
  const manual = readFileSync('docs/operations.md', 'utf8');
  expect(settingNames).toContain('SMTP_HOST');
  expect(settingNames.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
