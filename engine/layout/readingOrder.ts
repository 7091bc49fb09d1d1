import { findGaps } from './bands';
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
import { getTypicalSize, listCuts, MIN_PANEL_GAP, type Axes } from './pageCuts';
import type { Section } from './sections';
import { findMinimumBy } from './statistics';
import type { TextDirection } from './types';

/** One page of a book or manga is narrower than this many characters. */
const MIN_SPREAD_WIDTH = 55;
const MIN_SPREAD_ASPECT_RATIO = 1.15;
/** The fold lies in this central fraction of a spread's text. */
const FOLD_RANGE = 0.1;
/** When no straight cut separates the sections, their boxes are shrunk to these fractions in turn. */
const BOX_SCALES = [1, 0.7, 0.4, 0];

function scaleInterval(interval: Interval, scale: number): Interval {
  return createInterval(getCenter(interval), getLength(interval) * scale);
}

function getDirection(sections: readonly Section[]): TextDirection {
  return getPrevailingDirection(sections.flatMap(section => section.rows));
}

function orderByCuts(sections: Section[]): Section[] {
  if (sections.length === 1) {
    return sections;
  }
  const direction = getDirection(sections);
  for (const scale of BOX_SCALES) {
    const axes: Axes = {
      inline: ({ box }) => scaleInterval(getInlineInterval(box, direction), scale),
      cross: ({ box }) => scaleInterval(getCrossInterval(box, direction), scale),
    };
    for (const cutSections of listCuts(sections, direction)) {
      const groups = cutSections(sections, axes);
      if (groups.length > 1) {
        return groups.flatMap(orderByCuts);
      }
    }
  }
  return sections;
}

/** Returns the right and the left page of an open book of vertical text, or else one page. */
function splitSpread(sections: Section[]): Section[][] {
  const { x, y } = getBoundingBox(sections);
  const size = getTypicalSize(sections);
  const minWidth = Math.max(MIN_SPREAD_WIDTH * size, MIN_SPREAD_ASPECT_RATIO * getLength(y));
  const foldRange = scaleInterval(x, FOLD_RANGE);
  const centralGaps = findGaps(sections, ({ box }) => box.x).filter(
    gap => getLength(gap) >= MIN_PANEL_GAP * size && getOverlap(gap, foldRange) > 0,
  );
  const fold = findMinimumBy(centralGaps, gap => -getOverlap(gap, foldRange));
  if (fold === undefined || getLength(x) < minWidth || getDirection(sections) === 'horizontal') {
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
