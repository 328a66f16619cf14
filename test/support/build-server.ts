import { execFileSync } from 'node:child_process';

export default function buildServer() {
  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: 'server', stdio: 'inherit' });
}
