import { clampValue } from '../../engine/layout/statistics';
import { getReadingAngle, type LineBox } from './lineBox';

/** A single-channel image in row-major order, with values in the range 0–1. */
export interface Raster {
  width: number;
  height: number;
  values: Float32Array;
}

const MAX_SAMPLES_PER_AXIS = 4;

export function computeLuminance({ width, height, data }: ImageData): Raster {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) {
    values[index] =
      (0.299 * data[4 * index] + 0.587 * data[4 * index + 1] + 0.114 * data[4 * index + 2]) / 255;
  }
  return { width, height, values };
}

function interpolateValue({ width, height, values }: Raster, imageX: number, imageY: number): number {
  const x = clampValue(imageX - 0.5, 0, width - 1);
  const y = clampValue(imageY - 0.5, 0, height - 1);
  const left = Math.floor(x);
  const right = Math.ceil(x);
  const top = Math.floor(y) * width;
  const bottom = Math.ceil(y) * width;
  const topValue = values[top + left] + (values[top + right] - values[top + left]) * (x - left);
  const bottomValue = values[bottom + left] + (values[bottom + right] - values[bottom + left]) * (x - left);
  return topValue + (bottomValue - topValue) * (y - Math.floor(y));
}

/** Returns the content of `box` in its local coordinates, magnified by `scale`. */
export function sampleBox(source: Raster, box: LineBox, scale: number): Raster {
  const width = Math.max(1, Math.round(box.length * scale));
  const height = Math.max(1, Math.round(box.thickness * scale));
  const sampleCount = Math.min(Math.ceil(1 / scale), MAX_SAMPLES_PER_AXIS);
  const stepX = Math.cos(getReadingAngle(box)) / scale;
  const stepY = Math.sin(getReadingAngle(box)) / scale;
  const [centerX, centerY] = box.center;
  const values = new Float32Array(width * height);
  for (let row = 0; row < height * sampleCount; row++) {
    const y = (row + 0.5) / sampleCount - height / 2;
    const rowOffset = Math.floor(row / sampleCount) * width;
    for (let column = 0; column < width * sampleCount; column++) {
      const x = (column + 0.5) / sampleCount - width / 2;
      const value = interpolateValue(
        source,
        centerX + x * stepX - y * stepY,
        centerY + x * stepY + y * stepX,
      );
      values[rowOffset + Math.floor(column / sampleCount)] += value / (sampleCount * sampleCount);
    }
  }
  return { width, height, values };
}

/** Encodes `ink` as a black-on-white PGM file with a `margin` in pixels, its contrast multiplied by `gain`. */
export function encodeInk(ink: Raster, margin: number, gain: number): Uint8Array<ArrayBuffer> {
  const width = ink.width + 2 * margin;
  const height = ink.height + 2 * margin;
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const bytes = new Uint8Array(header.length + width * height).fill(255);
  bytes.set(header);
  ink.values.forEach((value, index) => {
    const row = Math.floor(index / ink.width) + margin;
    bytes[header.length + row * width + (index % ink.width) + margin] =
      255 * clampValue(0.5 - (value - 0.5) * gain, 0, 1);
  });
  return bytes;
}
