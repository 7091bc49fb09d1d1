import { containsJapanese } from '../text/script';
import { getSizeContrast } from './layoutLine';
import { measureRows, type MeasuredRow } from './margins';
import { getRowDistance, type Region } from './regions';
import { isValueText } from './rowValues';
import { computeMedianBy } from './statistics';
import {
  endsSentence,
  endsWithFinalPunctuation,
  endsWithHiragana,
  readsAsContinuation,
  startsWithListMarker,
  startsWithQuote,
} from './textCues';
import { createRegion } from './regions';

/** A region divided into paragraphs. It is placed in the reading order as a whole. */
export interface Section extends Region {
  paragraphs: MeasuredRow[][];
  /** True for text that wraps at a margin, as opposed to text whose author chose the line breaks. */
  isProse: boolean;
}

// Distances are in characters.
const MIN_PROSE_MEASURE = 9;
/** Line-breaking rules can move a character to the next line and leave a wrapped line this short. */
const MAX_WRAPPED_SHORTFALL = 1.5;
/** Within a sentence, a Latin word or a number that did not fit explains a larger shortfall. */
const MAX_MID_SENTENCE_SHORTFALL = 3;
const MIN_INDENT = 0.55;
const MAX_TIGHT_PITCH = 1.55;
const MAX_BUBBLE_PITCH = 1.85;
const MAX_CONTINUATION_PITCH = 2.2;
const MAX_ALIGNED_OFFSET = 0.6;
/** A line pitch this many times the usual one separates paragraphs. */
const PARAGRAPH_SPACING_RATIO = 1.35;
const MIN_HEADING_SIZE_CONTRAST = 1.3;
const MIN_LIST_LENGTH = 4;

function isWrapped(row: MeasuredRow): boolean {
  return row.measure >= MIN_PROSE_MEASURE && row.shortfall <= MAX_WRAPPED_SHORTFALL && !row.hasValue;
}

function isProse(rows: readonly MeasuredRow[]): boolean {
  const wrappedRowCount = rows.filter(row => isWrapped(row) && !endsSentence(row.text)).length;
  const sentenceCount = rows.filter(row => /[。」]/.test(row.text)).length;
  const hasPunctuation = sentenceCount > 0 || rows.some(row => /[、，]/.test(row.text));
  return (
    rows.length >= 3 && hasPunctuation && rows.some(isWrapped) && (wrappedRowCount >= 2 || sentenceCount >= 2)
  );
}

/** Dishes or place names: mostly nouns, and no line that leads into the next. */
function isList(rows: readonly MeasuredRow[]): boolean {
  return (
    rows.length >= MIN_LIST_LENGTH &&
    rows.filter(row => endsWithHiragana(row.text)).length * 3 <= rows.length * 2 &&
    rows.every(
      (row, index) =>
        row.text.length > 1 && (index === 0 || !readsAsContinuation(rows[index - 1].text, row.text)),
    )
  );
}

/** `next` may be the first row of the following column or tier. */
export function continuesProse(previous: MeasuredRow, next: MeasuredRow): boolean {
  const hasParagraphStart =
    next.indent >= MIN_INDENT || startsWithQuote(next.text) || startsWithListMarker(next.text);
  if (endsWithFinalPunctuation(previous.text)) {
    return isWrapped(previous) && !hasParagraphStart;
  }
  return (
    previous.shortfall <= MAX_MID_SENTENCE_SHORTFALL ||
    (!hasParagraphStart && readsAsContinuation(previous.text, next.text))
  );
}

function continuesDisplayText(previous: MeasuredRow, next: MeasuredRow, pitch: number): boolean {
  if (previous.hasValue || startsWithListMarker(next.text)) {
    return false;
  }
  if (isValueText(next.text)) {
    return true;
  }
  const isContinuation = readsAsContinuation(previous.text, next.text);
  if (next.hasValue) {
    return isContinuation;
  }
  const isAligned = Math.abs(next.indent - previous.indent) <= MAX_ALIGNED_OFFSET;
  if (isWrapped(previous) && !endsSentence(previous.text) && /[。、]/.test(previous.text + next.text)) {
    return (next.indent < MIN_INDENT && pitch <= MAX_CONTINUATION_PITCH) || pitch <= MAX_TIGHT_PITCH;
  }
  if (previous.direction === 'vertical') {
    return pitch <= (isAligned ? MAX_BUBBLE_PITCH : MAX_TIGHT_PITCH);
  }
  if (containsJapanese(previous.text) !== containsJapanese(next.text)) {
    return false;
  }
  if (isContinuation) {
    return pitch <= MAX_CONTINUATION_PITCH;
  }
  return pitch <= MAX_TIGHT_PITCH && getSizeContrast(previous, next) < MIN_HEADING_SIZE_CONTRAST;
}

function splitRows(
  rows: readonly MeasuredRow[],
  areJoined: (previous: MeasuredRow, next: MeasuredRow) => boolean,
): MeasuredRow[][] {
  const groups: MeasuredRow[][] = [];
  rows.forEach((row, index) => {
    if (index > 0 && areJoined(rows[index - 1], row)) {
      groups[groups.length - 1].push(row);
    } else {
      groups.push([row]);
    }
  });
  return groups;
}

function splitAtSpacing(region: Region): Region[] {
  const rows = measureRows(region);
  const distances = rows.slice(1).map((row, index) => getRowDistance(rows[index], row));
  const usualDistance = computeMedianBy(
    distances,
    distance => distance,
    distance => 1 / distance ** 2,
  );
  const maxDistance = Math.max(
    PARAGRAPH_SPACING_RATIO * usualDistance,
    MAX_TIGHT_PITCH * region.characterSize,
  );
  return splitRows(rows, (previous, next) => getRowDistance(previous, next) <= maxDistance).map(createRegion);
}

function createSections(region: Region): Section[] {
  const rows = measureRows(region);
  if (isProse(rows)) {
    return [{ ...region, paragraphs: splitRows(rows, continuesProse), isProse: true }];
  }
  const paragraphs = splitRows(rows, (previous, next) =>
    continuesDisplayText(previous, next, getRowDistance(previous, next) / region.characterSize),
  ).flatMap(paragraph => (isList(paragraph) ? paragraph.map(row => [row]) : [paragraph]));
  return [{ ...region, paragraphs, isProse: false }];
}

export function divideIntoSections(region: Region): Section[] {
  return splitAtSpacing(region).flatMap(createSections);
}
