import { enclosePoints, getCenter, getLength, rotatePoint, type Box } from '../../engine/layout/geometry';
import type { Point, Quad, TextDirection } from '../../engine/layout/types';

/**
 * A rotated rectangle around one line, in image pixels. Its local coordinates have their origin at
 * `center` and their x axis in the reading direction, so a vertical line lies on its side.
 */
export interface LineBox {
  center: Point;
  length: number;
  thickness: number;
  /** Clockwise, in radians. */
  tilt: number;
  direction: TextDirection;
}

export function getReadingAngle(box: LineBox): number {
  return box.direction === 'vertical' ? box.tilt + Math.PI / 2 : box.tilt;
}

export function toImagePoint(box: LineBox, localPoint: Point): Point {
  const [x, y] = rotatePoint(localPoint, getReadingAngle(box));
  return [box.center[0] + x, box.center[1] + y];
}

function toLocalPoint(box: LineBox, [x, y]: Point): Point {
  return rotatePoint([x - box.center[0], y - box.center[1]], -getReadingAngle(box));
}

export function containsPoint(box: LineBox, point: Point): boolean {
  const [x, y] = toLocalPoint(box, point);
  return Math.abs(x) <= box.length / 2 && Math.abs(y) <= box.thickness / 2;
}

/** Returns the box that covers `localRegion` of `box`. */
export function selectRegion(box: LineBox, localRegion: Box): LineBox {
  return {
    ...box,
    center: toImagePoint(box, [getCenter(localRegion.x), getCenter(localRegion.y)]),
    length: getLength(localRegion.x),
    thickness: getLength(localRegion.y),
  };
}

export function toQuad(box: LineBox): Quad {
  const oppositeCorners = [-0.5, 0.5].map(side =>
    toImagePoint(box, [side * box.length, side * box.thickness]),
  );
  return enclosePoints(oppositeCorners, box.tilt);
}
