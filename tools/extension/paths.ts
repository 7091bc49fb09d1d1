import { join } from 'node:path';
import { PROJECT_ROOT } from '../paths';

export const BROWSER_NAMES = ['chrome', 'firefox', 'safari'] as const;

export const EXTENSION_SOURCE_DIRECTORY = join(PROJECT_ROOT, 'extension');
export const EXTENSION_OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'dist', 'extension');

export function getPackageDirectory(browserName: (typeof BROWSER_NAMES)[number]): string {
  return join(EXTENSION_OUTPUT_DIRECTORY, `${browserName}-mv3`);
}
