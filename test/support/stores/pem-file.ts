import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of a file that holds `pem` until the test finishes. */
export function writePemFile(pem: string, registerCleanup = onTestFinished) {
  const directory = mkdtempSync(join(tmpdir(), 'travel-safety-pem-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'test.pem');
  writeFileSync(path, pem);
  return path;
}
