import { loadLineDetector, type LineDetector } from './lineDetector';
import { loadLineReader, type LineReader } from './lineReader';
import type { OcrResponse } from './messages';
import { computeLuminance } from './raster';
import { recognizeLines } from './recognizeLines';

const MAX_IMAGE_SIDE = 2560;
const JPEG_QUALITY = 0.92;

let engines: Promise<[LineDetector, LineReader]> | undefined;

/** `createImageBitmap` applies the EXIF orientation. */
async function decodeImage(imageUri: string): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(side => Math.max(1, Math.round(side * scale)));
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

async function recognizeImage(context: OffscreenCanvasRenderingContext2D): Promise<OcrResponse> {
  engines ??= Promise.all([loadLineDetector(), loadLineReader()]);
  const [detectLines, readLine] = await engines;
  const { width, height } = context.canvas;
  const luminance = computeLuminance(context.getImageData(0, 0, width, height));
  const lines = await recognizeLines(luminance, await detectLines(context.canvas), readLine);
  const imageFile = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { status: 'recognized', page: { width, height, lines }, imageFile };
}

addEventListener('message', async ({ data: imageUri }: MessageEvent<string>) => {
  const response = await decodeImage(imageUri)
    .then(recognizeImage, (error): OcrResponse => ({ status: 'unreadable', message: String(error) }))
    .catch((error): OcrResponse => ({ status: 'failed', message: String(error) }));
  postMessage(response);
});
