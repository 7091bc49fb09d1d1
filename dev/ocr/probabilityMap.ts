import { enclosePoints, measureQuad, type QuadMetrics } from '../../engine/layout/geometry';
import { computeMedianBy, findMinimumBy } from '../../engine/layout/statistics';
import type { Point } from '../../engine/layout/types';
import type { LineBox } from './lineBox';
import type { Raster } from './raster';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_KERNEL_AREA = 12;
/** The detector marks a shrunken kernel of each line; this is PaddleOCR's factor for growing it back. */
const UNCLIP_RATIO = 1.6;
const TILT_STEPS = [0.08, 0.008, 0.0008];
const STEP_OFFSETS = Array.from({ length: 19 }, (_, index) => index - 9);
/** A kernel that is less elongated than this takes the page's tilt instead of its own. */
const MIN_ELONGATION_FOR_TILT = 4;
const MIN_ELONGATION_FOR_VERTICAL = 1.4;

/** Flood-fills the kernel at `startIndex`, and returns its boundary pixels unless it is too faint or small. */
function traceKernel({ width, values }: Raster, startIndex: number, visited: Uint8Array): Point[] | null {
  const boundary: Point[] = [];
  const pendingIndexes = [startIndex];
  let area = 0;
  let probabilitySum = 0;
  visited[startIndex] = 1;
  for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
    const x = index % width;
    const neighbors = [
      x > 0 ? index - 1 : -1,
      x < width - 1 ? index + 1 : -1,
      index - width,
      index + width,
    ].filter(neighbor => values[neighbor] >= MIN_PIXEL_PROBABILITY);
    if (neighbors.length < 4) {
      boundary.push([x + 0.5, Math.floor(index / width) + 0.5]);
    }
    for (const neighbor of neighbors) {
      if (visited[neighbor] === 0) {
        visited[neighbor] = 1;
        pendingIndexes.push(neighbor);
      }
    }
    area += 1;
    probabilitySum += values[index];
  }
  return area >= MIN_KERNEL_AREA && probabilitySum / area >= MIN_MEAN_PROBABILITY ? boundary : null;
}

function findKernels(probabilities: Raster): Point[][] {
  const visited = new Uint8Array(probabilities.values.length);
  const kernels: Point[][] = [];
  probabilities.values.forEach((probability, index) => {
    if (probability >= MIN_PIXEL_PROBABILITY && visited[index] === 0) {
      const kernel = traceKernel(probabilities, index, visited);
      if (kernel !== null) {
        kernels.push(kernel);
      }
    }
  });
  return kernels;
}

function fitAtTilt(kernel: readonly Point[], tilt: number): QuadMetrics {
  return { ...measureQuad(enclosePoints(kernel, tilt)), tilt };
}

/** Finds the enclosing rectangle of least area by a coarse-to-fine search over its tilt. */
function fitRectangle(kernel: readonly Point[]): QuadMetrics {
  return TILT_STEPS.reduce(
    (best, step) => {
      const candidates = STEP_OFFSETS.map(offset => fitAtTilt(kernel, best.tilt + offset * step));
      return findMinimumBy(candidates, ({ width, height }) => width * height) ?? best;
    },
    fitAtTilt(kernel, 0),
  );
}

function getElongation({ width, height }: QuadMetrics): number {
  return (Math.max(width, height) + 1) / (Math.min(width, height) + 1);
}

/** Turns the detector's output into line boxes, with coordinates multiplied by `scale`. */
export function findLineBoxes(probabilities: Raster, scale: number): LineBox[] {
  const kernels = findKernels(probabilities);
  const rectangles = kernels.map(fitRectangle);
  const pageTilt = computeMedianBy(
    rectangles,
    ({ tilt }) => tilt,
    rectangle => getElongation(rectangle) ** 2,
  );
  return rectangles.map((rectangle, index) => {
    const hasOwnTilt = getElongation(rectangle) >= MIN_ELONGATION_FOR_TILT;
    const { center, tilt, ...size } = hasOwnTilt ? rectangle : fitAtTilt(kernels[index], pageTilt);
    const width = size.width + 1;
    const height = size.height + 1;
    const growth = (UNCLIP_RATIO * width * height) / (width + height);
    const isVertical = height >= MIN_ELONGATION_FOR_VERTICAL * width;
    return {
      center: [center[0] * scale, center[1] * scale],
      length: ((isVertical ? height : width) + growth) * scale,
      thickness: ((isVertical ? width : height) + growth) * scale,
      tilt,
      direction: isVertical ? 'vertical' : 'horizontal',
    };
  });
}
