import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { PROJECT_ROOT } from '../paths';

const HASH_LENGTH = 16;

function listFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) {
    return [path];
  }
  return readdirSync(path)
    .sort()
    .flatMap(name => listFiles(join(path, name)));
}

/** Hashes the contents of `paths`: files or directories, absolute or relative to the project root. */
export function computeContentHash(paths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of paths.flatMap(path => listFiles(resolve(PROJECT_ROOT, path)))) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest('hex').slice(0, HASH_LENGTH);
}
