import { SECONDARY_GRADE } from '../furigana/gradeFilter';
import { type MappedText, moveToSource } from '../text/mappedText';
import type { Token } from '../token';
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

function createWhitespaceToken(index: number, start: number, surface: string): Token {
  return {
    index,
    start,
    end: start + surface.length,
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
    lemmasByReading: undefined,
    isReadingGuessed: false,
    senseId: null,
  };
}

/** Collects tokens that cover all of `source` from the morphemes of its edited copy `mapped`. */
export class TokenListBuilder {
  private readonly tokens: Token[] = [];
  private coveredEnd = 0;
  private readonly isEdited: boolean;

  constructor(
    private readonly source: string,
    private readonly mapped: MappedText,
    private readonly lexicon: Lexicon,
  ) {
    this.isEdited = mapped.text !== source;
  }

  /** `text` starts at `offset` of the edited copy. The ruby spans of `morphemes` are moved in place. */
  addSentence(text: string, offset: number, morphemes: readonly Morpheme[]): void {
    for (let index = 0; index < morphemes.length;) {
      const endIndex = findTokenEnd(morphemes, index);
      if (morphemes[index].wordClass.pos !== 'whitespace') {
        this.addToken(createToken(text, morphemes, index, endIndex), offset);
      }
      index = endIndex;
    }
  }

  finishTokens(): Token[] {
    this.addWhitespaceTokens(this.source.length);
    return this.tokens;
  }

  private addToken(token: Token, offset: number): void {
    const { mapped, lexicon, tokens } = this;
    token.kanjiGrade = findHighestGrade(token.normalizedSurface, lexicon.kanjiGrades);
    if (token.kanjiGrade > 0) {
      token.hasKanji = true;
      if (token.kanjiGrade > SECONDARY_GRADE && token.pos !== 'properNoun') {
        token.lemma = standardizeKanji(token.lemma, lexicon.standardKanji);
      }
    }
    moveToSource(mapped, token, offset);
    for (let index = 0; index < token.ruby.length; index++) {
      moveToSource(mapped, token.ruby[index], offset);
    }
    if (this.isEdited) {
      token.surface = this.source.slice(token.start, token.end);
    }
    if (token.start > this.coveredEnd) {
      this.addWhitespaceTokens(token.start);
    }
    token.index = tokens.length;
    tokens.push(token);
    this.coveredEnd = token.end;
  }

  /** Covers the whitespace and invisible characters of the source up to `end`. */
  private addWhitespaceTokens(end: number): void {
    for (const surface of this.source.slice(this.coveredEnd, end).match(WHITESPACE_TOKEN_PATTERN) ?? []) {
      this.tokens.push(createWhitespaceToken(this.tokens.length, this.coveredEnd, surface));
      this.coveredEnd += surface.length;
    }
  }
}
