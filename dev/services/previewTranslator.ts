import type { PackStatus, Translator } from '../../src/services/translator';
import { createTranslatorStandIn } from '../../test/stand-ins/translator';
import { getSwitch, setSwitch } from '../switches';
import { translateInBrowser } from './browserTranslator';

const DOWNLOAD_DURATION_MS = 1500;

/** The pack state follows the switches. Text comes from the browser's model if installed, else the stand-in. */
export function createPreviewTranslator(): Translator {
  const standIn = createTranslatorStandIn({
    get packStatus(): PackStatus {
      return getSwitch('packStatus');
    },
    set packStatus(status: PackStatus) {
      setSwitch('packStatus', status);
    },
    get isOffline(): boolean {
      return getSwitch('isOffline') || !navigator.onLine;
    },
    get shouldFailTranslation(): boolean {
      return getSwitch('shouldFailTranslation');
    },
  });
  return {
    ...standIn,
    async download(lang) {
      if (await standIn.isOnline()) {
        await new Promise(resolve => setTimeout(resolve, DOWNLOAD_DURATION_MS));
      }
      await standIn.download(lang);
    },
    async translate(sentences, lang) {
      const standInTranslations = await standIn.translate(sentences, lang);
      return (await translateInBrowser(sentences, lang)) ?? standInTranslations;
    },
  };
}
