import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../paths';

const CLI_PATH = join(PROJECT_ROOT, 'node_modules', 'react-native', 'cli.js');

/** Returns the command's standard output. */
export function runReactNativeCli(commandArguments: string[]): string {
  return execFileSync(process.execPath, [CLI_PATH, ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}
