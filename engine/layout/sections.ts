import type { TextScorer } from '../analyzer/types';
import { splitSequence } from './chains';
import { continuesDisplayText, isList, MAX_TIGHT_PITCH } from './displayText';
import { measureRows, type MeasuredRow } from './margins';
import { continuesProse, isProse } from './prose';
import { createRegion, getRowDistance, type Region } from './regions';
import { computeMedianBy } from './statistics';

/** An evenly spaced region, divided into paragraphs. It is placed in the reading order as a whole. */
export interface Section extends Region {
  rows: MeasuredRow[];
  paragraphs: MeasuredRow[][];
  isProse: boolean;
}

/** A line pitch this many times the usual one separates sections. */
const SECTION_SPACING_RATIO = 1.35;

function splitAtSpacing({ rows, characterSize }: Region): Region[] {
  const distances = rows.slice(1).map((row, index) => getRowDistance(rows[index], row));
  // Small distances weigh more, because a sign can have more gaps between blocks than within them.
  const usualDistance = computeMedianBy(
    distances,
    distance => distance,
    distance => 1 / distance ** 2,
  );
  const maxDistance = Math.max(SECTION_SPACING_RATIO * usualDistance, MAX_TIGHT_PITCH * characterSize);
  return splitSequence(rows, (previous, next) => getRowDistance(previous, next) <= maxDistance).map(
    createRegion,
  );
}

function createSection(region: Region, scoreText: TextScorer): Section {
  const rows = measureRows(region);
  if (isProse(rows)) {
    const paragraphs = splitSequence(rows, (previous, next) => continuesProse(previous, next, scoreText));
    return { ...region, rows, paragraphs, isProse: true };
  }
  const areJoined = (previous: MeasuredRow, next: MeasuredRow): boolean =>
    continuesDisplayText(previous, next, getRowDistance(previous, next) / region.characterSize, scoreText);
  const paragraphs = isList(rows, scoreText) ? rows.map(row => [row]) : splitSequence(rows, areJoined);
  return { ...region, rows, paragraphs, isProse: false };
}

export function divideIntoSections(region: Region, scoreText: TextScorer): Section[] {
  return splitAtSpacing(region).map(part => createSection(part, scoreText));
}
