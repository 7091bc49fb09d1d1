import type { Point, Quad, TextDirection } from './types';

export interface Interval {
  start: number;
  end: number;
}

export interface Box {
  x: Interval;
  y: Interval;
}

export function getLength(interval: Interval): number {
  return interval.end - interval.start;
}

export function getCenter(interval: Interval): number {
  return (interval.start + interval.end) / 2;
}

export function createInterval(center: number, length: number): Interval {
  return { start: center - length / 2, end: center + length / 2 };
}

export function expandInterval(interval: Interval, margin: number): Interval {
  return { start: interval.start - margin, end: interval.end + margin };
}

/** Negative when the intervals are disjoint. */
export function getOverlap(first: Interval, second: Interval): number {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

/** Returns the overlap as a fraction of the shorter interval. */
export function getOverlapRatio(first: Interval, second: Interval): number {
  return getOverlap(first, second) / Math.min(getLength(first), getLength(second));
}

export function uniteIntervals(intervals: readonly Interval[]): Interval {
  return intervals.reduce((union, interval) => ({
    start: Math.min(union.start, interval.start),
    end: Math.max(union.end, interval.end),
  }));
}

export function getBoundingBox(items: readonly { box: Box }[]): Box {
  return {
    x: uniteIntervals(items.map(item => item.box.x)),
    y: uniteIntervals(items.map(item => item.box.y)),
  };
}

export function expandBox(box: Box, margin: number): Box {
  return { x: expandInterval(box.x, margin), y: expandInterval(box.y, margin) };
}

function negateInterval(interval: Interval): Interval {
  return { start: -interval.end, end: -interval.start };
}

/** Projects `box` on the inline axis, along which characters follow each other. */
export function getInlineInterval(box: Box, direction: TextDirection): Interval {
  return direction === 'horizontal' ? box.x : box.y;
}

/** Projects `box` on the cross axis, along which lines follow each other: downwards or leftwards. */
export function getCrossInterval(box: Box, direction: TextDirection): Interval {
  return direction === 'horizontal' ? box.y : negateInterval(box.x);
}

export function createBox(inline: Interval, cross: Interval, direction: TextDirection): Box {
  return direction === 'horizontal' ? { x: inline, y: cross } : { x: negateInterval(cross), y: inline };
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

function getMidpoint(first: Point, second: Point): Point {
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

/** Rotates clockwise about the origin by `angle` radians. */
export function rotatePoint(point: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [point[0] * cosine - point[1] * sine, point[0] * sine + point[1] * cosine];
}

export function getCorners({ x, y }: Box): Quad {
  return [
    [x.start, y.start],
    [x.end, y.start],
    [x.end, y.end],
    [x.start, y.end],
  ];
}

export function mapQuad(quad: Quad, transformPoint: (point: Point) => Point): Quad {
  return [transformPoint(quad[0]), transformPoint(quad[1]), transformPoint(quad[2]), transformPoint(quad[3])];
}

export interface QuadMetrics {
  center: Point;
  width: number;
  height: number;
  /** Clockwise deviation of the longer midline from the nearest axis, in radians. */
  tilt: number;
}

/** The result does not depend on which corner `quad` starts at. */
export function measureQuad(quad: Quad): QuadMetrics {
  const midpoints = quad.map((corner, index) => getMidpoint(corner, quad[(index + 1) % 4]));
  const midlineLengths = [getDistance(midpoints[0], midpoints[2]), getDistance(midpoints[1], midpoints[3])];
  const longIndex = midlineLengths[0] > midlineLengths[1] ? 0 : 1;
  const deltaX = midpoints[longIndex + 2][0] - midpoints[longIndex][0];
  const deltaY = midpoints[longIndex + 2][1] - midpoints[longIndex][1];
  const isWide = Math.abs(deltaX) >= Math.abs(deltaY);
  return {
    center: getMidpoint(midpoints[0], midpoints[2]),
    width: midlineLengths[isWide ? longIndex : 1 - longIndex],
    height: midlineLengths[isWide ? 1 - longIndex : longIndex],
    tilt: isWide ? Math.atan(deltaY / deltaX) : -Math.atan(deltaX / deltaY),
  };
}

/** Returns the smallest rectangle that is rotated by `tilt` radians and contains `points`. */
export function enclosePoints(points: readonly Point[], tilt: number): Quad {
  const uprightPoints = points.map(point => rotatePoint(point, -tilt));
  const x = uniteIntervals(uprightPoints.map(point => createInterval(point[0], 0)));
  const y = uniteIntervals(uprightPoints.map(point => createInterval(point[1], 0)));
  return mapQuad(getCorners({ x, y }), point => rotatePoint(point, tilt));
}
