import { measureQuad, rotatePoint } from '../../../../engine/layout/geometry';
import type { TextBlock, TextDirection } from '../../../../engine/layout/types';
import type { Position, Size } from './viewport';

/** A block's outline as a rectangle in image pixels, rotated about its center. */
export interface BlockBox extends Size {
  blockIndex: number;
  /** True for the part of a block that continues in another column or tier. */
  isContinuation: boolean;
  direction: TextDirection;
  center: Position;
  /** Clockwise, in radians. */
  angle: number;
  /** The corner where the text starts: top right for vertical text, otherwise top left. */
  startCorner: Position;
}

export function createBlockBoxes(blocks: readonly TextBlock[]): BlockBox[] {
  return blocks.flatMap(({ outlines, direction }, blockIndex) =>
    outlines.map((outline, outlineIndex) => {
      const { center, width, height, tilt } = measureQuad(outline);
      const startCorner = outline[direction === 'vertical' ? 1 : 0];
      return {
        blockIndex,
        isContinuation: outlineIndex > 0,
        direction,
        center: { x: center[0], y: center[1] },
        width,
        height,
        angle: tilt,
        startCorner: { x: startCorner[0], y: startCorner[1] },
      };
    }),
  );
}

/** Returns 0 for a position inside `box`. */
function measureDistance(box: BlockBox, position: Position): number {
  const [x, y] = rotatePoint([position.x - box.center.x, position.y - box.center.y], -box.angle);
  return Math.hypot(Math.max(0, Math.abs(x) - box.width / 2), Math.max(0, Math.abs(y) - box.height / 2));
}

/** Returns the nearest box within `maxDistance`. Among overlapping boxes the smallest wins. */
export function findNearestBox(
  boxes: readonly BlockBox[],
  position: Position,
  maxDistance: number,
): BlockBox | undefined {
  const candidates = boxes
    .map(box => ({ box, distance: measureDistance(box, position), area: box.width * box.height }))
    .filter(candidate => candidate.distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance || first.area - second.area);
  return candidates[0]?.box;
}
