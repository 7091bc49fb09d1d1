import type { BlockBox } from './blockBoxes';
import { clamp, type Size } from './viewport';

/** In points from the top left of the scaled image. */
interface BadgePlacement {
  blockIndex: number;
  left: number;
  top: number;
}

/** Fraction of its size by which a badge moves outward, so that it clears the first character. */
const OUTWARD_SHIFT = 0.3;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

function placeOnAxis(corner: number, boxCenter: number, imageLength: number, badgeLength: number): number {
  const badgeCenter = corner + Math.sign(corner - boxCenter) * badgeLength * OUTWARD_SHIFT;
  return clamp(badgeCenter - badgeLength / 2, 0, imageLength - badgeLength);
}

/**
 * Places a number badge at the start corner of each box. A badge that would overlap an earlier one
 * is omitted, so a dense page shows more numbers as `scale` grows.
 */
export function placeBadges(
  boxes: readonly BlockBox[],
  image: Size,
  scale: number,
  badge: Size,
): BadgePlacement[] {
  // A grid cell has the size of a badge, so it holds at most one placement.
  const placementsByCell = new Map<string, BadgePlacement>();
  for (const { blockIndex, startCorner, center } of boxes) {
    const left = placeOnAxis(startCorner.x * scale, center.x * scale, image.width * scale, badge.width);
    const top = placeOnAxis(startCorner.y * scale, center.y * scale, image.height * scale, badge.height);
    const column = Math.floor(left / badge.width);
    const row = Math.floor(top / badge.height);
    const hasOverlap = NEIGHBOR_OFFSETS.some(columnOffset =>
      NEIGHBOR_OFFSETS.some(rowOffset => {
        const other = placementsByCell.get(`${column + columnOffset},${row + rowOffset}`);
        return (
          other !== undefined &&
          Math.abs(other.left - left) < badge.width &&
          Math.abs(other.top - top) < badge.height
        );
      }),
    );
    if (!hasOverlap) {
      placementsByCell.set(`${column},${row}`, { blockIndex, left, top });
    }
  }
  return [...placementsByCell.values()];
}
