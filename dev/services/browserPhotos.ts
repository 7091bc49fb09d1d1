import type { ImageRegion, Photos } from '../../src/services/photos';

const JPEG_QUALITY = 0.95;

/** `capture` makes a mobile browser open its camera; a desktop browser ignores it. */
function pickImageFile(capture?: 'environment'): Promise<string | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  if (capture !== undefined) {
    input.setAttribute('capture', capture);
  }
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0);
      resolve(file ? URL.createObjectURL(file) : null);
    });
    input.click();
  });
}

async function decodeImage(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

async function renderImage(
  width: number,
  height: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  draw(canvas.getContext('2d')!);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

async function rotateImage(uri: string): Promise<string> {
  const bitmap = await decodeImage(uri);
  return renderImage(bitmap.height, bitmap.width, context => {
    context.rotate(Math.PI / 2);
    context.drawImage(bitmap, 0, -bitmap.height);
  });
}

async function cropImage(uri: string, region: ImageRegion): Promise<string> {
  const bitmap = await decodeImage(uri);
  return renderImage(region.width, region.height, context => context.drawImage(bitmap, -region.x, -region.y));
}

/** Photos on the browser's file picker and canvas. Its temporary files are blob: URLs. */
export function createBrowserPhotos(): Photos {
  return {
    takePhoto: () => pickImageFile('environment'),
    pickFromLibrary: () => pickImageFile(),
    rotateImage,
    cropImage,
    deleteImage: async uri => URL.revokeObjectURL(uri),
  };
}
