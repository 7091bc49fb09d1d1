import type { ImageRegion } from '../../../services/photos';
import { clamp, type Position, type Size } from './viewport';

/** What a drag moves along one axis: the left or top edge, the opposite edge, both or neither. */
type DraggedEdges = 'start' | 'end' | 'both' | 'none';

export interface CropHandle {
  horizontal: DraggedEdges;
  vertical: DraggedEdges;
}

type Interval = readonly [start: number, end: number];

function findNearestEdge(coordinate: number, [start, end]: Interval, touchRadius: number): DraggedEdges {
  'worklet';
  // The middle third of a small frame stays free for moving it.
  const innerRadius = Math.min(touchRadius, (end - start) / 3);
  if (coordinate <= start + innerRadius) {
    return 'start';
  }
  return coordinate >= end - innerRadius ? 'end' : 'none';
}

/** Returns the corner, side or interior of `region` at `position`, or null farther outside. */
export function findCropHandle(
  region: ImageRegion,
  position: Position,
  touchRadius: number,
): CropHandle | null {
  'worklet';
  const right = region.x + region.width;
  const bottom = region.y + region.height;
  const distance = Math.max(
    region.x - position.x,
    position.x - right,
    region.y - position.y,
    position.y - bottom,
  );
  if (distance > touchRadius) {
    return null;
  }
  const horizontal = findNearestEdge(position.x, [region.x, right], touchRadius);
  const vertical = findNearestEdge(position.y, [region.y, bottom], touchRadius);
  const isInterior = horizontal === 'none' && vertical === 'none';
  return isInterior ? { horizontal: 'both', vertical: 'both' } : { horizontal, vertical };
}

function dragInterval(
  [start, end]: Interval,
  edges: DraggedEdges,
  distance: number,
  imageLength: number,
  minLength: number,
): Interval {
  'worklet';
  const maxShrinkage = Math.max(0, end - start - minLength);
  switch (edges) {
    case 'start':
      return [start + clamp(distance, -start, maxShrinkage), end];
    case 'end':
      return [start, end + clamp(distance, -maxShrinkage, imageLength - end)];
    case 'both': {
      const shift = clamp(distance, -start, imageLength - end);
      return [start + shift, end + shift];
    }
    case 'none':
      return [start, end];
  }
}

/** Returns `region` after dragging `handle` by `translation`, in whole pixels inside `image`. */
export function dragCropRegion(
  region: ImageRegion,
  handle: CropHandle,
  translation: Position,
  image: Size,
  minLength: number,
): ImageRegion {
  'worklet';
  const horizontal: Interval = [region.x, region.x + region.width];
  const vertical: Interval = [region.y, region.y + region.height];
  const minPixels = Math.ceil(minLength);
  const [left, right] = dragInterval(
    horizontal,
    handle.horizontal,
    Math.round(translation.x),
    image.width,
    minPixels,
  );
  const [top, bottom] = dragInterval(
    vertical,
    handle.vertical,
    Math.round(translation.y),
    image.height,
    minPixels,
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getFullRegion({ width, height }: Size): ImageRegion {
  return { x: 0, y: 0, width, height };
}

export function isSameRegion(first: ImageRegion, second: ImageRegion): boolean {
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.width === second.width &&
    first.height === second.height
  );
}

/** Returns the region that holds the same pixels after `image` is rotated 90 degrees clockwise. */
export function rotateRegion({ x, y, width, height }: ImageRegion, image: Size): ImageRegion {
  return { x: image.height - y - height, y: x, width: height, height: width };
}
