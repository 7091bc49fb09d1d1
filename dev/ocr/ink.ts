import { clampValue } from '../../engine/layout/statistics';
import type { LineBox } from './lineBox';
import { sampleBox, type Raster } from './raster';

const SAMPLE_THICKNESS = 32;
const EDGE_ROW_COUNT = 3;
const STROKE_QUANTILE = 0.03;
/** Even in heavy type, at least this fraction of a line's area is paper. */
const PAPER_QUANTILE = 0.3;

function getQuantile(sortedValues: Float32Array, quantile: number): number {
  return sortedValues[Math.round(quantile * (sortedValues.length - 1))];
}

/** Returns the luminance of the strokes minus that of the paper, so it is positive for light text on dark. */
export function measureContrast(luminance: Raster, box: LineBox): number {
  const { width, values } = sampleBox(luminance, box, SAMPLE_THICKNESS / box.thickness);
  const edgeLength = EDGE_ROW_COUNT * width;
  const edgeValues = Float32Array.from([...values.subarray(0, edgeLength), ...values.subarray(-edgeLength)]);
  const paper = getQuantile(edgeValues.sort(), 0.5);
  const darkContrast = getQuantile(values.sort(), STROKE_QUANTILE) - paper;
  const lightContrast = getQuantile(values, 1 - STROKE_QUANTILE) - paper;
  return lightContrast > -darkContrast ? lightContrast : darkContrast;
}

/** Estimates the paper's luminance in each column, which varies along a line that lies partly in shadow. */
function estimatePaper({ width, height, values }: Raster, contrast: number): number[] {
  const segmentCount = Math.ceil(width / (2 * height));
  const segmentWidth = width / segmentCount;
  const segmentLevels = Array.from({ length: segmentCount }, (_, segment) => {
    const start = Math.floor(segment * segmentWidth);
    const columnCount = Math.floor(segmentWidth);
    const segmentValues = new Float32Array(columnCount * height);
    for (let row = 0; row < height; row++) {
      segmentValues.set(
        values.subarray(row * width + start, row * width + start + columnCount),
        row * columnCount,
      );
    }
    return getQuantile(segmentValues.sort(), contrast > 0 ? PAPER_QUANTILE : 1 - PAPER_QUANTILE);
  });
  return Array.from({ length: width }, (_, column) => {
    const position = clampValue(column / segmentWidth - 0.5, 0, segmentCount - 1);
    const previousLevel = segmentLevels[Math.floor(position)];
    return previousLevel + (segmentLevels[Math.ceil(position)] - previousLevel) * (position % 1);
  });
}

/** Returns the content of `box`, magnified by `scale`, with 0 for paper and 1 for ink. */
export function sampleInk(luminance: Raster, box: LineBox, contrast: number, scale: number): Raster {
  const sample = sampleBox(luminance, box, scale);
  const paper = estimatePaper(sample, contrast);
  const values = sample.values.map((value, index) =>
    clampValue((value - paper[index % sample.width]) / contrast, 0, 1),
  );
  return { ...sample, values };
}
