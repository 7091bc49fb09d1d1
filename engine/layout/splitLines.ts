import { buildChains, type Link } from './chains';
import { createBox, expandInterval, getCenter, getLength, getOverlap, type Interval } from './geometry';
import { getSizeContrast, mergeLines, type LayoutLine } from './layoutLine';
import { joinTexts } from './lineText';
import { createBoxSearch, type BoxSearch } from './spatialIndex';
import { isChatStatus } from './textCues';
import { isBareAmount, isValueText } from './valueText';

// Distances are in characters.
const MAX_CENTER_OFFSET = 0.5;
const MAX_OVERLAP = 1.5;
const MAX_TOUCHING_GAP = 0.3;
const MAX_SPACE_GAP = 1;
const MAX_ITEM_NUMBER_GAP = 2;
const MAX_GAP = 3;
const ADJACENT_LINE_DISTANCE = 1.5;
const MAX_SIZE_CONTRAST = 1.6;

const ITEM_NUMBER = /^[0-9]{1,2}[.)]?$/;

function areTouching(first: LayoutLine, second: LayoutLine): boolean {
  return (
    second.inline.start - first.inline.end <=
    MAX_TOUCHING_GAP * Math.max(first.characterSize, second.characterSize)
  );
}

function hasJoinableGap(first: LayoutLine, second: LayoutLine, searchLines: BoxSearch<LayoutLine>): boolean {
  const size = Math.max(first.characterSize, second.characterSize);
  const gapLength = (second.inline.start - first.inline.end) / size;
  const isLetterSpaced = first.text.length === 1 && second.text.length === 1;
  if (
    areTouching(first, second) ||
    isLetterSpaced ||
    (ITEM_NUMBER.test(first.text) && gapLength <= MAX_ITEM_NUMBER_GAP)
  ) {
    return true;
  }
  const gap: Interval = { start: first.inline.end, end: second.inline.start };
  const adjacentLines = searchLines(
    createBox(
      expandInterval(gap, size),
      expandInterval(first.cross, ADJACENT_LINE_DISTANCE * size),
      first.direction,
    ),
  ).filter(line => line !== first && line !== second && line.direction === first.direction);
  const isGutter = adjacentLines.some(
    line => Math.abs(line.inline.start - gap.end) <= 1.5 * size && line.inline.start > gap.start,
  );
  const isBridged = adjacentLines.some(
    line => line.inline.start < gap.start - size && line.inline.end > gap.end + size,
  );
  return !isGutter && (isBridged || gapLength <= MAX_SPACE_GAP);
}

function continuesLine(first: LayoutLine, second: LayoutLine): boolean {
  const size = Math.max(first.characterSize, second.characterSize);
  // A lone character, such as っ or 。, can have a much smaller box than its line.
  const hasComparableSize =
    getSizeContrast(first, second) <= MAX_SIZE_CONTRAST ||
    Math.min(first.text.length, second.text.length) === 1;
  return (
    first.direction === second.direction &&
    second.inline.start > first.inline.start &&
    second.inline.end > first.inline.end &&
    getOverlap(first.inline, second.inline) <= MAX_OVERLAP * size &&
    Math.abs(getCenter(first.cross) - getCenter(second.cross)) <= MAX_CENTER_OFFSET * size &&
    hasComparableSize
  );
}

/** Prices and timestamps stay separate, unless they touch the rest of their line. */
function isSeparatedValue(first: LayoutLine, second: LayoutLine): boolean {
  return (
    !areTouching(first, second) &&
    [first, second].some(
      ({ text }) => isValueText(text) || isChatStatus(text) || (text.length > 2 && isBareAmount(text)),
    )
  );
}

function getAppendedText(first: LayoutLine, second: LayoutLine): string {
  if (ITEM_NUMBER.test(first.text) && !areTouching(first, second) && second.text.length > 1) {
    return ` ${second.text}`;
  }
  // A character that lies in both boxes is read twice.
  const [character] = second.text;
  const padding = Math.max(0, getLength(first.cross) - first.characterSize);
  const minOverlap = /[、。,.]/.test(character) ? 0 : padding + first.characterSize / 2;
  const isRepeated = first.text.endsWith(character) && getOverlap(first.inline, second.inline) > minOverlap;
  return isRepeated ? second.text.slice(character.length) : second.text;
}

/** Reassembles each printed line that the recognizer returned in several parts. */
export function mergeSplitLines(lines: readonly LayoutLine[]): LayoutLine[] {
  const searchLines = createBoxSearch(lines);
  const links = lines.flatMap((line): Link<LayoutLine>[] => {
    const searchInterval = { start: line.inline.end, end: line.inline.end + MAX_GAP * line.characterSize };
    return searchLines(createBox(searchInterval, line.cross, line.direction))
      .filter(
        next =>
          continuesLine(line, next) &&
          !isSeparatedValue(line, next) &&
          hasJoinableGap(line, next, searchLines),
      )
      .map(next => ({ source: line, target: next, cost: next.inline.start - line.inline.end }));
  });
  return buildChains(lines, links).map(parts =>
    parts.length === 1
      ? parts[0]
      : mergeLines(
          parts,
          joinTexts(
            parts.map((part, index) => (index === 0 ? part.text : getAppendedText(parts[index - 1], part))),
          ),
        ),
  );
}
