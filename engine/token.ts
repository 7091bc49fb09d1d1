export const PARTS_OF_SPEECH = [
  'noun',
  'properNoun',
  'pronoun',
  'number',
  'verb',
  'iAdjective',
  'naAdjective',
  'adverb',
  'adnominal',
  'conjunction',
  'interjection',
  'particle',
  'auxiliary',
  'prefix',
  'suffix',
  'symbol',
  'whitespace',
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** A half-open range of UTF-16 offsets into the original text. */
export interface TextRange {
  start: number;
  end: number;
}

/** A hiragana reading for a range of the original text. */
export interface RubySpan extends TextRange {
  reading: string;
}

export type Lemma = Pick<Token, 'lemma' | 'lemmaReading'>;

/**
 * One word including its inflection (食べさせられなかった). Concatenating the
 * `surface` of all tokens yields the original text.
 */
export interface Token extends TextRange {
  index: number;
  surface: string;
  /** `surface` after Unicode normalization, without embedded whitespace. */
  normalizedSurface: string;
  /** Hiragana reading of the whole token; non-Japanese text reads as itself. */
  reading: string;
  lemma: string;
  lemmaReading: string;
  pos: PartOfSpeech;
  hasKanji: boolean;
  /** Highest school grade among its kanji: 1–6, 7 for secondary jōyō, 8 for others, 0 for none. */
  kanjiGrade: number;
  /** One span per kanji run, in text order, okurigana excluded. */
  ruby: readonly RubySpan[];
  /** Other plausible values of `reading`, most likely first. */
  alternativeReadings: readonly string[];
  /** The lemma under each reading. Set only where the readings belong to different verbs (行った). */
  lemmasByReading?: Readonly<Record<string, Lemma>>;
  /** True when `reading` comes from single-kanji readings instead of a dictionary word. */
  isReadingGuessed: boolean;
  /** Null until the word is looked up in the dictionary. */
  senseId: string | null;
}
