import type { Photos } from '../../src/services/photos';
import type { Recognizer } from '../../src/services/recognizer';
import { ServiceError } from '../../src/services/serviceError';
import { createBrowserRecognizer } from '../ocr/browserRecognizer';
import { getSwitch } from '../switches';
import { createBrowserPhotos } from './browserPhotos';

async function loadSamplePhoto(): Promise<string | null> {
  const url = getSwitch('samplePhotoUrl');
  return url === '' ? null : URL.createObjectURL(await (await fetch(url)).blob());
}

export function createPreviewPhotos(): Photos {
  const photos = createBrowserPhotos();
  return {
    ...photos,
    pickFromLibrary: async () => (await loadSamplePhoto()) ?? photos.pickFromLibrary(),
    async takePhoto() {
      const camera = getSwitch('camera');
      if (camera !== 'allowed') {
        throw new ServiceError(
          camera === 'denied' ? 'cameraDenied' : 'cameraUnavailable',
          `The camera switch is "${camera}"`,
        );
      }
      return (await loadSamplePhoto()) ?? photos.takePhoto();
    },
  };
}

export function createPreviewRecognizer(): Recognizer {
  const recognizer = createBrowserRecognizer();
  return {
    async read(imageUri) {
      const mode = getSwitch('recognizer');
      if (mode === 'failing') {
        throw new Error('The recognizer switch is "failing"');
      }
      const recognition = await recognizer.read(imageUri);
      switch (mode) {
        case 'noBoxes':
          return { ...recognition, lines: recognition.lines.map(line => ({ ...line, quad: null })) };
        case 'noVerticalText':
          return { ...recognition, lines: [], supportsVerticalText: false };
        case 'normal':
          return recognition;
      }
    },
  };
}
