import { mapQuad, measureQuad, rotatePoint, type QuadMetrics } from './geometry';
import { clampValue, computeMedianBy, sumBy } from './statistics';
import type { Point, Quad } from './types';

/** Lines that deviate from the page's tilt by more radians than this are decoration, such as sound effects. */
const MAX_TILT_DEVIATION = 0.2;
/** Pulls the convergence towards zero when there are only a few short lines to estimate it from. */
const CONVERGENCE_REGULARIZATION = 2;
/** Keeps the vanishing points well outside the text, in units of the text's radius. */
const MAX_CONVERGENCE = 0.4;

/** The inverse variance of a line's tilt: corner noise matters less the more elongated the line is. */
function getTiltWeight({ width, height }: QuadMetrics): number {
  return (Math.max(width, height) / Math.min(width, height) - 1) ** 2;
}

interface SlopeSample {
  position: number;
  slope: number;
  weight: number;
}

interface SlopeModel {
  intercept: number;
  convergence: number;
}

/** Fits `slope = intercept + convergence * position`, which holds for lines that share a vanishing point. */
function fitSlopeModel(samples: readonly SlopeSample[]): SlopeModel {
  const totalWeight = sumBy(samples, sample => sample.weight);
  if (totalWeight === 0) {
    return { intercept: 0, convergence: 0 };
  }
  const meanPosition = sumBy(samples, sample => sample.weight * sample.position) / totalWeight;
  const meanSlope = sumBy(samples, sample => sample.weight * sample.slope) / totalWeight;
  const covariance = sumBy(
    samples,
    sample => sample.weight * (sample.position - meanPosition) * sample.slope,
  );
  const variance = sumBy(samples, sample => sample.weight * (sample.position - meanPosition) ** 2);
  const convergence = clampValue(
    covariance / (variance + CONVERGENCE_REGULARIZATION),
    -MAX_CONVERGENCE,
    MAX_CONVERGENCE,
  );
  return { intercept: meanSlope - convergence * meanPosition, convergence };
}

/** Makes the lines of the prevailing orientation parallel. `quads` are centred on the origin and nearly upright. */
function removePerspective(quads: readonly Quad[]): Quad[] {
  const radius = quads
    .flat()
    .reduce((maximum, point) => Math.max(maximum, Math.hypot(point[0], point[1])), 0);
  const metrics = quads.map(measureQuad).filter(({ tilt }) => Math.abs(tilt) <= MAX_TILT_DEVIATION);
  const wideMetrics = metrics.filter(({ width, height }) => width >= height);
  const tallMetrics = metrics.filter(({ width, height }) => width < height);
  const isWide = sumBy(wideMetrics, getTiltWeight) >= sumBy(tallMetrics, getTiltWeight);
  const { intercept, convergence } = fitSlopeModel(
    (isWide ? wideMetrics : tallMetrics).map(line => ({
      position: (isWide ? line.center[1] : -line.center[0]) / radius,
      slope: Math.tan(line.tilt),
      weight: getTiltWeight(line),
    })),
  );
  return quads.map(quad =>
    mapQuad(quad, point => {
      const rotated = rotatePoint(point, -Math.atan(intercept));
      const depth = 1 + (convergence * rotated[isWide ? 0 : 1]) / radius;
      return [rotated[0] / depth, rotated[1] / depth];
    }),
  );
}

/** Maps `quads` to the page as seen straight on, with the origin at the centre of the text. */
export function rectifyQuads(quads: readonly Quad[]): Quad[] {
  const metrics = quads.map(measureQuad);
  const pageTilt = computeMedianBy(metrics, ({ tilt }) => tilt, getTiltWeight);
  const centerX = sumBy(metrics, ({ center }) => center[0]) / metrics.length;
  const centerY = sumBy(metrics, ({ center }) => center[1]) / metrics.length;
  const removeTilt = (point: Point): Point =>
    rotatePoint([point[0] - centerX, point[1] - centerY], -pageTilt);
  return removePerspective(quads.map(quad => mapQuad(quad, removeTilt)));
}
