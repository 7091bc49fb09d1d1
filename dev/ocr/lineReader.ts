import { createWorker, OEM, type PSM, type Worker as TesseractWorker } from 'tesseract.js';
import type { RecognizedLine, TextDirection } from '../../engine/layout/types';
import { getAssetUrl } from './assetUrl';
import { cleanTesseractText } from './tesseractText';

export type LineReading = Omit<RecognizedLine, 'quad'>;

/** Reads an image file of one line. A vertical line is passed on its side, as the model was trained. */
export type LineReader = (
  imageFile: Uint8Array<ArrayBuffer>,
  direction: TextDirection,
  mode: PSM,
) => Promise<LineReading>;

async function startTesseract(language: string): Promise<TesseractWorker> {
  const worker = await new Promise<TesseractWorker>((resolve, reject) => {
    createWorker(language, OEM.LSTM_ONLY, {
      // Each of these three defaults to a CDN.
      workerPath: getAssetUrl('worker.min.js'),
      corePath: getAssetUrl(''),
      langPath: getAssetUrl(''),
      cacheMethod: 'none',
      // A failure to load the language reaches only this handler.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ tessedit_do_invert: '0' });
  return worker;
}

export async function loadLineReader(): Promise<LineReader> {
  const [horizontal, vertical] = await Promise.all([startTesseract('jpn'), startTesseract('jpn_vert')]);
  const workers = { horizontal, vertical };
  return async (imageFile, direction, mode) => {
    const options = { rotateAuto: false, tessedit_pageseg_mode: mode };
    const { data } = await workers[direction].recognize(new Blob([imageFile]), options);
    return { text: cleanTesseractText(data.text, direction), confidence: data.confidence / 100 };
  };
}
