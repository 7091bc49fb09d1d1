import { composeReading } from '../furigana/alignReading';
import { getSourceEnd, getSourceStart, type MappedText } from '../text/mappedText';
import type { RubySpan, Token } from '../token';
import { findTokenEnd } from './groupMorphemes';
import { EMPTY_LIST, type Morpheme } from './morpheme';
import { applySuffixRule } from './wordClass';

const WHITESPACE_TOKEN_PATTERN = /\r\n|[\r\n]|[^\r\n]+/g;

function getMorphemeReading(text: string, morpheme: Morpheme): string {
  if (morpheme.reading !== null) {
    return morpheme.reading;
  }
  return morpheme.ruby.length > 0 || morpheme.wordClass.hasKatakana
    ? composeReading(text, morpheme.start, morpheme.end, morpheme.ruby)
    : text.slice(morpheme.start, morpheme.end);
}

function findHighestGrade(text: string, kanjiGrades: Uint8Array): number {
  let highestGrade = 0;
  for (let offset = 0; offset < text.length; offset++) {
    const grade = kanjiGrades[text.charCodeAt(offset)];
    if (grade > highestGrade) {
      highestGrade = grade;
    }
  }
  return highestGrade;
}

/** Creates a token, with offsets into the normalized `text`, from its first morpheme. */
function createToken(text: string, head: Morpheme): Token {
  const { wordClass } = head;
  const surface = text.slice(head.start, head.end);
  const reading = getMorphemeReading(text, head);
  return {
    index: 0,
    start: head.start,
    end: head.end,
    surface,
    normalizedSurface: surface,
    reading,
    lemma: applySuffixRule(surface, wordClass.lemmaRule),
    lemmaReading: applySuffixRule(reading, wordClass.lemmaReadingRule),
    pos: wordClass.pos,
    hasKanji: false,
    kanjiGrade: 0,
    ruby: head.ruby,
    alternativeReadings: head.alternativeReadings,
    isReadingGuessed: head.isReadingGuessed,
    senseId: null,
  };
}

function appendMorpheme(token: Token, text: string, morpheme: Morpheme): void {
  const reading = getMorphemeReading(text, morpheme);
  token.end = morpheme.end;
  token.surface = token.normalizedSurface = text.slice(token.start, token.end);
  token.reading += reading;
  if (morpheme.ruby.length > 0) {
    token.ruby = token.ruby.concat(morpheme.ruby);
  }
  if (token.alternativeReadings.length > 0) {
    token.alternativeReadings = token.alternativeReadings.map(alternative => alternative + reading);
  }
  if (morpheme.wordClass.role === 'suruVerb') {
    token.pos = 'verb';
    token.lemma += 'する';
    token.lemmaReading += 'する';
  }
}

function mapToSource(token: Token, source: string, mapped: MappedText): void {
  token.start = getSourceStart(mapped, token.start);
  token.end = getSourceEnd(mapped, token.end);
  token.surface = source.slice(token.start, token.end);
  if (mapped.sourceRanges !== null && token.ruby.length > 0) {
    token.ruby = token.ruby.map((span): RubySpan => ({
      start: getSourceStart(mapped, span.start),
      end: getSourceEnd(mapped, span.end),
      reading: span.reading,
    }));
  }
}

/** Covers the whitespace and invisible characters of `source` from `start` to `end`. */
function appendWhitespaceTokens(tokens: Token[], source: string, start: number, end: number): void {
  let offset = start;
  for (const surface of source.slice(start, end).match(WHITESPACE_TOKEN_PATTERN) ?? []) {
    tokens.push({
      index: tokens.length,
      start: offset,
      end: offset + surface.length,
      surface,
      normalizedSurface: '',
      reading: surface,
      lemma: surface,
      lemmaReading: surface,
      pos: 'whitespace',
      hasKanji: false,
      kanjiGrade: 0,
      ruby: EMPTY_LIST,
      alternativeReadings: EMPTY_LIST,
      isReadingGuessed: false,
      senseId: null,
    });
    offset += surface.length;
  }
}

/** Groups the `morphemes` of `mapped.text` into tokens that cover all of `source`. */
export function buildTokens(
  source: string,
  mapped: MappedText,
  morphemes: readonly Morpheme[],
  kanjiGrades: Uint8Array,
): Token[] {
  const { text } = mapped;
  const isEdited = text !== source;
  const tokens: Token[] = [];
  let coveredEnd = 0;
  for (let index = 0; index < morphemes.length;) {
    const endIndex = findTokenEnd(morphemes, index);
    const token = createToken(text, morphemes[index]);
    for (index++; index < endIndex; index++) {
      appendMorpheme(token, text, morphemes[index]);
    }
    if (token.pos === 'whitespace') {
      continue;
    }
    token.kanjiGrade = findHighestGrade(token.normalizedSurface, kanjiGrades);
    token.hasKanji = token.kanjiGrade > 0;
    if (isEdited) {
      mapToSource(token, source, mapped);
    }
    if (token.start > coveredEnd) {
      appendWhitespaceTokens(tokens, source, coveredEnd, token.start);
    }
    token.index = tokens.length;
    tokens.push(token);
    coveredEnd = token.end;
  }
  appendWhitespaceTokens(tokens, source, coveredEnd, source.length);
  return tokens;
}
