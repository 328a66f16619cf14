import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../support/run-expo';

const MAX_BUNDLE_BYTES = 12_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// The Hermes compiler has no binary for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch.startsWith('arm'));

/** Returns the bundle and the paths in its source map, which start at the repository root. */
async function exportBundle(projectDirectory: string, platform: string) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'phone-bundle-'));
  try {
    const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
    await runExpo(projectDirectory, CAN_COMPILE_BYTECODE ? args : [...args, '--no-bytecode']);
    const metadata = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8'));
    const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    return { bytes: await readFile(bundlePath), sourcePaths: sourceMap.sources };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

function listForbiddenPaths(sourcePaths: string[]) {
  return sourcePaths.filter((path) => /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(path));
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  let bundle;
  beforeAll(async () => {
    bundle = await exportBundle('app', platform);
    console.info(`${platform} bundle size: ${bundle.bytes.length} bytes`);
  });

  test.runIf(CAN_COMPILE_BYTECODE)('is Hermes bytecode', () => {
    expect(bundle.bytes.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the production entry point and the routes', () => {
    expect(bundle.sourcePaths).toContain('/app/src/main.tsx');
    expect(bundle.sourcePaths).toContain('/app/src/app/_layout.tsx');
  });

  test('holds nothing from dev/, test/ or bench/', () => {
    expect(listForbiddenPaths(bundle.sourcePaths)).toEqual([]);
  });

  test.runIf(CAN_COMPILE_BYTECODE)('is under 12 MB', () => {
    expect(bundle.bytes.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});

describe('the development bundle', () => {
  let bundle;
  beforeAll(async () => {
    bundle = await exportBundle('dev/phone', 'android');
  });

  test('holds the real device adapters', () => {
    expect(bundle.sourcePaths).toContain('/app/src/device/create-device-services.ts');
  });

  test('is caught by the check that the production bundles must pass', () => {
    expect(listForbiddenPaths(bundle.sourcePaths)).toContain('/dev/phone/main.tsx');
  });
});
