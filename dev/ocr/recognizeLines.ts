import type { RecognizedLine } from '../../engine/layout/types';
import { measureContrast, sampleInk } from './ink';
import { fitBoxToInk } from './inkBounds';
import { toQuad, type LineBox } from './lineBox';
import type { LineReader } from './lineReader';
import { encodeInk, type Raster } from './raster';

export async function recognizeLines(
  luminance: Raster,
  boxes: readonly LineBox[],
  readLine: LineReader,
): Promise<RecognizedLine[]> {
  const lines = await Promise.all(
    boxes.map(async box => {
      const contrast = measureContrast(luminance, box);
      const inkBox = fitBoxToInk(luminance, box, contrast, boxes);
      if (inkBox === null) {
        return [];
      }
      const size = Math.max(inkBox.thickness, box.thickness / 2);
      const paddedBox = { ...inkBox, length: inkBox.length + 0.12 * size, thickness: 1.12 * size };
      const reading = await readLine(
        encodeInk(sampleInk(luminance, paddedBox, contrast, 28 / size), 10, 10),
        box.direction,
      );
      return reading.text === '' ? [] : [{ ...reading, quad: toQuad(paddedBox) }];
    }),
  );
  return lines.flat();
}
