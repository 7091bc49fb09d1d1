import { PARTS_OF_SPEECH, type RubySpan, type Token } from '../../engine/token';

/** 0 stands for the value of the field that this one usually equals. */
type ElidedString = string | 0;

/** A token without its position, so that all occurrences of a word share one row. */
type WordRow = [
  surface: string,
  normalizedSurface: ElidedString,
  reading: ElidedString,
  lemma: ElidedString,
  lemmaReading: ElidedString,
  posIndex: number,
  hasKanji: number,
  kanjiGrade: number,
  isReadingGuessed: number,
  ruby: [relativeStart: number, relativeEnd: number, reading: ElidedString][],
  alternativeReadings: readonly string[],
  lemmasByReading: NonNullable<Token['lemmasByReading']> | 0,
];

export interface EncodedTokens {
  words: WordRow[];
  /** For each token, its index in `words`. */
  wordIndexes: number[];
}

const NO_RUBY: readonly RubySpan[] = [];

function elideString(value: string, usualValue: string): ElidedString {
  return value === usualValue ? 0 : value;
}

function expandString(value: ElidedString, usualValue: string): string {
  return value === 0 ? usualValue : value;
}

function encodeWord(token: Token): WordRow {
  return [
    token.surface,
    elideString(token.normalizedSurface, token.surface),
    elideString(token.reading, token.surface),
    elideString(token.lemma, token.surface),
    elideString(token.lemmaReading, token.reading),
    PARTS_OF_SPEECH.indexOf(token.pos),
    Number(token.hasKanji),
    token.kanjiGrade,
    Number(token.isReadingGuessed),
    token.ruby.map(span => [
      span.start - token.start,
      span.end - token.start,
      elideString(span.reading, token.reading),
    ]),
    token.alternativeReadings,
    token.lemmasByReading ?? 0,
  ];
}

/** Returns the word as a token at offset 0. */
function decodeWord(row: WordRow): Token {
  const [
    surface,
    normalizedSurface,
    elidedReading,
    lemma,
    lemmaReading,
    posIndex,
    hasKanji,
    kanjiGrade,
    isReadingGuessed,
    ruby,
    alternativeReadings,
    lemmasByReading,
  ] = row;
  const reading = expandString(elidedReading, surface);
  return {
    index: 0,
    start: 0,
    end: surface.length,
    surface,
    normalizedSurface: expandString(normalizedSurface, surface),
    reading,
    lemma: expandString(lemma, surface),
    lemmaReading: expandString(lemmaReading, reading),
    pos: PARTS_OF_SPEECH[posIndex],
    hasKanji: hasKanji === 1,
    kanjiGrade,
    ruby: ruby.map(([start, end, spanReading]) => ({
      start,
      end,
      reading: expandString(spanReading, reading),
    })),
    alternativeReadings,
    lemmasByReading: lemmasByReading || undefined,
    isReadingGuessed: isReadingGuessed === 1,
    senseId: null,
  };
}

function shiftRuby(ruby: readonly RubySpan[], offset: number): readonly RubySpan[] {
  if (ruby.length === 0) {
    return NO_RUBY;
  }
  return ruby.map(span => ({ start: span.start + offset, end: span.end + offset, reading: span.reading }));
}

export function encodeTokens(tokens: readonly Token[]): EncodedTokens {
  const words: WordRow[] = [];
  const indexesByJson = new Map<string, number>();
  const wordIndexes = tokens.map(token => {
    const word = encodeWord(token);
    const json = JSON.stringify(word);
    let wordIndex = indexesByJson.get(json);
    if (wordIndex === undefined) {
      wordIndex = words.length;
      words.push(word);
      indexesByJson.set(json, wordIndex);
    }
    return wordIndex;
  });
  return { words, wordIndexes };
}

export function decodeTokens(encoded: EncodedTokens): Token[] {
  const words = encoded.words.map(decodeWord);
  let offset = 0;
  return encoded.wordIndexes.map((wordIndex, index) => {
    const word = words[wordIndex];
    const start = offset;
    offset += word.surface.length;
    return { ...word, index, start, end: offset, ruby: shiftRuby(word.ruby, start) };
  });
}
