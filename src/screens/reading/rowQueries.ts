import { isWord } from '../../../engine/dictionary/neighbours';
import type { Token } from '../../../engine/token';
import type { Row } from '../../components/ruby/breakIntoRows';
import { findLastIndexAtMost } from '../../lib/binarySearch';
import type { TokenRange } from '../../passage/sentences';

/** In em. Extends a word's touch target over adjacent punctuation and padding. */
const HIT_SLOP = 0.6;

export function getRowRange(row: Row): TokenRange {
  return { first: row[0].segment.tokenIndex, last: row[row.length - 1].segment.tokenIndex };
}

export function intersectsRow(range: TokenRange, row: Row): boolean {
  const rowRange = getRowRange(row);
  return range.first <= rowRange.last && range.last >= rowRange.first;
}

/** Returns the index of the first row that contains the token. */
export function findRowIndex(rows: Row[], tokenIndex: number): number {
  const index = findLastIndexAtMost(rows, tokenIndex - 1, row => getRowRange(row).last);
  return getRowRange(rows[index]).last < tokenIndex ? index + 1 : index;
}

/** Returns the index of the word nearest to `x` (in em), or null if none is within the hit slop. */
export function findWordAt(row: Row, tokens: readonly Token[], x: number): number | null {
  let nearestIndex: number | null = null;
  let nearestDistance = HIT_SLOP;
  for (const { segment, left } of row) {
    const distance = Math.max(left - x, x - left - segment.width);
    if (distance < nearestDistance && isWord(tokens[segment.tokenIndex])) {
      nearestIndex = segment.tokenIndex;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}
