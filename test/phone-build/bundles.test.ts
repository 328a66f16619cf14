import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../support/run-expo';

const MAX_BUNDLE_BYTES = 12_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// The Hermes compiler has no binary for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch.startsWith('arm'));

/** Exports with `extraArgs`, and returns the contents of the file at the bundle's path plus `suffix`. */
async function readExportedFile(
  projectDirectory: string,
  platform: string,
  extraArgs: string[],
  suffix: string,
) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'phone-bundle-'));
  try {
    const args = ['export', '--platform', platform, '--output-dir', outputDirectory, ...extraArgs];
    await runExpo(projectDirectory, CAN_COMPILE_BYTECODE ? args : [...args, '--no-bytecode']);
    const metadata = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8'));
    return await readFile(join(outputDirectory, metadata.fileMetadata[platform].bundle + suffix));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/** Returns the paths in the bundle's source map, which start at the repository root. */
async function listSourcePaths(projectDirectory: string, platform: string) {
  const sourceMap = await readExportedFile(projectDirectory, platform, ['--source-maps'], '.map');
  return JSON.parse(sourceMap.toString()).sources;
}

function listForbiddenPaths(sourcePaths: string[]) {
  return sourcePaths.filter((path) => /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(path));
}

// Without a source map the bytecode keeps its debug information, so this export is the larger one.
describe.runIf(CAN_COMPILE_BYTECODE).each(['ios', 'android'])('the plain %s export', (platform) => {
  let bundle;
  beforeAll(async () => {
    bundle = await readExportedFile('app', platform, [], '');
    console.info(`${platform} bundle size: ${bundle.length} bytes`);
  });

  test('is Hermes bytecode', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('is under 12 MB', () => {
    expect(bundle.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  let sourcePaths;
  beforeAll(async () => {
    sourcePaths = await listSourcePaths('app', platform);
  });

  test('holds the production entry point and the routes', () => {
    expect(sourcePaths).toContain('/app/src/main.tsx');
    expect(sourcePaths).toContain('/app/src/app/_layout.tsx');
  });

  test('holds nothing from dev/, test/ or bench/', () => {
    expect(listForbiddenPaths(sourcePaths)).toEqual([]);
  });
});

describe('the development bundle', () => {
  let sourcePaths;
  beforeAll(async () => {
    sourcePaths = await listSourcePaths('dev/phone', 'android');
  });

  test('holds the real device adapters', () => {
    expect(sourcePaths).toContain('/app/src/device/create-device-services.ts');
  });

  test('is caught by the check that the production bundles must pass', () => {
    expect(listForbiddenPaths(sourcePaths)).toContain('/dev/phone/main.tsx');
  });
});
