import { findGaps, groupByBand, measureCoverage, splitIntoBands, type Projection } from './bands';
import { getLength, type Interval } from './geometry';
import type { Section } from './sections';
import { computeMedianBy } from './statistics';
import type { TextDirection } from './types';

export interface Axes {
  inline: Projection<Section>;
  cross: Projection<Section>;
}

/** Divides `sections` into groups in reading order, or returns one group when the cut does not apply. */
type Cut = (sections: Section[], axes: Axes) => Section[][];

/** Text in different manga panels is at least this many characters apart: two bubble margins and a gutter. */
export const MIN_PANEL_GAP = 2.5;
/** Gaps within this fraction of the widest are equally likely to be panel borders. */
const WIDE_GAP_RATIO = 0.85;
/** Columns run side by side for at least this fraction of the shorter one. Chat messages alternate instead. */
const MIN_SIDE_BY_SIDE_RATIO = 0.4;
const MIN_TITLE_SIZE_RATIO = 1.2;

export function getTypicalSize(sections: readonly Section[]): number {
  return computeMedianBy(
    sections,
    section => section.characterSize,
    section => section.rows.length,
  );
}

const cutBetweenLines: Cut = (sections, axes) => groupByBand(sections, axes.cross);

const cutAcrossLines: Cut = (sections, axes) => groupByBand(sections, axes.inline);

const cutBetweenTiers: Cut = (sections, axes) =>
  groupByBand(sections, axes.inline, MIN_PANEL_GAP * getTypicalSize(sections));

/** Cuts only at the widest gaps, so that panels stacked beside a tall one can still be cut into tiers. */
const cutBetweenPanels: Cut = (sections, axes) => {
  const widestGap = Math.max(0, ...findGaps(sections, axes.cross).map(getLength));
  return groupByBand(sections, axes.cross, WIDE_GAP_RATIO * widestGap);
};

/** A title comes first even when it is centred over the second of three columns. */
const cutAfterTitle: Cut = (sections, axes) => {
  const [firstGroup, ...otherGroups] = cutBetweenLines(sections, axes);
  const body = otherGroups.flat();
  const isTitle =
    firstGroup.length === 1 &&
    body.length > 0 &&
    firstGroup[0].characterSize >= MIN_TITLE_SIZE_RATIO * getTypicalSize(body);
  return isTitle ? [firstGroup, body] : [sections];
};

/** Short captions in level rows, such as those under a grid of pictures, are read row by row. */
const cutBetweenGridRows: Cut = (sections, axes) => {
  const bands = splitIntoBands(sections, axes.cross);
  const isGrid =
    sections.every(
      section => section.paragraphs.length === 1 && !section.isProse && section.rows[0].role === 'text',
    ) &&
    bands.every(band =>
      band.items.every(section => axes.cross(section).start - band.start <= section.characterSize),
    );
  return isGrid ? bands.map(band => band.items) : [sections];
};

const cutBetweenColumns: Cut = (sections, axes) => {
  const areSideBySide = (first: Section[], second: Section[]): boolean => {
    const firstCoverage = measureCoverage(first, axes.cross);
    const secondCoverage = measureCoverage(second, axes.cross);
    const sharedCoverage =
      firstCoverage + secondCoverage - measureCoverage([...first, ...second], axes.cross);
    return sharedCoverage > MIN_SIDE_BY_SIDE_RATIO * Math.min(firstCoverage, secondCoverage);
  };
  const columns = cutAcrossLines(sections, axes);
  return columns.slice(1).some((column, index) => areSideBySide(columns[index], column))
    ? columns
    : [sections];
};

/** Cuts between lines, but not through columns, whose paragraph gaps can coincide by chance. */
const cutAroundColumns: Cut = (sections, axes) => {
  const groups: Section[][] = [];
  let gutters: Interval[] = [];
  for (const group of cutBetweenLines(sections, axes)) {
    const columns = splitIntoBands(group, axes.inline);
    gutters = gutters.filter(gutter =>
      columns.every(column => column.start > gutter.start || column.end < gutter.end),
    );
    if (gutters.length > 0) {
      groups[groups.length - 1].push(...group);
    } else {
      groups.push(group);
      gutters = findGaps(group, axes.inline);
    }
  }
  return groups;
};

/** Returns the cuts to try on `sections`, the most trustworthy first. */
export function listCuts(sections: readonly Section[], direction: TextDirection): Cut[] {
  if (direction === 'horizontal') {
    return [
      cutAfterTitle,
      cutBetweenGridRows,
      cutBetweenColumns,
      cutAroundColumns,
      cutBetweenLines,
      cutAcrossLines,
    ];
  }
  return sections.some(section => section.isProse)
    ? [cutBetweenTiers, cutAfterTitle, cutBetweenColumns, cutAroundColumns, cutBetweenLines, cutAcrossLines]
    : [cutBetweenTiers, cutBetweenColumns, cutBetweenPanels, cutAcrossLines];
}
