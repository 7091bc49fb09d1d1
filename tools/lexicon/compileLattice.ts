import type { LatticeSections } from '../../engine/analyzer/lattice';
import { ENTRY_COUNT_BITS } from '../../engine/analyzer/lexiconFormat';
import { buildDoubleArray } from './doubleArray';
import { groupBy } from '../../engine/groupBy';
import type { LexiconRow, LexiconSource } from './ipadic';
import { STANDARD_KANJI } from './variantKanji';

export interface CompiledLattice {
  sections: LatticeSections;
  /** The row of each entry. */
  entryRows: LexiconRow[];
  /** All rows, including those that lost to a cheaper one. */
  rowsBySurface: Map<string, LexiconRow[]>;
}

/** Among rows with one surface and connection id, only the cheapest can be on a best path. */
function selectLatticeRows(rows: LexiconRow[]): LexiconRow[] {
  if (rows.length === 1) {
    return rows;
  }
  return rows
    .toSorted((left, right) => left.cost - right.cost)
    .filter((row, _, sorted) => sorted.find(other => other.connectionId === row.connectionId) === row);
}

export function compileLattice(source: LexiconSource): CompiledLattice {
  const entryRows: LexiconRow[] = [];
  const addEntries = (rows: LexiconRow[]): number => {
    const firstEntry = entryRows.length;
    entryRows.push(...rows);
    return (firstEntry << ENTRY_COUNT_BITS) | rows.length;
  };

  const unknownWordRules = source.categories.flatMap(category => [
    Number(category.appliesToKnownWords),
    Number(category.groupsRun),
    category.maxLength,
    addEntries(category.rows),
  ]);
  const rowsBySurface = groupBy(source.rows, row => row.surface);
  const surfaces = [...rowsBySurface.keys()].sort();
  const entryRanges = surfaces.map(surface => addEntries(selectLatticeRows(rowsBySurface.get(surface)!)));
  const trie = buildDoubleArray(surfaces, entryRanges);
  for (const [variant, standard] of STANDARD_KANJI) {
    trie.trieLabels[variant.charCodeAt(0)] ||= trie.trieLabels[standard.charCodeAt(0)];
  }
  const sections = {
    ...trie,
    connectionCosts: source.connectionCosts,
    entryCosts: Int32Array.from(entryRows, row => (row.cost << 16) | row.connectionId),
    characterCategories: source.characterCategories,
    unknownWordRules: Int32Array.from(unknownWordRules),
  };
  return { sections, entryRows, rowsBySurface };
}
