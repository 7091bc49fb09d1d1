import { PSM } from 'tesseract.js';
import { findMinimumBy } from '../../engine/layout/statistics';
import type { RecognizedLine } from '../../engine/layout/types';
import { measureContrast, sampleInk } from './ink';
import { fitBoxToInk } from './inkBounds';
import { containsPoint, toQuad, type LineBox } from './lineBox';
import type { LineReader, LineReading } from './lineReader';
import { encodeInk, type Raster } from './raster';

interface LineCrop {
  box: LineBox;
  contrast: number;
}

/** Tesseract's errors change with the rendering, so a doubtful line is read again. Sizes are in pixels. */
const RENDERINGS = [
  { mode: PSM.SINGLE_LINE, thickness: 31, margin: 10, gain: 1 },
  { mode: PSM.RAW_LINE, thickness: 36, margin: 7, gain: 1.5 },
  { mode: PSM.RAW_LINE, thickness: 36, margin: 7, gain: 4 },
];
const SUFFICIENT_CONFIDENCE = 0.92;
/** Its most common error is to emit two candidates for one character, so a shorter reading is preferred. */
const PENALTY_PER_CHARACTER = 0.03;
/** As a fraction of the line's thickness. */
const CROP_PADDING = 0.12;
const MIN_CONTRAST = 0.03;

function cropLine(luminance: Raster, box: LineBox, allBoxes: readonly LineBox[]): LineCrop | null {
  const contrast = measureContrast(luminance, box);
  const inkBox = Math.abs(contrast) < MIN_CONTRAST ? null : fitBoxToInk(luminance, box, contrast, allBoxes);
  if (inkBox === null) {
    return null;
  }
  // The ink of 一 or … is much thinner than the line.
  const thickness = Math.max(inkBox.thickness, box.thickness / 2);
  const padding = CROP_PADDING * thickness;
  return { box: { ...inkBox, length: inkBox.length + padding, thickness: thickness + padding }, contrast };
}

async function readCrop(
  luminance: Raster,
  { box, contrast }: LineCrop,
  readLine: LineReader,
): Promise<RecognizedLine | null> {
  const readings: LineReading[] = [];
  for (const { mode, thickness, margin, gain } of RENDERINGS) {
    const ink = sampleInk(luminance, box, contrast, thickness / box.thickness);
    const reading = await readLine(encodeInk(ink, margin, gain), box.direction, mode);
    if (reading.text !== '') {
      readings.push(reading);
    }
    if (reading.confidence >= SUFFICIENT_CONFIDENCE) {
      break;
    }
  }
  const bestReading = findMinimumBy(
    readings,
    ({ text, confidence }) => PENALTY_PER_CHARACTER * text.replaceAll(' ', '').length - confidence,
  );
  return bestReading === undefined ? null : { ...bestReading, quad: toQuad(box) };
}

export async function recognizeLines(
  luminance: Raster,
  boxes: readonly LineBox[],
  readLine: LineReader,
): Promise<RecognizedLine[]> {
  const crops = boxes.map(box => cropLine(luminance, box, boxes)).filter(crop => crop !== null);
  const isMarkOfOtherLine = ({ box }: LineCrop): boolean =>
    crops.some(
      other =>
        other.box.thickness > 2 * box.length && other.box !== box && containsPoint(other.box, box.center),
    );
  const lines = await Promise.all(
    crops.filter(crop => !isMarkOfOtherLine(crop)).map(crop => readCrop(luminance, crop, readLine)),
  );
  return lines.filter(line => line !== null);
}
