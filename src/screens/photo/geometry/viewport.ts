// Gesture callbacks call these functions on the UI thread.

export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

/** Maps the image pixel `p` to the view position `p * scale + (x, y)`. */
export type Viewport = { x: number; y: number; scale: number };

export interface ViewportBounds {
  image: Size;
  view: Size;
}

const MIN_ZOOM_RANGE = 4;
/** Fraction of the view that a focused region fills. */
const FOCUS_FILL = 0.85;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getFitScale(content: Size, view: Size): number {
  'worklet';
  return Math.min(view.width / content.width, view.height / content.height);
}

/** A large image zooms until one pixel covers one point; a small one by `MIN_ZOOM_RANGE`. */
function clampScale(scale: number, { image, view }: ViewportBounds): number {
  'worklet';
  const fitScale = getFitScale(image, view);
  return clamp(scale, fitScale, Math.max(1, fitScale * MIN_ZOOM_RANGE));
}

/** Centers content that is smaller than the view, and keeps larger content covering it. */
function clampOffset(offset: number, contentLength: number, viewLength: number): number {
  'worklet';
  const freeLength = viewLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : clamp(offset, freeLength, 0);
}

/** Returns the valid viewport that shows `imagePosition` closest to `viewPosition`. */
function alignViewport(
  imagePosition: Position,
  viewPosition: Position,
  requestedScale: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const { image, view } = bounds;
  const scale = clampScale(requestedScale, bounds);
  return {
    scale,
    x: clampOffset(viewPosition.x - imagePosition.x * scale, image.width * scale, view.width),
    y: clampOffset(viewPosition.y - imagePosition.y * scale, image.height * scale, view.height),
  };
}

export function toImagePosition(viewPosition: Position, { x, y, scale }: Viewport): Position {
  'worklet';
  return { x: (viewPosition.x - x) / scale, y: (viewPosition.y - y) / scale };
}

export function fitViewport(bounds: ViewportBounds): Viewport {
  'worklet';
  const origin = { x: 0, y: 0 };
  return alignViewport(origin, origin, getFitScale(bounds.image, bounds.view), bounds);
}

export function panViewport(viewport: Viewport, change: Position, bounds: ViewportBounds): Viewport {
  'worklet';
  const offset = { x: viewport.x + change.x, y: viewport.y + change.y };
  return alignViewport({ x: 0, y: 0 }, offset, viewport.scale, bounds);
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPosition` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPosition: Position,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  return alignViewport(
    toImagePosition(focalPosition, viewport),
    focalPosition,
    viewport.scale * factor,
    bounds,
  );
}

/** Centers and enlarges a region given in image pixels. */
export function focusViewport(center: Position, size: Size, bounds: ViewportBounds): Viewport {
  'worklet';
  const viewCenter = { x: bounds.view.width / 2, y: bounds.view.height / 2 };
  return alignViewport(center, viewCenter, getFitScale(size, bounds.view) * FOCUS_FILL, bounds);
}
