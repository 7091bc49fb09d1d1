import type { TextRange } from '../token';

const OPENING_BRACKETS = '「『（(【“｢';
const CLOSING_BRACKETS = '」』）)】”｣';
const TERMINATORS = '。｡！？!?‼⁉';
const LINE = /[^\n\r\u2028\u2029]+/g;
/** Punctuation and emoji that stay with the preceding terminator. */
const TRAILER = /[。｡！？!?‼⁉.．…‥〜～」』）)】”｣\u200D\u2600-\u27BF\uD83C-\uD83E\uDC00-\uDFFF\uFE0F]/;
/** Text that continues a sentence after a quotation or an exclamation. */
const CONTINUATION = /^(?:[、，,]|って|と[、，言思聞答叫尋話書考]|とい[うっいわ])/;
const LATIN_OR_DIGIT = /[0-9A-Za-z０-９Ａ-Ｚａ-ｚ]/;
const MIN_WRAP_COLUMN = 15;
const WRAP_COLUMN_TOLERANCE = 2;

/** Returns the lines of `text`, merging those that were hard-wrapped in the middle of a sentence. */
function findParagraphs(text: string): TextRange[] {
  const lines = Array.from(text.matchAll(LINE), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const longestLength = lines.reduce((longest, line) => Math.max(longest, line.end - line.start), 0);
  const wrapColumn = Math.max(MIN_WRAP_COLUMN, longestLength - WRAP_COLUMN_TOLERANCE);
  const lastPeriodOffset = text.lastIndexOf('。');

  function isWrapped(line: TextRange, nextLine: TextRange): boolean {
    const isAdjacent = text.slice(line.end, nextLine.start).replace('\r\n', '\n').length === 1;
    const isFullProseLine = line.end - line.start >= wrapColumn && lastPeriodOffset > line.end;
    return isAdjacent && (isFullProseLine || '、，'.includes(text[line.end - 1]));
  }

  const paragraphs: TextRange[] = [];
  lines.forEach((line, index) => {
    if (index > 0 && isWrapped(lines[index - 1], line)) {
      paragraphs[paragraphs.length - 1].end = line.end;
    } else {
      paragraphs.push({ ...line });
    }
  });
  return paragraphs;
}

/** Maps the offset of each opening bracket to that of its closing bracket. Unpaired ones are omitted. */
function pairBrackets(text: string, paragraph: TextRange): Map<number, number> {
  const closingOffsets = new Map<number, number>();
  const openOffsets: number[] = [];
  for (let offset = paragraph.start; offset < paragraph.end; offset++) {
    if (OPENING_BRACKETS.includes(text[offset])) {
      openOffsets.push(offset);
    } else if (CLOSING_BRACKETS.includes(text[offset]) && openOffsets.length > 0) {
      closingOffsets.set(openOffsets.pop() as number, offset);
    }
  }
  return closingOffsets;
}

function isTerminator(text: string, offset: number): boolean {
  const character = text[offset];
  const previous = text.charAt(offset - 1);
  const next = text.charAt(offset + 1);
  if ('.．'.includes(character)) {
    // Not in decimals, list numbers, abbreviations, host names or an ellipsis.
    return /[ぁ-ヶー一-鿿]/.test(previous) && next !== character && !LATIN_OR_DIGIT.test(next);
  }
  const isInsideLatinText = '!?'.includes(character) && /[\w/]/.test(previous) && /\S/.test(next);
  return TERMINATORS.includes(character) && !isInsideLatinText;
}

/** A quotation ends a sentence if it has a terminator of its own and no particle follows. */
function isFinalQuote(text: string, closingOffset: number): boolean {
  const next = text.charAt(closingOffset + 1);
  return TERMINATORS.includes(text[closingOffset - 1]) && !/[ぁ-ゖ、，]/.test(next);
}

function findSentenceEnds(text: string, paragraph: TextRange): number[] {
  const closingOffsets = pairBrackets(text, paragraph);
  const endOffsets: number[] = [];
  let offset = paragraph.start;
  while (offset < paragraph.end) {
    const closingOffset = closingOffsets.get(offset);
    const isBoundary =
      closingOffset === undefined ? isTerminator(text, offset) : isFinalQuote(text, closingOffset);
    offset = (closingOffset ?? offset) + 1;
    while (isBoundary && offset < paragraph.end && TRAILER.test(text[offset])) {
      offset += 1;
    }
    if (isBoundary && !CONTINUATION.test(text.slice(offset, offset + 3))) {
      endOffsets.push(offset);
    }
  }
  return [...endOffsets, paragraph.end];
}

/** Returns the range of each sentence, without surrounding whitespace. */
export function splitSentences(text: string): TextRange[] {
  const sentences: TextRange[] = [];
  for (const paragraph of findParagraphs(text)) {
    let start = paragraph.start;
    for (const end of findSentenceEnds(text, paragraph)) {
      const sentence = text.slice(start, end);
      if (sentence.trim() !== '') {
        sentences.push({ start: end - sentence.trimStart().length, end: start + sentence.trimEnd().length });
      }
      start = end;
    }
  }
  return sentences;
}
