import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/expo-command';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../../', import.meta.url));

/** Runs the Expo CLI in `projectDirectory`, relative to the repository root, and returns its standard output. */
export async function runExpo(projectDirectory: string, args: string[], environment = {}) {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: REPOSITORY_ROOT + projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
