import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../paths';

/** Builds all three packages in a child process, because WXT cannot be loaded from CommonJS. */
export function runExtensionBuild(): void {
  execFileSync(process.execPath, ['--import', 'tsx', join(__dirname, 'build.mts')], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}
