import type { Clipboard } from '../../src/services/clipboard';
import type { Services } from '../../src/services/services';
import type { PhonePlatform } from '../../src/services/system';
import { createAnalyzerStandIn } from './analyzer';
import { createDictionaryStandIn } from './dictionary';
import { createRecognizerStandIn } from './recognizer';
import { createSpeakerStandIn } from './speaker';
import { createMemoryStorage } from './storage';
import { createTranslatorStandIn } from './translator';

function createClipboardStandIn(initialText = ''): Clipboard {
  let text = initialText;
  return {
    readText: async () => text,
    async writeText(nextText) {
      text = nextText;
    },
  };
}

export function createStandInServices(platform: PhonePlatform): Services {
  return {
    analyzer: createAnalyzerStandIn(),
    clipboard: createClipboardStandIn(),
    dictionary: createDictionaryStandIn(),
    photos: {
      takePhoto: async () => 'file:///camera.jpg',
      pickFromLibrary: async () => 'file:///library.jpg',
      rotateImage: async uri => `${uri}.rotated`,
      cropImage: async uri => `${uri}.cropped`,
      async deleteImage() {},
    },
    recognizer: createRecognizerStandIn(),
    speaker: createSpeakerStandIn(),
    storage: createMemoryStorage(),
    system: {
      platform,
      hideSplashScreen() {},
      setAppearance() {},
      async openAppSettings() {},
      shareFuriganaSettings() {},
    },
    translator: createTranslatorStandIn(),
  };
}
