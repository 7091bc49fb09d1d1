import { expandBox, getBoundingBox, getOverlap } from './geometry';
import { averageByCharacter, countCharacters, getPrevailingDirection } from './layoutLine';
import type { Section } from './paragraphs';
import { computeMedianBy } from './statistics';
import { KANA, KANJI } from './characterClasses';

const PAGE_NUMBER =
  /^(?:[pP]\.? ?)?[-‐–—―ー(（]? ?(?:[0-9０-９]{1,4}|[〇一二三四五六七八九]{2,3}) ?[-‐–—―ー)）]?$/;
const CHAT_STATUS = /^(?:既読 ?[0-9]* ?)?(?:(?:午前|午後)?[0-9]{1,2}:[0-9]{2})?$/;
const JAPANESE_LETTERS = new RegExp(`[${KANA}${KANJI}]`, 'g');

const MAX_RUNNING_HEAD_SIZE_RATIO = 0.92;
/** In body characters. */
const MIN_RUNNING_HEAD_DISTANCE = 0.8;
/** Recognizers calibrate confidence differently, so it is compared with the page's median. */
const SHORT_SCRAP_CONFIDENCE_RATIO = 0.5;
const LONG_SCRAP_CONFIDENCE_RATIO = 0.25;
const SYMBOL_SCRAP_CONFIDENCE_RATIO = 0.75;
const MAX_SHORT_SCRAP_LENGTH = 6;
const MAX_SPECK_SIZE_RATIO = 0.55;

function getText(section: Section): string {
  return section.rows.map(row => row.text).join('');
}

function findScraps(sections: readonly Section[], bodySize: number): Section[] {
  const rows = sections.flatMap(section => section.rows);
  const pageConfidence = computeMedianBy(
    rows,
    row => row.confidence,
    row => row.text.length,
  );
  return sections.filter(section => {
    const text = getText(section);
    const confidence = averageByCharacter(section.rows, row => row.confidence);
    if (text.length > MAX_SHORT_SCRAP_LENGTH) {
      return confidence < LONG_SCRAP_CONFIDENCE_RATIO * pageConfidence;
    }
    const letterCount = text.match(JAPANESE_LETTERS)?.length ?? 0;
    const isImplausible = letterCount <= 1 || section.characterSize < MAX_SPECK_SIZE_RATIO * bodySize;
    return (
      confidence <
      (isImplausible ? SYMBOL_SCRAP_CONFIDENCE_RATIO : SHORT_SCRAP_CONFIDENCE_RATIO) * pageConfidence
    );
  });
}

function findPageNumbers(sections: readonly Section[], bodySize: number): Section[] {
  const isNumber = (section: Section): boolean => PAGE_NUMBER.test(getText(section));
  const body = sections.filter(section => section.rows.length > 1 && !isNumber(section));
  if (body.length === 0) {
    return [];
  }
  const bodyBox = getBoundingBox(body);
  return sections.filter(
    section =>
      isNumber(section) &&
      section.characterSize <= 1.2 * bodySize &&
      Math.min(getOverlap(section.box.y, bodyBox.y), getOverlap(section.box.x, bodyBox.x)) < 0,
  );
}

function findRunningHeads(sections: readonly Section[], bodySize: number): Section[] {
  const proseRows = sections.filter(section => section.isProse).flatMap(section => section.rows);
  if (countCharacters(proseRows) * 2 <= countCharacters(sections.flatMap(section => section.rows))) {
    return [];
  }
  const bodyDirection = getPrevailingDirection(proseRows);
  const body = sections.filter(section => section.rows.length > 1);
  const bodyBox = expandBox(getBoundingBox(body), MIN_RUNNING_HEAD_DISTANCE * bodySize);
  return sections.filter(section => {
    const maxSizeRatio = section.direction === bodyDirection ? MAX_RUNNING_HEAD_SIZE_RATIO : 1.1;
    return (
      section.rows.length === 1 &&
      !getText(section).includes('。') &&
      section.characterSize <= maxSizeRatio * bodySize &&
      Math.min(getOverlap(section.box.y, bodyBox.y), getOverlap(section.box.x, bodyBox.x)) < 0
    );
  });
}

/** Returns the page numbers, running heads, chat timestamps and low-confidence scraps; never every section. */
export function findIncidentalSections(sections: readonly Section[]): Set<Section> {
  const bodySize = computeMedianBy(
    sections,
    section => section.characterSize,
    section => countCharacters(section.rows),
  );
  const incidentalSections = new Set([
    ...findScraps(sections, bodySize),
    ...findPageNumbers(sections, bodySize),
    ...findRunningHeads(sections, bodySize),
    ...sections.filter(section => section.characterSize < bodySize && CHAT_STATUS.test(getText(section))),
  ]);
  return incidentalSections.size < sections.length ? incidentalSections : new Set();
}
