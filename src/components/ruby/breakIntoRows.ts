import type { FuriganaSettings } from '../../../engine/furigana/gradeFilter';
import type { Token } from '../../../engine/token';
import { canBreakBetweenCharacters, canBreakBetweenWords, groupIntoClusters } from './lineBreakRules';
import { positionSegment, type PositionedSegment } from './positionSegment';
import { splitByGrapheme, splitIntoSegments, type Segment } from './segments';

/** One line of text. Never empty: a blank line holds its line break as a zero-width segment. */
export type Row = readonly PositionedSegment[];

/** Returns `cluster` positioned after `previous`, or null if anything but whitespace overflows. */
function fitCluster(
  cluster: Segment[],
  previous: PositionedSegment | undefined,
  maxWidth: number,
): PositionedSegment[] | null {
  const positionedSegments: PositionedSegment[] = [];
  let last = previous;
  for (const segment of cluster) {
    last = positionSegment(segment, last);
    if (Math.max(last.left + segment.width, last.rubyRight) > maxWidth && segment.text.trim() !== '') {
      return null;
    }
    positionedSegments.push(last);
  }
  return positionedSegments;
}

/** Splits a cluster that is wider than a row, keeping each ruby whole and kinsoku intact where they fit. */
function splitWideCluster(cluster: Segment[], maxWidth: number): Segment[][] {
  const fitsOnRow = (segments: Segment[]): boolean => fitCluster(segments, undefined, maxWidth) !== null;
  const segments = cluster.flatMap(segment => (segment.ruby === '' ? splitByGrapheme(segment) : [segment]));
  return groupIntoClusters(segments, canBreakBetweenCharacters)
    .flatMap(part =>
      fitsOnRow(part) ? [part] : groupIntoClusters(part.flatMap(splitByGrapheme), canBreakBetweenCharacters),
    )
    .flatMap(part => (fitsOnRow(part) ? [part] : part.map(segment => [segment])));
}

/** Breaks `tokens` into rows of at most `maxWidth` em. A hard break inside a word moves to its end. */
export function breakIntoRows(tokens: readonly Token[], maxWidth: number, settings: FuriganaSettings): Row[] {
  const rows: Row[] = [];
  let currentRow: PositionedSegment[] = [];

  function finishRow(): void {
    if (currentRow.length > 0) {
      rows.push(currentRow);
      currentRow = [];
    }
  }

  /** Returns false, and appends nothing, if `cluster` is wider than `newRowWidth`. */
  function appendCluster(cluster: Segment[], newRowWidth: number): boolean {
    const onCurrentRow = fitCluster(cluster, currentRow[currentRow.length - 1], maxWidth);
    if (onCurrentRow !== null) {
      currentRow.push(...onCurrentRow);
      return true;
    }
    const onNewRow = fitCluster(cluster, undefined, newRowWidth);
    if (onNewRow !== null) {
      finishRow();
      currentRow = onNewRow;
    }
    return onNewRow !== null;
  }

  for (const cluster of groupIntoClusters(splitIntoSegments(tokens, settings), canBreakBetweenWords)) {
    if (!appendCluster(cluster, maxWidth)) {
      splitWideCluster(cluster, maxWidth).forEach(part => appendCluster(part, Infinity));
    }
    if (cluster.some(segment => segment.hasLineBreak)) {
      finishRow();
    }
  }
  finishRow();
  return rows;
}
