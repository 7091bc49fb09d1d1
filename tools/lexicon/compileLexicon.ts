import {
  ENTRY_COUNT_BITS,
  HEADER_LENGTH,
  type Lexicon,
  LEXICON_SIGNATURE,
  SECTION_NAMES,
} from '../../engine/analyzer/lexiconFormat';
import { isKanji } from '../../engine/text/script';
import { readKanjiEntries } from '../edrdg/kanjidic';
import { buildDoubleArray } from './doubleArray';
import { groupBy } from './groupBy';
import type { LexiconRow, LexiconSource } from './ipadic';
import { createWordEncoder } from './wordEncoder';

/** Among rows with one surface and connection id, only the cheapest can be on a best path. */
function selectLatticeRows(rows: LexiconRow[]): LexiconRow[] {
  return [...groupBy(rows, row => row.connectionId).values()].map(group =>
    group.reduce((best, row) => (row.cost < best.cost ? row : best)),
  );
}

function buildKanjiGrades(): Uint8Array<ArrayBuffer> {
  const grades = new Uint8Array(0x10000).map((_, code) => (isKanji(code) ? 8 : 0));
  grades.fill(8, 0xd840, 0xd8c0);
  grades.fill(1, 0x3005, 0x3008);
  for (const { literal, grade } of readKanjiEntries().filter(entry => entry.literal.length === 1)) {
    grades[literal.charCodeAt(0)] = grade;
  }
  return grades;
}

export function compileLexicon(source: LexiconSource): Lexicon {
  const entryRows: LexiconRow[] = [];
  const addEntries = (rows: LexiconRow[]): number =>
    ((entryRows.push(...rows) - rows.length) << ENTRY_COUNT_BITS) | rows.length;

  const unknownWordRules = source.categories.flatMap(category => [
    Number(category.appliesToKnownWords),
    Number(category.groupsRun),
    category.maxLength,
    addEntries(category.rows),
  ]);
  const rowsBySurface = groupBy(source.rows, row => row.surface);
  const surfaces = [...rowsBySurface.keys()].sort();
  const entryRanges = surfaces.map(surface => addEntries(selectLatticeRows(rowsBySurface.get(surface)!)));
  const encoder = createWordEncoder();
  return {
    ...buildDoubleArray(surfaces, entryRanges),
    connectionCosts: source.connectionCosts,
    entryCosts: Int32Array.from(entryRows, row => (row.cost << 16) | row.connectionId),
    entryWords: Int32Array.from(entryRows, encoder.encodeWord),
    ...encoder.buildSections(),
    characterCategories: source.characterCategories,
    unknownWordRules: Int32Array.from(unknownWordRules),
    kanjiGrades: buildKanjiGrades(),
  };
}

export function serializeLexicon(lexicon: Lexicon): Uint8Array {
  const header = [LEXICON_SIGNATURE];
  const chunks: Uint8Array[] = [];
  let byteOffset = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;
  for (const name of SECTION_NAMES) {
    const section = lexicon[name];
    // Padding to four bytes aligns the next section for any element type.
    const padding = new Uint8Array(-section.byteLength & 3);
    header.push(byteOffset, section.length);
    chunks.push(new Uint8Array(section.buffer, section.byteOffset, section.byteLength), padding);
    byteOffset += section.byteLength + padding.length;
  }
  return Buffer.concat([new Uint8Array(Uint32Array.from(header).buffer), ...chunks]);
}
