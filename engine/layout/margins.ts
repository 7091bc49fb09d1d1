import { getCenter } from './geometry';
import { getRowDistance, type Region } from './regions';
import type { Row } from './rowValues';
import { computeMedianBy } from './statistics';

/** A row's position between the margins of its region, in characters. */
export interface MeasuredRow extends Row {
  indent: number;
  /** The unused space after the row. */
  shortfall: number;
  /** The distance between the margins. */
  measure: number;
}

/** Margins are taken from this many rows on each side, so that they follow a curved page. */
const WINDOW_RADIUS = 6;
const MIN_SLOPE_SAMPLE_COUNT = 3;
// Distances are in characters.
const MIN_INDENT = 0.55;
const MIN_WRAPPED_MEASURE = 9;
/** Line-breaking rules move a character down or hang punctuation, so wrapped lines differ by this much. */
const MAX_WRAPPED_SHORTFALL = 1.8;

export function isIndented(row: MeasuredRow): boolean {
  return row.indent >= MIN_INDENT;
}

/** Tests whether `row` fills a measure wide enough for running text. */
export function reachesMargin(row: MeasuredRow): boolean {
  return row.measure >= MIN_WRAPPED_MEASURE && row.shortfall <= MAX_WRAPPED_SHORTFALL;
}

/** Perspective leaves margins slanted even when the lines are level. This returns the slope of one margin. */
function estimateMarginSlope({ rows, characterSize }: Region, getEdge: (row: Row) => number): number {
  const samples = rows.flatMap((row, index) =>
    rows
      .slice(index + 1, index + 3)
      .map(next => ({ offset: getEdge(next) - getEdge(row), distance: getRowDistance(row, next) }))
      .filter(({ offset }) => Math.abs(offset) < MIN_INDENT * characterSize),
  );
  return samples.length < MIN_SLOPE_SAMPLE_COUNT
    ? 0
    : computeMedianBy(samples, ({ offset, distance }) => offset / distance);
}

export function measureRows(region: Region): MeasuredRow[] {
  const { rows, characterSize } = region;
  const startSlope = estimateMarginSlope(region, row => row.inline.start);
  const endSlope = estimateMarginSlope(region, row => row.inline.end);
  return rows.map((row, index) => {
    let { start, end } = row.inline;
    for (const neighbor of rows.slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1)) {
      const distance = getCenter(row.cross) - getCenter(neighbor.cross);
      start = Math.min(start, neighbor.inline.start + startSlope * distance);
      end = Math.max(end, neighbor.inline.end + endSlope * distance);
    }
    return {
      ...row,
      indent: (row.inline.start - start) / characterSize,
      shortfall: (end - row.inline.end) / characterSize,
      measure: (end - start) / characterSize,
    };
  });
}
