import {
  createInterval,
  getBoundingBox,
  getCenter,
  getCrossInterval,
  getInlineInterval,
  getLength,
  getOverlap,
  type Interval,
} from './geometry';
import { getPrevailingDirection } from './layoutLine';
import type { Section } from './sections';
import { computeMedianBy, sumBy } from './statistics';
import type { TextDirection } from './types';

/** Sections whose projections on one axis form an unbroken interval. */
interface Band extends Interval {
  sections: Section[];
}

/** Text in different manga panels is at least this many characters apart: two bubble margins and a gutter. */
const MIN_PANEL_GAP = 2.5;
/** Columns run side by side for at least this fraction of the shorter one. Chat messages alternate instead. */
const MIN_SIDE_BY_SIDE_RATIO = 0.4;
const MIN_TITLE_SIZE_RATIO = 1.2;
/** One page of a book or manga is narrower than this many characters. */
const MIN_SPREAD_WIDTH = 55;
const MIN_SPREAD_ASPECT_RATIO = 1.15;
/** When no straight cut separates the sections, their boxes are shrunk to these fractions in turn. */
const BOX_SCALES = [1, 0.7, 0.4, 0];

function splitIntoBands(
  sections: readonly Section[],
  project: (section: Section) => Interval,
  minGap = 0,
): Band[] {
  const projections = sections
    .map(section => ({ ...project(section), sections: [section] }))
    .sort((first, second) => first.start - second.start);
  const bands: Band[] = [];
  for (const projection of projections) {
    const band = bands[bands.length - 1];
    if (band !== undefined && projection.start - band.end <= minGap) {
      band.end = Math.max(band.end, projection.end);
      band.sections.push(projection.sections[0]);
    } else {
      bands.push(projection);
    }
  }
  return bands;
}

function scaleInterval(interval: Interval, scale: number): Interval {
  return createInterval(getCenter(interval), getLength(interval) * scale);
}

interface Axes {
  projectInline(section: Section): Interval;
  projectCross(section: Section): Interval;
}

function createAxes(direction: TextDirection, scale: number): Axes {
  return {
    projectInline: ({ box }) => scaleInterval(getInlineInterval(box, direction), scale),
    projectCross: ({ box }) => scaleInterval(getCrossInterval(box, direction), scale),
  };
}

function measureCoverage(sections: readonly Section[], axes: Axes): number {
  return sumBy(splitIntoBands(sections, axes.projectCross), getLength);
}

function areSideBySide(first: Section[], second: Section[], axes: Axes): boolean {
  const firstCoverage = measureCoverage(first, axes);
  const secondCoverage = measureCoverage(second, axes);
  const sharedCoverage = firstCoverage + secondCoverage - measureCoverage([...first, ...second], axes);
  return sharedCoverage > MIN_SIDE_BY_SIDE_RATIO * Math.min(firstCoverage, secondCoverage);
}

/** Returns the columns of horizontal text or the tiers of vertical text, or one group when there are none. */
function splitIntoColumns(sections: Section[], axes: Axes): Section[][] {
  const columns = splitIntoBands(sections, axes.projectInline).map(band => band.sections);
  const hasColumns = columns.some(
    (column, index) => index > 0 && areSideBySide(columns[index - 1], column, axes),
  );
  return hasColumns ? columns : [sections];
}

/** Cuts between lines, but not through columns, whose paragraph gaps can coincide by chance. */
function splitAroundColumns(sections: Section[], axes: Axes): Section[][] {
  const groups: Section[][] = [];
  let gutters: Interval[] = [];
  for (const band of splitIntoBands(sections, axes.projectCross)) {
    const columns = splitIntoBands(band.sections, axes.projectInline);
    gutters = gutters.filter(gutter =>
      columns.every(column => getOverlap(column, gutter) < getLength(gutter)),
    );
    if (gutters.length > 0) {
      groups[groups.length - 1].push(...band.sections);
    } else {
      groups.push(band.sections);
      gutters = columns.slice(1).map((column, index) => ({ start: columns[index].end, end: column.start }));
    }
  }
  return groups;
}

/** A title comes first even when it is centred over the second of three columns. */
function splitOffTitle(sections: Section[], axes: Axes): Section[][] {
  const [firstBand, ...otherBands] = splitIntoBands(sections, axes.projectCross);
  const body = otherBands.flatMap(band => band.sections);
  const [title] = firstBand.sections;
  const isTitle =
    firstBand.sections.length === 1 &&
    body.length > 0 &&
    title.characterSize >= MIN_TITLE_SIZE_RATIO * getTypicalSize(body);
  return isTitle ? [[title], body] : [sections];
}

/** Tests for short captions in level rows, such as those under a grid of pictures. They are read row by row. */
function isGrid(sections: Section[], axes: Axes): boolean {
  const getStart = (section: Section): number => axes.projectCross(section).start;
  return (
    sections.every(
      section => section.paragraphs.length === 1 && !section.isProse && section.rows[0].role === 'text',
    ) &&
    splitIntoBands(sections, axes.projectCross).every(band =>
      band.sections.every(section => getStart(section) - band.start <= section.characterSize),
    )
  );
}

function getTypicalSize(sections: readonly Section[]): number {
  return computeMedianBy(
    sections,
    section => section.characterSize,
    section => section.rows.length,
  );
}

function cutSections(sections: Section[], direction: TextDirection, scale: number): Section[][] {
  const axes = createAxes(direction, scale);
  const getGroups = (bands: Band[]): Section[][] => bands.map(band => band.sections);
  const isManga = direction === 'vertical' && sections.every(section => !section.isProse);
  const strategies = [
    () =>
      direction === 'vertical'
        ? getGroups(splitIntoBands(sections, axes.projectInline, MIN_PANEL_GAP * getTypicalSize(sections)))
        : [],
    () => (isManga ? [] : splitOffTitle(sections, axes)),
    () =>
      direction === 'horizontal' && isGrid(sections, axes)
        ? getGroups(splitIntoBands(sections, axes.projectCross))
        : [],
    () => splitIntoColumns(sections, axes),
    () => (isManga ? [] : splitAroundColumns(sections, axes)),
    () => getGroups(splitIntoBands(sections, axes.projectCross)),
    () => getGroups(splitIntoBands(sections, axes.projectInline)),
  ];
  for (const cut of strategies) {
    const groups = cut();
    if (groups.length > 1) {
      return groups;
    }
  }
  return [sections];
}

function orderByCuts(sections: Section[]): Section[] {
  if (sections.length <= 1) {
    return sections;
  }
  const direction = getPrevailingDirection(sections.flatMap(section => section.rows));
  for (const scale of BOX_SCALES) {
    const groups = cutSections(sections, direction, scale);
    if (groups.length > 1) {
      return groups.flatMap(orderByCuts);
    }
  }
  return sections;
}

/** Returns the right and the left page of an open book of vertical text, or else one page. */
function splitSpread(sections: Section[]): Section[][] {
  const { x, y } = getBoundingBox(sections);
  const size = getTypicalSize(sections);
  const isSpread =
    getPrevailingDirection(sections.flatMap(section => section.rows)) === 'vertical' &&
    getLength(x) >= Math.max(MIN_SPREAD_WIDTH * size, MIN_SPREAD_ASPECT_RATIO * getLength(y));
  const bands = isSpread ? splitIntoBands(sections, ({ box }) => box.x, MIN_PANEL_GAP * size) : [];
  const foldRange = scaleInterval(x, 0.1);
  const gaps = bands.slice(1).map((band, index) => ({ start: bands[index].end, end: band.start }));
  const [fold] = gaps
    .filter(gap => getOverlap(gap, foldRange) > 0)
    .sort((first, second) => getOverlap(second, foldRange) - getOverlap(first, foldRange));
  if (fold === undefined) {
    return [sections];
  }
  return [
    sections.filter(({ box }) => box.x.start >= fold.end),
    sections.filter(({ box }) => box.x.start < fold.end),
  ];
}

/** Orders `sections` by recursive straight cuts through the white space between them (XY-cut). */
export function orderSections(sections: Section[]): Section[] {
  return sections.length === 0 ? [] : splitSpread(sections).flatMap(orderByCuts);
}
