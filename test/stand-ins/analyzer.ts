import type { Analyzer } from '../../engine/analyzer/types';
import type { Token } from '../../engine/token';

const FIXED_READINGS: Record<string, string> = { 本: 'ほん', 読: 'よ', 新: 'あたら', 山: 'やま' };

function createToken(surface: string, index: number, start: number): Token {
  const end = start + surface.length;
  const hasKanji = surface in FIXED_READINGS;
  const reading = hasKanji ? FIXED_READINGS[surface] : surface;
  return {
    index,
    start,
    end,
    surface,
    normalizedSurface: surface,
    reading,
    lemma: surface,
    lemmaReading: reading,
    pos: 'noun',
    hasKanji,
    kanjiGrade: hasKanji ? 1 : 0,
    ruby: hasKanji ? [{ start, end, reading }] : [],
    alternativeReadings: [],
    isReadingGuessed: false,
    senseId: null,
  };
}

/** Splits the text by character and returns fixed readings. */
export function createAnalyzerStandIn(): Analyzer {
  return {
    dataVersion: 'stand-in',
    analyze: async text =>
      Array.from(text.matchAll(/[^]/gu), (match, index) => createToken(match[0], index, match.index)),
    loadTextScorer: async () => () => 0,
  };
}
