import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { computeMedianBy } from '../../engine/layout/statistics';
import { getAssetUrl } from './assetUrl';
import type { LineBox } from './lineBox';
import { findLineBoxes } from './probabilityMap';

export type LineDetector = (image: OffscreenCanvas) => Promise<LineBox[]>;

/** Every image is scaled to about this many pixels: small print needs them, and the time is proportional. */
const INPUT_PIXEL_COUNT = 1_000_000;
const MAX_SCALE = 2;
// Line thicknesses are in the model's input pixels.
const MAX_LINE_THICKNESS = 140;
const BEST_LINE_THICKNESS = 64;
/** The model's input sides must be multiples of this. */
const INPUT_STRIDE = 32;
/** The model's input planes: blue, green and red, by their offset in an RGBA pixel. */
const PLANES = [
  { offset: 2, mean: 0.485, deviation: 0.229 },
  { offset: 1, mean: 0.456, deviation: 0.224 },
  { offset: 0, mean: 0.406, deviation: 0.225 },
];

function createInputTensor(image: OffscreenCanvas, scale: number): Tensor {
  const width = Math.ceil((image.width * scale) / INPUT_STRIDE) * INPUT_STRIDE;
  const height = Math.ceil((image.height * scale) / INPUT_STRIDE) * INPUT_STRIDE;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.fillStyle = 'gray';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, image.width * scale, image.height * scale);
  const { data } = context.getImageData(0, 0, width, height);

  const pixelCount = width * height;
  const values = new Float32Array(PLANES.length * pixelCount);
  PLANES.forEach(({ offset, mean, deviation }, planeIndex) => {
    for (let index = 0; index < pixelCount; index++) {
      values[planeIndex * pixelCount + index] = (data[4 * index + offset] / 255 - mean) / deviation;
    }
  });
  return new Tensor('float32', values, [1, PLANES.length, height, width]);
}

/** Loads PaddleOCR's PP-OCRv4 text detector. */
export async function loadLineDetector(): Promise<LineDetector> {
  env.wasm.wasmPaths = { wasm: wasmUrl };
  const session = await InferenceSession.create(getAssetUrl('ch_PP-OCRv4_det_infer.onnx'));

  async function detectAtScale(image: OffscreenCanvas, scale: number): Promise<LineBox[]> {
    const outputs = await session.run({ [session.inputNames[0]]: createInputTensor(image, scale) });
    const { dims, data } = outputs[session.outputNames[0]];
    return findLineBoxes({ width: dims[3], height: dims[2], values: data as Float32Array }, 1 / scale);
  }

  return async image => {
    const scale = Math.min(MAX_SCALE, Math.sqrt(INPUT_PIXEL_COUNT / (image.width * image.height)));
    const boxes = await detectAtScale(image, scale);
    const thickness =
      boxes.length > 0
        ? computeMedianBy(
            boxes,
            box => box.thickness,
            box => box.length,
          )
        : Math.min(image.width, image.height) / 3;
    // The model breaks up or misses very large characters, as in a close crop of one word.
    return thickness * scale > MAX_LINE_THICKNESS
      ? detectAtScale(image, BEST_LINE_THICKNESS / thickness)
      : boxes;
  };
}
