import { sumBy } from '../../engine/layout/statistics';
import type { Point, Quad } from '../../engine/layout/types';
import type { LineCorners, PixelPoint } from '../module/specs/SystemRecognizer.nitro';

function sortClockwise(corners: PixelPoint[]): Point[] {
  const centerX = sumBy(corners, ({ x }) => x) / corners.length;
  const centerY = sumBy(corners, ({ y }) => y) / corners.length;
  // The y axis points down, so an ascending angle is clockwise.
  const getAngle = ({ x, y }: PixelPoint): number => Math.atan2(y - centerY, x - centerX);
  return [...corners].sort((first, second) => getAngle(first) - getAngle(second)).map(({ x, y }) => [x, y]);
}

/** Orders the corners clockwise from the visual top left. */
export function orderCorners({ topLeft, topRight, bottomRight, bottomLeft }: LineCorners): Quad {
  const clockwise = sortClockwise([topLeft, topRight, bottomRight, bottomLeft]);
  const getCorner = (index: number): Point => clockwise[index % clockwise.length];
  // The top edge is the one whose direction is nearest to the positive x axis.
  const edgeAngles = clockwise.map(([x, y], index) => {
    const [nextX, nextY] = getCorner(index + 1);
    return Math.abs(Math.atan2(nextY - y, nextX - x));
  });
  const startIndex = edgeAngles.indexOf(Math.min(...edgeAngles));
  return [
    getCorner(startIndex),
    getCorner(startIndex + 1),
    getCorner(startIndex + 2),
    getCorner(startIndex + 3),
  ];
}
