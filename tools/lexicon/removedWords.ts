import { readDataLines } from './dataFiles';
import { groupBy } from './groupBy';
import type { LexiconRow } from './ipadic';

/** Drops the rows that removed-words.txt lists by dictionary form and, optionally, by reading or tag prefix. */
export function dropRemovedWords(rows: LexiconRow[]): LexiconRow[] {
  const lines = readDataLines('lexicon/removed-words.txt').map(line => line.split(' '));
  const linesBySurface = groupBy(lines, ([surface]) => surface);
  return rows.filter(
    row =>
      !linesBySurface
        .get(row.conjugationType === '*' ? row.surface : row.lemma)
        ?.some(([, filter = '']) => row.reading === filter || row.tag.startsWith(filter)),
  );
}
