import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** Reads a `.jsonl` or `.jsonl.gz` file. */
export function readJsonLines<Row>(path: string): Row[] {
  const bytes = readFileSync(path);
  return (path.endsWith('.gz') ? gunzipSync(bytes) : bytes)
    .toString()
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => JSON.parse(line) as Row);
}
