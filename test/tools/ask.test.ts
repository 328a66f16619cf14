import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('ask prints one line for each input line and continues after a bad one', () => {
  const input = [
    '{"text":"a man is following me","lang":"en"}',
    'not json',
    '{"text":"hi","lang":"de"}',
    '{"text":"50 лари за 7 км","lang":"ru","time":"23:30"}',
  ].join('\n');
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'dev/server/ask.ts'], {
    input,
    encoding: 'utf8',
  });
  expect(
    output
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { emergency: true, reply: expect.stringMatching(/^112/) },
    { error: expect.stringContaining('not valid JSON') },
    { error: expect.stringContaining('lang') },
    { emergency: false, topic: 'fare', reply: expect.stringContaining('ночью') },
  ]);
});
