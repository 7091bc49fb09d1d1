import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../paths';

const NATIVE_MODULE_DIRECTORY = join(PROJECT_ROOT, 'native', 'module');
export const BINDINGS_DIRECTORY = join(NATIVE_MODULE_DIRECTORY, 'nitrogen', 'generated');

const NITROGEN_PATH = join(PROJECT_ROOT, 'node_modules', 'nitrogen', 'lib', 'index.js');

/** Generates the C++, Swift and Kotlin bindings of native/module/specs. Returns nitrogen's log. */
export function runNitrogen(outputDirectory: string): string {
  return execFileSync(process.execPath, [NITROGEN_PATH, 'specs', '--out', outputDirectory], {
    cwd: NATIVE_MODULE_DIRECTORY,
    encoding: 'utf8',
  });
}
