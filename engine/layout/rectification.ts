import { mapQuad, measureQuad, rotatePoint, type QuadMetrics } from './geometry';
import { clampValue, computeMedianBy, sumBy } from './statistics';
import type { Point, Quad, TextDirection } from './types';

/** Lines that deviate from the page's tilt by more radians than this are decoration, such as sound effects. */
const MAX_TILT_DEVIATION = 0.2;
/** Pulls the convergence towards zero when there are only a few short lines to estimate it from. */
const CONVERGENCE_REGULARIZATION = 2;
/** Keeps the vanishing points well outside the text, in units of the text's radius. */
const MAX_CONVERGENCE = 0.4;
const MIN_SECOND_DIRECTION_WEIGHT = 60;

/** The inverse variance of a line's tilt: corner noise matters less the more elongated the line is. */
function getTiltWeight({ width, height }: QuadMetrics): number {
  return (Math.max(width, height) / Math.min(width, height) - 1) ** 2;
}

/** Lines that share a vanishing point have `slope = intercept + convergence * cross position`. */
interface SlopeModel {
  intercept: number;
  convergence: number;
  weight: number;
}

function fitSlopeModel(quads: readonly Quad[], direction: TextDirection, radius: number): SlopeModel {
  const isHorizontal = direction === 'horizontal';
  const samples = quads
    .map(measureQuad)
    .filter(line => Math.abs(line.tilt) <= MAX_TILT_DEVIATION && line.width >= line.height === isHorizontal)
    .map(line => ({
      position: (isHorizontal ? line.center[1] : -line.center[0]) / radius,
      slope: Math.tan(line.tilt),
      weight: getTiltWeight(line),
    }));
  const weight = sumBy(samples, sample => sample.weight);
  if (weight === 0) {
    return { intercept: 0, convergence: 0, weight };
  }
  const meanPosition = sumBy(samples, sample => sample.weight * sample.position) / weight;
  const meanSlope = sumBy(samples, sample => sample.weight * sample.slope) / weight;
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
  return { intercept: meanSlope - convergence * meanPosition, convergence: convergence / radius, weight };
}

/** Makes rows horizontal and columns vertical. `quads` are centred on the origin and nearly upright. */
function removePerspective(quads: readonly Quad[]): Quad[] {
  const radius = quads
    .flat()
    .reduce((maximum, point) => Math.max(maximum, Math.hypot(point[0], point[1])), 0);
  const rowModel = fitSlopeModel(quads, 'horizontal', radius);
  const columnModel = fitSlopeModel(quads, 'vertical', radius);
  const mainModel = rowModel.weight >= columnModel.weight ? rowModel : columnModel;
  // Without a long line in the other direction, that direction is taken to be perpendicular.
  const [rows, columns] = [rowModel, columnModel].map(model =>
    model === mainModel || model.weight >= MIN_SECOND_DIRECTION_WEIGHT
      ? model
      : { ...mainModel, convergence: 0 },
  );
  return quads.map(quad =>
    mapQuad(quad, ([x, y]) => {
      const depth = 1 + rows.convergence * x + columns.convergence * y;
      return [(x + columns.intercept * y) / depth, (y - rows.intercept * x) / depth];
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
