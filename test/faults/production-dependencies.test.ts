import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { expect, test } from 'vitest';
import { SERVER_BUNDLE_PATH } from '../support/cluster';

const { packages: lockedPackages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));

/** Lists the registry packages that `entryPath` imports, directly or through workspace code. */
async function listImportedPackages(entryPath: string) {
  const packageNames = new Set<string>();
  const recordImports = (bundler) =>
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) => {
      if (path.startsWith('@travel-safety/')) return undefined;
      if (!isBuiltin(path)) packageNames.add(/^(@[^/]+\/)?[^/]+/.exec(path)![0]);
      return { external: true };
    });
  await build({
    entryPoints: [`./${entryPath}`],
    bundle: true,
    write: false,
    platform: 'node',
    format: 'esm',
    plugins: [{ name: 'record-imports', setup: recordImports }],
  });
  return [...packageNames];
}

function isProductionPackage(name: string) {
  const lockedPackage = lockedPackages[`node_modules/${name}`];
  return lockedPackage !== undefined && !lockedPackage.dev;
}

test.each(['content/src/cli/build.ts', 'server/build.ts', SERVER_BUNDLE_PATH, 'server/dist/moderate.js'])(
  '%s imports only packages that `npm ci --omit=dev` installs',
  async (entryPath) => {
    const packageNames = await listImportedPackages(entryPath);
    expect(packageNames).not.toEqual([]);
    expect(packageNames.filter((name) => !isProductionPackage(name))).toEqual([]);
  },
);

test('the loader of the build scripts is a production dependency', () => {
  expect(isProductionPackage('tsx')).toBe(true);
});
