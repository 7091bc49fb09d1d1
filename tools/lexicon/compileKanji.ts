import type { Lexicon } from '../../engine/analyzer/lexiconFormat';
import { SECONDARY_GRADE } from '../../engine/furigana/gradeFilter';
import { toHiragana } from '../../engine/text/kana';
import { isKanji } from '../../engine/text/script';
import type { KanjiEntry } from '../edrdg/kanjidic';
import type { ReadingEvidence } from './readingCandidates';
import { STANDARD_KANJI } from './variantKanji';

type KanjiSections = Pick<
  Lexicon,
  'kanjiGrades' | 'standardKanji' | 'kanjiCodePoints' | 'kanjiReadingOffsets' | 'kanjiReadings'
>;

const NON_JOYO_GRADE = SECONDARY_GRADE + 1;

function buildKanjiGrades(kanjiEntries: KanjiEntry[]): Uint8Array<ArrayBuffer> {
  const grades = new Uint8Array(0x10000).map((_, code) => (isKanji(code) ? NON_JOYO_GRADE : 0));
  // High surrogates of the ideographic planes.
  grades.fill(NON_JOYO_GRADE, 0xd840, 0xd8c0);
  for (const mark of '々〇') {
    grades[mark.charCodeAt(0)] = 1;
  }
  for (const { literal, grade } of kanjiEntries.filter(entry => entry.literal.length === 1)) {
    grades[literal.charCodeAt(0)] = grade;
  }
  return grades;
}

/** The record starts with the on reading that EDICT's compounds use most. */
function formatReadings(kanji: KanjiEntry, { compoundShares }: ReadingEvidence): string {
  const cleanReading = (reading: string): string => toHiragana(reading.replaceAll('-', ''));
  const sumShares = (reading: string): number =>
    (compoundShares.initial.get(kanji.literal)?.get(reading) ?? 0) +
    (compoundShares.final.get(kanji.literal)?.get(reading) ?? 0);
  const onReadings = kanji.onReadings
    .map(cleanReading)
    .sort((left, right) => sumShares(right) - sumShares(left));
  const kunReadings = kanji.kunReadings.map(cleanReading);
  return [onReadings[0] ?? kunReadings[0].split('.')[0], ...kunReadings].join(' ');
}

export function compileKanji(evidence: ReadingEvidence): KanjiSections {
  const kanjiEntries = [...evidence.kanji.values()];
  const readableKanji = kanjiEntries.filter(kanji => kanji.onReadings.length + kanji.kunReadings.length > 0);
  const records = readableKanji.map(kanji => formatReadings(kanji, evidence));
  const kanjiReadingOffsets = new Int32Array(records.length + 1);
  records.forEach(
    (record, index) => (kanjiReadingOffsets[index + 1] = kanjiReadingOffsets[index] + record.length),
  );
  const standardKanji = new Uint16Array(0x10000);
  STANDARD_KANJI.forEach(
    (standard, variant) => (standardKanji[variant.charCodeAt(0)] = standard.charCodeAt(0)),
  );
  return {
    kanjiGrades: buildKanjiGrades(kanjiEntries),
    standardKanji,
    kanjiCodePoints: Int32Array.from(readableKanji, kanji => kanji.literal.codePointAt(0)!),
    kanjiReadingOffsets,
    kanjiReadings: Uint16Array.from(records.join(''), character => character.charCodeAt(0)),
  };
}
