import { ServiceError } from '../../src/services/serviceError';
import type { PackStatus, Translator } from '../../src/services/translator';

interface TranslatorState {
  packStatus: PackStatus;
  isOffline?: boolean;
  shouldFailTranslation?: boolean;
}

const LANGUAGES = [
  { code: 'zh', name: 'Chinese' },
  { code: 'en', name: 'English' },
  { code: 'fr', name: 'French' },
  { code: 'de', name: 'German' },
  { code: 'ko', name: 'Korean' },
  { code: 'es', name: 'Spanish' },
];

/** Returns `"[en] " + text`. It reads `state` on every call, and `download` writes to it. */
export function createTranslatorStandIn(state: TranslatorState = { packStatus: 'ready' }): Translator {
  return {
    attribution: null,
    listLanguages: async () => LANGUAGES,
    status: async () => state.packStatus,
    isOnline: async () => !state.isOffline,
    async download(lang) {
      if (state.isOffline) {
        throw new ServiceError('offline', `Cannot download the "${lang}" pack without a network`);
      }
      state.packStatus = 'ready';
    },
    async translate(sentences, lang) {
      if (state.shouldFailTranslation || state.packStatus !== 'ready') {
        throw new Error(`Translation into "${lang}" failed`);
      }
      return sentences.map(sentence => `[${lang}] ${sentence}`);
    },
  };
}
