import type { TextScorer } from '../analyzer/types';
import { isIndented, reachesMargin, type MeasuredRow } from './margins';
import {
  endsSentence,
  endsWithFinalPunctuation,
  readsAsContinuation,
  startsWithListMarker,
  startsWithQuote,
} from './textCues';

/** Within a sentence, a Latin word or a number that did not fit can leave this many characters unused. */
const MAX_MID_SENTENCE_SHORTFALL = 3;

/** Tests for text that wraps at a margin, as opposed to text whose author chose the line breaks. */
export function isProse(rows: readonly MeasuredRow[]): boolean {
  const countRows = (predicate: (row: MeasuredRow) => boolean): number => rows.filter(predicate).length;
  const wrappedRowCount = countRows(row => reachesMargin(row) && !endsSentence(row.text));
  return (
    rows.length >= 3 &&
    countRows(row => row.role !== 'text') * 3 <= rows.length &&
    rows.some(row => /[、，。」]/.test(row.text)) &&
    rows.some(reachesMargin) &&
    (wrappedRowCount >= 2 || countRows(row => /[。」]/.test(row.text)) >= 2)
  );
}

/** Tests whether two rows of prose are in one paragraph. `next` may open the following column or tier. */
export function continuesProse(previous: MeasuredRow, next: MeasuredRow, scoreText: TextScorer): boolean {
  const hasParagraphStart = isIndented(next) || startsWithQuote(next.text) || startsWithListMarker(next.text);
  if (endsWithFinalPunctuation(previous.text)) {
    return reachesMargin(previous) && !hasParagraphStart;
  }
  if (
    startsWithListMarker(next.text) &&
    (startsWithListMarker(previous.text) || endsSentence(previous.text))
  ) {
    return false;
  }
  return (
    previous.shortfall <= MAX_MID_SENTENCE_SHORTFALL ||
    (!hasParagraphStart && readsAsContinuation(previous.text, next.text, scoreText))
  );
}
