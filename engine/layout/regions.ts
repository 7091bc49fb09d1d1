import { buildChains, type Link } from './chains';
import {
  createBox,
  getBoundingBox,
  getCenter,
  getLength,
  getOverlap,
  getOverlapRatio,
  type Box,
} from './geometry';
import { getSizeContrast } from './layoutLine';
import { isValueText, type Row } from './rowValues';
import { createBoxSearch } from './spatialIndex';
import { computeMedianBy } from './statistics';
import type { TextDirection } from './types';

/** A stack of parallel lines of one size: a column or tier of prose, a speech bubble, a list. */
export interface Region {
  /** In reading order. */
  rows: Row[];
  box: Box;
  direction: TextDirection;
  characterSize: number;
}

// Line pitch is the distance between the centres of adjacent lines, in characters.
const MIN_LINE_PITCH = 0.4;
const MAX_LINE_PITCH = 2.6;
const MAX_SIZE_CONTRAST = 1.45;
const MIN_OVERLAP_RATIO = 0.4;

export function createRegion(rows: Row[]): Region {
  return {
    rows,
    box: getBoundingBox(rows),
    direction: rows[0].direction,
    characterSize: computeMedianBy(
      rows,
      row => row.characterSize,
      row => row.text.length,
    ),
  };
}

/** Returns the distance between the centre lines of two rows, in pixels. */
export function getRowDistance(previous: Row, next: Row): number {
  return getCenter(next.cross) - getCenter(previous.cross);
}

function canFollow(previous: Row, next: Row): boolean {
  const size = Math.max(previous.characterSize, next.characterSize);
  const pitch = getRowDistance(previous, next) / size;
  // A box that overlaps its neighbour is too loose, and that of one character too tight, to compare sizes.
  const isSizeReliable =
    getOverlap(previous.cross, next.cross) < 0 && Math.min(previous.text.length, next.text.length) > 1;
  const isIndentedAfterShortLine =
    getLength(previous.inline) < 3 * size && Math.abs(next.inline.start - previous.inline.start) < 2 * size;
  return (
    previous.direction === next.direction &&
    pitch >= MIN_LINE_PITCH &&
    pitch <= MAX_LINE_PITCH &&
    (getOverlapRatio(previous.inline, next.inline) >= MIN_OVERLAP_RATIO || isIndentedAfterShortLine) &&
    (!isSizeReliable || getSizeContrast(previous, next) <= MAX_SIZE_CONTRAST || isValueText(next.text))
  );
}

export function groupIntoRegions(rows: readonly Row[]): Region[] {
  const searchRows = createBoxSearch(rows);
  const links = rows.flatMap((row): Link<Row>[] => {
    const inline = { start: row.inline.start, end: row.inline.end + row.characterSize };
    const cross = { start: row.cross.end, end: row.cross.end + MAX_LINE_PITCH * row.characterSize };
    return searchRows(createBox(inline, cross, row.direction))
      .filter(next => canFollow(row, next))
      .map(next => ({
        source: row,
        target: next,
        // Of two lines side by side, the one that starts where `row` starts wins.
        cost:
          getRowDistance(row, next) +
          Math.min(Math.abs(next.inline.start - row.inline.start) / 10, row.characterSize / 2),
      }));
  });
  return buildChains(rows, links).map(createRegion);
}
