import { SECONDARY_GRADE } from '../furigana/gradeFilter';
import { getSourceEnd, getSourceStart, type MappedText } from '../text/mappedText';
import type { RubySpan, Token } from '../token';
import { createToken } from './createToken';
import { findTokenEnd } from './groupMorphemes';
import type { Lexicon } from './lexiconFormat';
import { EMPTY_LIST, type Morpheme } from './morpheme';

const WHITESPACE_TOKEN_PATTERN = /\r\n|[\r\n]|[^\r\n]+/g;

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

/** Dictionaries list 学校, not 學校. */
function standardizeKanji(text: string, standardKanji: Uint16Array): string {
  return text.replace(/./g, character =>
    String.fromCharCode(standardKanji[character.charCodeAt(0)] || character.charCodeAt(0)),
  );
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
  { kanjiGrades, standardKanji }: Lexicon,
): Token[] {
  const { text } = mapped;
  const isEdited = text !== source;
  const tokens: Token[] = [];
  let coveredEnd = 0;
  for (let index = 0; index < morphemes.length;) {
    const endIndex = findTokenEnd(morphemes, index);
    const token = createToken(text, morphemes, index, endIndex);
    index = endIndex;
    if (token.pos === 'whitespace') {
      continue;
    }
    token.kanjiGrade = findHighestGrade(token.normalizedSurface, kanjiGrades);
    token.hasKanji = token.kanjiGrade > 0;
    if (token.kanjiGrade > SECONDARY_GRADE && token.pos !== 'properNoun') {
      token.lemma = standardizeKanji(token.lemma, standardKanji);
    }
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
