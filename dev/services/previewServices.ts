import { createLazyAnalyzer } from '../../engine/analyzer/createLazyAnalyzer';
import lexiconUrl from '../../generated/assets/lexicon.bin?url';
import dataVersions from '../../generated/versions.json';
import type { Services } from '../../src/services/services';
import type { KeyValueStorage } from '../../src/services/storage';
import type { PhonePlatform, System } from '../../src/services/system';
import { getSwitch, setSwitch } from '../switches';
import { createBrowserDictionary } from './browserDictionary';
import { createBrowserStorage } from './browserStorage';
import { fetchBuffer } from './fetchBuffer';
import { createPreviewPhotos, createPreviewRecognizer } from './previewCapture';
import { createPreviewSpeaker } from './previewSpeaker';
import { createPreviewTranslator } from './previewTranslator';

function createPreviewStorage(): KeyValueStorage {
  const storage = createBrowserStorage();
  return {
    ...storage,
    set(key, value) {
      if (getSwitch('shouldFailStorage')) {
        throw new Error(`Cannot write "${key}": the shouldFailStorage switch is on`);
      }
      storage.set(key, value);
    },
  };
}

const previewSystem: System = {
  get platform(): PhonePlatform {
    return getSwitch('platform');
  },
  hideSplashScreen() {},
  setAppearance() {},
  // Simulates a user who grants the permission in the system settings.
  openAppSettings: async () => setSwitch('camera', 'allowed'),
  shareFuriganaSettings() {},
};

export function createPreviewServices(): Services {
  return {
    analyzer: createLazyAnalyzer(() => fetchBuffer(lexiconUrl), dataVersions.analyzer),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    dictionary: createBrowserDictionary(),
    photos: createPreviewPhotos(),
    recognizer: createPreviewRecognizer(),
    speaker: createPreviewSpeaker(),
    storage: createPreviewStorage(),
    system: previewSystem,
    translator: createPreviewTranslator(),
  };
}
