import { relative, resolve, sep } from 'node:path';
import { PROJECT_ROOT } from '../paths';

const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'tools'];

/** Returns the paths, relative to the project root, of the `sourcePaths` that must not reach a release bundle. */
export function findUnshippedSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .map(sourcePath => relative(PROJECT_ROOT, resolve(PROJECT_ROOT, sourcePath)))
    .filter(relativePath => UNSHIPPED_DIRECTORIES.includes(relativePath.split(sep)[0]));
}
