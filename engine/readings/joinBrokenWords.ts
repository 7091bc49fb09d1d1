import { findTokenEnd } from '../analyzer/groupMorphemes';
import { mapPath, type PathFinder } from '../analyzer/lattice';
import type { MorphemeDecoder } from '../analyzer/morpheme';
import { type MappedText, replaceMatches } from '../text/mappedText';
import { isJapanese, isKanji } from '../text/script';
import type { PartOfSpeech } from '../token';

/** A `layout` gap comes from the width of the page or from letter spacing, and means nothing. */
type GapKind = 'layout' | 'prose' | 'list';

const WHITESPACE_PATTERN = /\s+/g;
const LINE_BREAK_PATTERN = /\r\n?|\n/;
/** Tabs, blank lines and wide runs of spaces separate on purpose. */
const JOINABLE_GAP_PATTERN = /^(?:[ \u00a0\u3000]{1,2}|[ \u3000]*(?:\r\n?|\n) *)$/;
const PROSE_PATTERN = /[。、!?を]|[一-鿿ァ-ー][はがにへ]|です|ます|した/;
const SENTENCE_PUNCTUATION_PATTERN = /[。、]/;
/** How many characters on each side are searched for the lines around a gap. */
const LINE_WINDOW = 80;
const WORD_WINDOW = 10;
const MIN_WRAPPED_LINE_LENGTH = 8;
const MIN_COLUMN_WIDTH = 5;
/** Line-breaking rules and half-width characters make full lines differ by about this many characters. */
const LINE_LENGTH_TOLERANCE = 2;
/** What a word must save to span a gap. In a list, only unknown fragments (ラー, メン) cost that much. */
const CROSSING_COSTS = { prose: 1200, list: 14_000 };

/** `linesBefore` ends with the line that the break ends; `linesAfter` starts with the next. */
function isWrappedLine(linesBefore: string[], linesAfter: string[], isProse: boolean): boolean {
  const [line, previousLine = ''] = linesBefore.slice(-2).reverse();
  const neighbourLength = Math.max(linesAfter[0].length, previousLine.length);
  const isFullLine =
    line.length >= Math.max(MIN_WRAPPED_LINE_LENGTH, neighbourLength - LINE_LENGTH_TOLERANCE);
  // The lines of a narrow column are too short to show particles, but they are equally long.
  const isColumn =
    line.length >= MIN_COLUMN_WIDTH &&
    line.length === neighbourLength &&
    /[ぁ-ん]/.test(line + linesAfter[0]);
  return (
    ((isFullLine && isProse) || isColumn) && SENTENCE_PUNCTUATION_PATTERN.test(line + linesAfter.join(''))
  );
}

function classifyGap(text: string, start: number, end: number, isLineBreak: boolean): GapKind {
  const linesBefore = text.slice(Math.max(0, start - LINE_WINDOW), start).split(LINE_BREAK_PATTERN);
  const linesAfter = text.slice(end, end + LINE_WINDOW).split(LINE_BREAK_PATTERN);
  const isProse = PROSE_PATTERN.test(linesBefore[linesBefore.length - 1] + linesAfter[0]);
  const isLayout = isLineBreak
    ? isWrappedLine(linesBefore, linesAfter, isProse)
    : isProse && /[ぁ-ん]/.test(findSpacedLetters(text, start, end));
  if (isLayout) {
    return 'layout';
  }
  return isProse ? 'prose' : 'list';
}

/** Whether prose reads better with `left` and `right` adjacent, although they are two words. */
function isLinkedInProse(left: PartOfSpeech, right: PartOfSpeech, isLineBreak: boolean): boolean {
  const isFullName = left === 'properNoun' && right === 'properNoun';
  const isQuantity = left === 'number' && right === 'suffix';
  return (
    isQuantity ||
    left === 'particle' ||
    right === 'particle' ||
    (!isLineBreak && (right === 'suffix' || isFullName))
  );
}

/** Returns the single characters that are spaced out around a gap (非 常 口), or ''. */
function findSpacedLetters(text: string, start: number, end: number): string {
  const before = /(?:^|\s)((?:[ぁ-鿿][ \u3000]+)*[ぁ-鿿])$/.exec(
    text.slice(Math.max(0, start - 2 * WORD_WINDOW), start),
  );
  const after = /^(?:[ぁ-鿿][ \u3000]+)*[ぁ-鿿](?!\S)/.exec(text.slice(end, end + 2 * WORD_WINDOW));
  return before && after ? (before[1] + after[0]).replace(WHITESPACE_PATTERN, '') : '';
}

/** Removes the line breaks and spaces that interrupt a word or a wrapped sentence, and keeps those of lists. */
export function joinBrokenWords(
  mapped: MappedText,
  findBestPath: PathFinder,
  decoder: MorphemeDecoder,
): MappedText {
  const { text } = mapped;

  function isInsideWord(start: number, end: number, kind: 'prose' | 'list', isLineBreak: boolean): boolean {
    const before = text.slice(Math.max(0, start - WORD_WINDOW), start).replace(WHITESPACE_PATTERN, '');
    const after = text.slice(end, end + WORD_WINDOW).replace(WHITESPACE_PATTERN, '');
    const gapOffset = before.length;
    const endNode = findBestPath(before + after, (_, wordStart, wordEnd) =>
      wordStart < gapOffset && gapOffset < wordEnd ? CROSSING_COSTS[kind] : 0,
    );
    const morphemes = mapPath(endNode, decoder.decodeMorpheme);
    const index = morphemes.findIndex(morpheme => morpheme.start === gapOffset);
    if (index < 0) {
      return true;
    }
    const [left, right] = [morphemes[index - 1], morphemes[index]];
    const isOneToken = findTokenEnd([left, right], 0) === 2;
    return (
      isOneToken ||
      (kind === 'prose' && isLinkedInProse(left.wordClass.pos, right.wordClass.pos, isLineBreak))
    );
  }

  /** Signs and menus space out short words, but 山 川 海 is a list. */
  function isOneWord(letters: string): boolean {
    const [word, ...others] = mapPath(findBestPath(letters), decoder.decodeMorpheme);
    return others.length === 0 && word?.ruby.length > 0 && word.wordClass.pos !== 'properNoun';
  }

  function shouldRemoveGap(gap: string, start: number): boolean {
    const end = start + gap.length;
    const isLineBreak = LINE_BREAK_PATTERN.test(gap);
    const isAfterDigit = /\d/.test(text.charAt(start - 1));
    if (
      !(isAfterDigit || isJapanese(text.charCodeAt(start - 1))) ||
      !isJapanese(text.charCodeAt(end)) ||
      !JOINABLE_GAP_PATTERN.test(gap)
    ) {
      return false;
    }
    // Typographers put a space between digits and their counter (3 人) in lists too.
    const kind = isAfterDigit && gap === ' ' ? 'prose' : classifyGap(text, start, end, isLineBreak);
    if (kind === 'list' && isKanji(text.charCodeAt(end))) {
      return !isLineBreak && isOneWord(findSpacedLetters(text, start, end));
    }
    return kind === 'layout' || isInsideWord(start, end, kind, isLineBreak);
  }

  return replaceMatches(mapped, WHITESPACE_PATTERN, (gap, offset) =>
    shouldRemoveGap(gap, offset) ? '' : gap,
  );
}
