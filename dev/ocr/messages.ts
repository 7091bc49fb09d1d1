import type { RecognizedPage } from '../../engine/layout/types';

/** The worker's answer to an image URI. */
export type OcrResponse =
  | { status: 'recognized'; page: RecognizedPage; imageFile: Blob }
  | { status: 'unreadable' | 'failed'; message: string };
