import type { TextScorer } from '../analyzer/types';
import { containsJapanese, isHiragana } from '../text/script';
import { getSizeContrast } from './layoutLine';
import { isIndented, reachesMargin, type MeasuredRow } from './margins';
import { endsSentence, readsAsContinuation, startsWithListMarker, startsWithQuote } from './textCues';

// Distances are in characters.
export const MAX_TIGHT_PITCH = 1.55;
/** Speech bubbles leave room for furigana between their columns. */
const MAX_BUBBLE_PITCH = 1.85;
const MAX_CONTINUATION_PITCH = 2.2;
const MAX_ALIGNED_OFFSET = 0.6;
const MIN_HEADING_SIZE_CONTRAST = 1.3;
const MIN_LIST_LENGTH = { horizontal: 3, vertical: 4 };

/** Tests for dishes or place names: mostly nouns, and hardly a line that leads into the next. */
export function isList(rows: readonly MeasuredRow[], scoreText: TextScorer): boolean {
  if (
    rows.length < MIN_LIST_LENGTH[rows[0].direction] ||
    rows.some(row => row.role !== 'text' || endsSentence(row.text))
  ) {
    return false;
  }
  const hiraganaEndCount = rows.filter(({ text }) => isHiragana(text.charCodeAt(text.length - 1))).length;
  const continuationCount = rows
    .slice(1)
    .filter((row, index) => readsAsContinuation(rows[index].text, row.text, scoreText)).length;
  return (
    hiraganaEndCount * 3 <= rows.length * 2 &&
    continuationCount * 6 < rows.length &&
    !rows.slice(0, -1).every(reachesMargin)
  );
}

/** Tests whether two rows of a sign, bubble, message or menu, `pitch` characters apart, are one block. */
export function continuesDisplayText(
  previous: MeasuredRow,
  next: MeasuredRow,
  pitch: number,
  scoreText: TextScorer,
): boolean {
  const isContinuation = (): boolean =>
    pitch <= MAX_CONTINUATION_PITCH && readsAsContinuation(previous.text, next.text, scoreText);
  if (
    previous.role !== 'text' ||
    startsWithListMarker(next.text) ||
    (endsSentence(previous.text) && startsWithQuote(next.text))
  ) {
    return false;
  }
  if (next.role !== 'text') {
    return next.role === 'value' || isContinuation();
  }
  const isWrappedParagraph =
    reachesMargin(previous) &&
    !isIndented(next) &&
    (previous.text.endsWith('。') || !endsSentence(previous.text)) &&
    /[。、]/.test(previous.text + next.text);
  if (isWrappedParagraph) {
    return pitch <= MAX_CONTINUATION_PITCH;
  }
  if (previous.direction === 'vertical') {
    const isAligned = Math.abs(next.indent - previous.indent) <= MAX_ALIGNED_OFFSET;
    const isClose = pitch <= MAX_BUBBLE_PITCH;
    return pitch <= MAX_TIGHT_PITCH || (isAligned && isClose) || ((isAligned || isClose) && isContinuation());
  }
  if (containsJapanese(previous.text) !== containsJapanese(next.text)) {
    return false;
  }
  return (
    (pitch <= MAX_TIGHT_PITCH && getSizeContrast(previous, next) < MIN_HEADING_SIZE_CONTRAST) ||
    isContinuation()
  );
}
