import { buildChains, type Link } from './chains';
import {
  createBox,
  expandInterval,
  getBoundingBox,
  getCenter,
  getOverlap,
  getOverlapRatio,
  type Box,
} from './geometry';
import { getSizeContrast } from './layoutLine';
import type { Row } from './rowValues';
import { createBoxSearch, type BoxSearch } from './spatialIndex';
import { computeMedianBy } from './statistics';
import { isChatStatus } from './textCues';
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
const MAX_INDENT = 2;
const MAX_SIZE_CONTRAST = 1.45;
const MAX_INEXACT_SIZE_CONTRAST = 1.8;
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

export function getRegionText(region: Region): string {
  return region.rows.map(row => row.text).join('');
}

/** Returns the distance between the centre lines of two rows, in pixels. */
export function getRowDistance(previous: Row, next: Row): number {
  return getCenter(next.cross) - getCenter(previous.cross);
}

function isStacked(previous: Row, next: Row): boolean {
  const size = Math.max(previous.characterSize, next.characterSize);
  const pitch = getRowDistance(previous, next) / size;
  // The last line of a paragraph can be shorter than the indent of the next.
  const hasNearStart = Math.abs(next.inline.start - previous.inline.start) <= MAX_INDENT * size;
  return (
    previous.direction === next.direction &&
    pitch >= MIN_LINE_PITCH &&
    pitch <= MAX_LINE_PITCH &&
    (hasNearStart || getOverlapRatio(previous.inline, next.inline) >= MIN_OVERLAP_RATIO)
  );
}

function haveSameStyle(previous: Row, next: Row): boolean {
  // Overlapping boxes are too loose, and those of two characters too tight, to give an exact size.
  const isSizeExact =
    getOverlap(previous.cross, next.cross) < 0 && Math.min(previous.text.length, next.text.length) > 2;
  return (
    isChatStatus(previous.text) === isChatStatus(next.text) &&
    (next.role === 'value' ||
      getSizeContrast(previous, next) <= (isSizeExact ? MAX_SIZE_CONTRAST : MAX_INEXACT_SIZE_CONTRAST))
  );
}

function findLinks(row: Row, searchRows: BoxSearch<Row>): Link<Row>[] {
  const size = row.characterSize;
  const cross = { start: row.cross.end, end: row.cross.end + MAX_LINE_PITCH * size };
  const followingRows = searchRows(createBox(expandInterval(row.inline, size), cross, row.direction)).filter(
    next => isStacked(row, next),
  );
  // In a menu, a note in small type interrupts the stack of dishes.
  const isInterrupted = (next: Row): boolean =>
    followingRows.some(
      other => isStacked(other, next) && (row.role === 'labeled' || other.role === 'labeled'),
    );
  return followingRows
    .filter(next => haveSameStyle(row, next) && !isInterrupted(next))
    .map(next => {
      // Of two lines side by side, the one that starts where `row` starts wins.
      const misalignment = Math.min(Math.abs(next.inline.start - row.inline.start) / 10, size / 2);
      return { source: row, target: next, cost: getRowDistance(row, next) + misalignment };
    });
}

export function groupIntoRegions(rows: readonly Row[]): Region[] {
  const searchRows = createBoxSearch(rows);
  return buildChains(
    rows,
    rows.flatMap(row => findLinks(row, searchRows)),
  ).map(createRegion);
}
