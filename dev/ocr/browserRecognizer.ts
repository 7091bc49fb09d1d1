import type { Recognizer } from '../../src/services/recognizer';
import { ServiceError } from '../../src/services/serviceError';
import type { OcrResponse } from './messages';

function requestRecognition(worker: Worker, imageUri: string): Promise<OcrResponse> {
  return new Promise(resolve => {
    worker.onmessage = ({ data }: MessageEvent<OcrResponse>) => resolve(data);
    worker.onerror = ({ message }) =>
      resolve({ status: 'failed', message: message ?? 'the worker did not load' });
    worker.postMessage(imageUri);
  });
}

/** Local OCR in a worker that starts on first use, and again after a failure. */
export function createBrowserRecognizer(): Recognizer {
  let worker: Worker | undefined;
  let lastRequest: Promise<unknown> = Promise.resolve();

  async function runRequest(imageUri: string): Promise<OcrResponse> {
    worker ??= new Worker(new URL('./ocrWorker.ts', import.meta.url), { type: 'module' });
    const response = await requestRecognition(worker, imageUri);
    if (response.status === 'failed') {
      worker.terminate();
      worker = undefined;
    }
    return response;
  }

  return {
    async read(imageUri) {
      // The detector cannot run two images at once.
      const request = lastRequest.then(() => runRequest(imageUri));
      lastRequest = request;
      const response = await request;
      switch (response.status) {
        case 'unreadable':
          throw new ServiceError('unreadableImage', `Cannot decode ${imageUri}: ${response.message}`);
        case 'failed':
          throw new Error(`OCR failed for ${imageUri}: ${response.message}`);
        case 'recognized': {
          const { width, height, lines } = response.page;
          const image = { uri: URL.createObjectURL(response.imageFile), width, height };
          return { image, lines: [...lines], supportsVerticalText: true };
        }
      }
    },
  };
}
