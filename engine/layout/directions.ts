import { createInterval, expandBox, getLength, getOverlap } from './geometry';
import {
  createLine,
  getPrevailingDirection,
  measureAdvance,
  type Fragment,
  type LayoutLine,
} from './layoutLine';
import { createBoxSearch } from './spatialIndex';
import { findMinimumBy } from './statistics';
import type { TextDirection } from './types';

/** A box that is less elongated than this says nothing about its direction. */
const MIN_ASPECT_RATIO = 1.3;
const MAX_CROSS_READ_LENGTH = 4;

function getEvidentDirection({ text, box }: Fragment): TextDirection | null {
  if (measureAdvance(text) < 1.5) {
    return null;
  }
  const aspectRatio = getLength(box.x) / getLength(box.y);
  if (aspectRatio >= MIN_ASPECT_RATIO) {
    return 'horizontal';
  }
  return aspectRatio <= 1 / MIN_ASPECT_RATIO ? 'vertical' : null;
}

function getGap(first: Fragment, second: Fragment): number {
  return -Math.min(getOverlap(first.box.x, second.box.x), getOverlap(first.box.y, second.box.y));
}

function mayBeCrossRead({ direction, text }: LayoutLine): boolean {
  return direction === 'horizontal' && text.length <= MAX_CROSS_READ_LENGTH && !/[0-9A-Za-z]/.test(text);
}

function splitIntoColumns(line: LayoutLine): LayoutLine[] {
  const characters = Array.from(line.text);
  const columnWidth = getLength(line.box.x) / characters.length;
  return characters.map((text, index) => {
    const x = createInterval(line.box.x.start + (index + 0.5) * columnWidth, columnWidth);
    return createLine({ ...line, text, box: { x, y: line.box.y } }, 'vertical');
  });
}

/** Recognizers sometimes read across adjacent columns. This hands each such character back to its column. */
function splitCrossReadLines(lines: readonly LayoutLine[]): LayoutLine[] {
  const searchColumns = createBoxSearch(lines.filter(line => line.direction === 'vertical'));
  return lines.flatMap(line =>
    mayBeCrossRead(line) && searchColumns(line.box).length > 0 ? splitIntoColumns(line) : [line],
  );
}

/** Takes each fragment's direction from its shape, else from its nearest neighbour, else from the page. */
export function assignDirections(fragments: readonly Fragment[]): LayoutLine[] {
  const evidentLines: LayoutLine[] = [];
  const ambiguousFragments: Fragment[] = [];
  for (const fragment of fragments) {
    const direction = getEvidentDirection(fragment);
    if (direction === null) {
      ambiguousFragments.push(fragment);
    } else {
      evidentLines.push(createLine(fragment, direction));
    }
  }

  const pageDirection = getPrevailingDirection(evidentLines);
  const searchLines = createBoxSearch(
    evidentLines.filter(line => pageDirection === 'horizontal' || !mayBeCrossRead(line)),
  );
  const inferredLines = ambiguousFragments.map(fragment => {
    const neighbors = searchLines(expandBox(fragment.box, getLength(fragment.box.y)));
    const nearest = findMinimumBy(neighbors, neighbor => getGap(fragment, neighbor));
    return createLine(fragment, nearest?.direction ?? pageDirection);
  });
  const lines = [...evidentLines, ...inferredLines];
  return pageDirection === 'vertical' ? splitCrossReadLines(lines) : lines;
}
