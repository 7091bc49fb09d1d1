import { getCenter, getLength, uniteIntervals, type Interval } from '../../engine/layout/geometry';
import { sampleInk } from './ink';
import { containsPoint, selectRegion, toImagePoint, type LineBox } from './lineBox';
import type { Raster } from './raster';

/** The detected box is sampled at this thickness in pixels. The other distances are fractions of it. */
const SAMPLE_THICKNESS = 48;
const SIDE_MARGIN = 0.2;
/** The detector often stops short of a bracket, a full stop or 一. */
const END_MARGIN = 1;
const INK_THRESHOLD = 0.4;
/** In a line this long, a blank row cannot be the gap between the strokes of 二 or い. */
const LONG_LINE_LENGTH = 3;
const LONG_LINE_CORE = 0.15;
const SHORT_LINE_CORE = 0.35;
/** A box this small is a full stop or a comma that the detector took for a line of its own. */
const MAX_MARK_SIZE = 0.6;
const MAX_DOT_SIZE = 0.36;
const MIN_LEADER_DOT_COUNT = 2;

function countInk({ width, values }: Raster, columns: Interval, rows: Interval): number {
  let count = 0;
  for (let row = rows.start; row < rows.end; row++) {
    for (let column = columns.start; column < columns.end; column++) {
      count += values[row * width + column] >= INK_THRESHOLD ? 1 : 0;
    }
  }
  return count;
}

function selectIndex(index: number): Interval {
  return { start: index, end: index + 1 };
}

/** Returns the index ranges in which `profile` is not zero. */
function findRuns(profile: readonly number[]): Interval[] {
  const runs: Interval[] = [];
  profile.forEach((count, index) => {
    const lastRun = runs.at(-1);
    if (count > 0 && lastRun?.end === index) {
      lastRun.end += 1;
    } else if (count > 0) {
      runs.push(selectIndex(index));
    }
  });
  return runs;
}

/** Cuts at the emptiest row on each side, which separates the line from furigana and from its neighbours. */
function findInkRows(ink: Raster, columns: Interval, coreRadius: number): Interval | null {
  const profile = Array.from({ length: ink.height }, (_, row) => countInk(ink, columns, selectIndex(row)));
  const upperProfile = profile.slice(0, Math.round(ink.height / 2 - coreRadius));
  const lowerStart = Math.round(ink.height / 2 + coreRadius);
  const top = upperProfile.lastIndexOf(Math.min(...upperProfile));
  const bottom = profile.indexOf(Math.min(...profile.slice(lowerStart)), lowerStart);
  const runs = findRuns(profile.map((count, row) => (row > top && row < bottom ? count : 0)));
  return runs.length > 0 ? uniteIntervals(runs) : null;
}

/** Drops the dots that lead from a dish towards its price, which Tesseract would read as kana. */
function dropLeaders(
  runs: readonly Interval[],
  profile: readonly number[],
  inkThickness: number,
): Interval[] {
  const maxSize = MAX_DOT_SIZE * inkThickness;
  const isCharacter = (run: Interval): boolean =>
    Math.max(getLength(run), ...profile.slice(run.start, run.end)) > maxSize;
  const leadingDots = runs.slice(0, runs.findIndex(isCharacter));
  const trailingDots = runs.slice(runs.findLastIndex(isCharacter) + 1);
  // An ellipsis ends with the line, whereas leaders go on to the edge of the sample.
  const isNearEdge = (dot: Interval): boolean =>
    Math.min(dot.start, profile.length - dot.end) < SAMPLE_THICKNESS / 2;
  const leaders = [leadingDots, trailingDots]
    .filter(dots => dots.length >= MIN_LEADER_DOT_COUNT && dots.some(isNearEdge))
    .flat();
  return runs.filter(run => !leaders.includes(run));
}

function extendEnds(box: LineBox, margin: number): LineBox {
  return { ...box, length: box.length + 2 * margin * box.thickness };
}

/** Fits `box` to the ink of its own line, or returns null when it holds none. `allBoxes` includes `box`. */
export function fitBoxToInk(
  luminance: Raster,
  box: LineBox,
  contrast: number,
  allBoxes: readonly LineBox[],
): LineBox | null {
  const scale = SAMPLE_THICKNESS / box.thickness;
  const searchBox = {
    ...extendEnds(box, END_MARGIN),
    thickness: (1 + 2 * SIDE_MARGIN) * box.thickness,
  };
  const ink = sampleInk(luminance, searchBox, contrast, scale);
  const toLocalInterval = ({ start, end }: Interval, size: number): Interval => ({
    start: (start - size / 2) / scale,
    end: (end - size / 2) / scale,
  });

  const detectedColumns = {
    start: END_MARGIN * SAMPLE_THICKNESS,
    end: ink.width - END_MARGIN * SAMPLE_THICKNESS,
  };
  const core = box.length >= LONG_LINE_LENGTH * box.thickness ? LONG_LINE_CORE : SHORT_LINE_CORE;
  const rows = findInkRows(ink, detectedColumns, core * SAMPLE_THICKNESS);
  if (rows === null) {
    return null;
  }

  const rivalBoxes = allBoxes.filter(other => other !== box && other.length > MAX_MARK_SIZE * box.thickness);
  const belongsToLine = (run: Interval): boolean => {
    const center = getCenter(run);
    const inset = Math.min(center - detectedColumns.start, detectedColumns.end - center);
    // A frame or a bubble's outline continues past the sides of the line.
    const isEnclosed =
      countInk(ink, run, selectIndex(rows.start - 1)) === 0 ||
      countInk(ink, run, selectIndex(rows.end)) === 0;
    if (inset >= 0) {
      return isEnclosed || inset > SIDE_MARGIN * SAMPLE_THICKNESS;
    }
    const imagePoint = toImagePoint(box, [getCenter(toLocalInterval(run, ink.width)), 0]);
    // A mark between two parts of a split line goes to the first part.
    const reach = center < detectedColumns.start ? END_MARGIN : 0;
    const isClaimed = rivalBoxes.some(rival => containsPoint(extendEnds(rival, reach), imagePoint));
    return isEnclosed && run.start > 0 && run.end < ink.width && !isClaimed;
  };
  const profile = Array.from({ length: ink.width }, (_, column) => countInk(ink, selectIndex(column), rows));
  const runs = dropLeaders(findRuns(profile), profile, getLength(rows)).filter(belongsToLine);
  if (runs.length === 0) {
    return null;
  }
  return selectRegion(box, {
    x: toLocalInterval(uniteIntervals(runs), ink.width),
    y: toLocalInterval(rows, ink.height),
  });
}
