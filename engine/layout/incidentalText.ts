import type { TextScorer } from '../analyzer/types';
import { expandBox } from './geometry';
import { countCharacters, getPrevailingDirection, measureAdvance } from './layoutLine';
import { getRegionText } from './regions';
import { findScraps } from './scraps';
import type { Section } from './sections';
import { createBoxSearch } from './spatialIndex';
import { computeMedianBy } from './statistics';
import { endsSentence, isChatStatus } from './textCues';

const PAGE_NUMBER =
  /^(?:[pP]\.? ?)?[-‐–—―ー(（]? ?(?:[0-9０-９]{1,4}|[〇一二三四五六七八九]{2,3}) ?[-‐–—―ー)）]?$/;

const MAX_PAGE_NUMBER_SIZE_RATIO = 1.4;
const MAX_HEADER_SIZE_RATIO = 1.15;
const MAX_SMALL_PRINT_SIZE_RATIO = 0.9;
/** In body characters. */
const MIN_MARGIN_DISTANCE = 0.8;

/** Returns the one-line sections above, below or beside the stacks of lines that make up the body. */
function findMarginalSections(sections: readonly Section[], bodySize: number): Section[] {
  const bodyRows = sections.filter(section => section.rows.length > 1).flatMap(section => section.rows);
  const searchBody = createBoxSearch(bodyRows);
  const isMarginal = ({ box }: Section): boolean => {
    const { x, y } = expandBox(box, MIN_MARGIN_DISTANCE * bodySize);
    const hasBodyIn = (start: number, end: number): boolean =>
      searchBody({ x, y: { start, end } }).length > 0;
    return !hasBodyIn(-Infinity, y.end) || !hasBodyIn(y.start, Infinity);
  };
  return bodyRows.length === 0
    ? []
    : sections.filter(section => section.rows.length === 1 && isMarginal(section));
}

function findHeadersAndFooters(sections: readonly Section[], bodySize: number): Section[] {
  const proseRows = sections.filter(section => section.isProse).flatMap(section => section.rows);
  const isProsePage =
    countCharacters(proseRows) * 2 > countCharacters(sections.flatMap(section => section.rows));
  const bodyDirection = getPrevailingDirection(proseRows);
  return findMarginalSections(sections, bodySize).filter(section => {
    const text = getRegionText(section);
    const sizeRatio = section.characterSize / bodySize;
    const isSetApart = section.direction !== bodyDirection || sizeRatio <= MAX_SMALL_PRINT_SIZE_RATIO;
    const isRunningHead =
      isProsePage && isSetApart && section.direction === 'horizontal' && !endsSentence(text);
    return PAGE_NUMBER.test(text)
      ? sizeRatio <= MAX_PAGE_NUMBER_SIZE_RATIO
      : isRunningHead && sizeRatio <= MAX_HEADER_SIZE_RATIO;
  });
}

/** Returns the page numbers, running heads, chat timestamps and low-confidence scraps; never every section. */
export function findIncidentalSections(sections: readonly Section[], scoreText: TextScorer): Set<Section> {
  const bodySize = computeMedianBy(
    sections,
    section => section.characterSize,
    section => measureAdvance(getRegionText(section)) * section.characterSize,
  );
  const incidentalSections = new Set([
    ...findScraps(sections, bodySize, scoreText),
    ...findHeadersAndFooters(sections, bodySize),
    ...sections.filter(
      section =>
        section.characterSize < MAX_SMALL_PRINT_SIZE_RATIO * bodySize && isChatStatus(section.rows[0].text),
    ),
  ]);
  return incidentalSections.size < sections.length ? incidentalSections : new Set();
}
