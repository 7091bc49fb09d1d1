import type { BlockBox } from './blockBoxes';
import { clamp, type Size } from './viewport';

/** In points from the top left of the scaled image. */
interface BadgePlacement {
  blockIndex: number;
  left: number;
  top: number;
}

/** In points. */
const GAP = 2;
/** The largest fraction of the image that badges may cover. */
const MAX_COVERAGE = 0.2;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Puts the badge before the first character: above vertical text, to the left of horizontal text. */
function placeBadge(box: BlockBox, image: Size, scale: number, badge: Size): BadgePlacement {
  const offset =
    box.direction === 'vertical'
      ? { x: -(Math.min(box.width * scale, badge.width) + badge.width) / 2, y: -badge.height - GAP }
      : { x: -badge.width - GAP, y: (Math.min(box.height * scale, badge.height) - badge.height) / 2 };
  return {
    blockIndex: box.blockIndex,
    left: clamp(box.startCorner.x * scale + offset.x, 0, image.width * scale - badge.width),
    top: clamp(box.startCorner.y * scale + offset.y, 0, image.height * scale - badge.height),
  };
}

function removeOverlaps(placements: readonly BadgePlacement[], badge: Size): BadgePlacement[] {
  // A grid cell has the size of a badge, so it holds at most one placement.
  const placementsByCell = new Map<string, BadgePlacement>();
  for (const placement of placements) {
    const column = Math.floor(placement.left / badge.width);
    const row = Math.floor(placement.top / badge.height);
    const hasOverlap = NEIGHBOR_OFFSETS.some(columnOffset =>
      NEIGHBOR_OFFSETS.some(rowOffset => {
        const other = placementsByCell.get(`${column + columnOffset},${row + rowOffset}`);
        return (
          other !== undefined &&
          Math.abs(other.left - placement.left) < badge.width &&
          Math.abs(other.top - placement.top) < badge.height
        );
      }),
    );
    if (!hasOverlap) {
      placementsByCell.set(`${column},${row}`, placement);
    }
  }
  return [...placementsByCell.values()];
}

/**
 * Places number badges so that they never hide a dense page: when there is no room for all, only the
 * selected blocks get one, or none do, and overlapping badges are omitted. More appear as `scale` grows.
 */
export function placeBadges(
  boxes: readonly BlockBox[],
  selectedIndexes: ReadonlySet<number>,
  image: Size,
  scale: number,
  badge: Size,
): BadgePlacement[] {
  const maxCount = (MAX_COVERAGE * image.width * image.height * scale ** 2) / (badge.width * badge.height);
  const firstBoxes = boxes.filter(box => !box.isContinuation);
  const selectedBoxes = firstBoxes.filter(box => selectedIndexes.has(box.blockIndex));
  const numberedBoxes = [firstBoxes, selectedBoxes].find(candidates => candidates.length <= maxCount) ?? [];
  return removeOverlaps(
    numberedBoxes.map(box => placeBadge(box, image, scale, badge)),
    badge,
  );
}
