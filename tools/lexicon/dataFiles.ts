import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { DATA_DIRECTORY } from '../paths';

/** Returns the lines of a file in `data/`, without blank lines and `#` comments. */
export function readDataLines(relativePath: string): string[] {
  const bytes = readFileSync(join(DATA_DIRECTORY, relativePath));
  return (relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes)
    .toString()
    .split(/\r?\n/)
    .filter(line => line !== '' && !line.startsWith('#'));
}

export function writeDataLines(relativePath: string, description: string, lines: string[]): void {
  const text = `${[`# ${description}`, ...lines].join('\n')}\n`;
  writeFileSync(join(DATA_DIRECTORY, relativePath), relativePath.endsWith('.gz') ? gzipSync(text) : text);
}
