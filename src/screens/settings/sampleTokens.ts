import type { PartOfSpeech, Token } from '../../../engine/token';

type SampleWord = [surface: string, pos: PartOfSpeech, kanjiReading?: string, kanjiGrade?: number];

/** One kanji of each grade, each at the start of its word, so that every scope option changes the sample. */
const SAMPLE_WORDS: SampleWord[] = [
  ['雨', 'noun', 'あめ', 1],
  ['の', 'particle'],
  ['朝', 'noun', 'あさ', 2],
  ['、', 'symbol'],
  ['窓', 'noun', 'まど', 6],
  ['から', 'particle'],
  ['庭', 'noun', 'にわ', 3],
  ['の', 'particle'],
  ['桜', 'noun', 'さくら', 5],
  ['を', 'particle'],
  ['静かに', 'naAdjective', 'しず', 4],
  ['眺める', 'verb', 'なが', 7],
  ['。', 'symbol'],
];

/** The tokens are constant, so that Settings does not wait for the lexicon. */
export function createSampleTokens(): Token[] {
  let offset = 0;
  return SAMPLE_WORDS.map(([surface, pos, kanjiReading, kanjiGrade = 0], index) => {
    const start = offset;
    offset += surface.length;
    const reading = kanjiReading ? kanjiReading + surface.slice(1) : surface;
    return {
      index,
      start,
      end: offset,
      surface,
      normalizedSurface: surface,
      reading,
      lemma: surface,
      lemmaReading: reading,
      pos,
      hasKanji: kanjiGrade > 0,
      kanjiGrade,
      ruby: kanjiReading ? [{ start, end: start + 1, reading: kanjiReading }] : [],
      alternativeReadings: [],
      isReadingGuessed: false,
      senseId: null,
    };
  });
}
