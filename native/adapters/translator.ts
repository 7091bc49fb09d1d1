import { ServiceError } from '../../src/services/serviceError';
import type { PhonePlatform } from '../../src/services/system';
import type { Language, PackStatus, Translator } from '../../src/services/translator';
import type { SystemTranslator } from '../module/specs/SystemTranslator.nitro';
import { withTimeout } from './withTimeout';

const SOURCE_LANGUAGE = 'ja';
const ATTRIBUTIONS: Record<PhonePlatform, string | null> = {
  ios: null,
  android: 'Powered by Google Translate',
};

const TRANSLATION_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;
/** How long a pack counts as downloading after the request resolves. iOS continues in the background. */
const BACKGROUND_DOWNLOAD_TIMEOUT_MS = 120_000;

function listTargetLanguages(languages: Language[]): Language[] {
  const languagesByCode = new Map(languages.map(language => [language.code, language]));
  languagesByCode.delete(SOURCE_LANGUAGE);
  return [...languagesByCode.values()].sort((first, second) => first.name.localeCompare(second.name));
}

export function createTranslator(systemTranslator: SystemTranslator, platform: PhonePlatform): Translator {
  // Neither system reports a download in progress, so each language has an expiring flag.
  const downloadExpiryTimes = new Map<string, number>();
  let translationQueue: Promise<unknown> = Promise.resolve();

  async function getStatus(lang: string): Promise<PackStatus> {
    switch (await systemTranslator.checkAvailability(lang)) {
      case 'installed':
        return 'ready';
      case 'unsupported':
        return 'unsupported';
      case 'downloadable':
        return Date.now() < (downloadExpiryTimes.get(lang) ?? 0) ? 'downloading' : 'notDownloaded';
    }
  }

  async function downloadPack(lang: string): Promise<void> {
    if (!(await systemTranslator.hasNetworkConnection())) {
      throw new ServiceError('offline', `No network connection for the download of language pack ${lang}`);
    }
    let isAccepted = false;
    downloadExpiryTimes.set(lang, Infinity);
    try {
      isAccepted = await withTimeout(
        systemTranslator.requestDownload(lang),
        DOWNLOAD_TIMEOUT_MS,
        'requestDownload',
      );
    } finally {
      downloadExpiryTimes.set(lang, isAccepted ? Date.now() + BACKGROUND_DOWNLOAD_TIMEOUT_MS : 0);
    }
  }

  function enqueueTranslation(sentences: string[], lang: string): Promise<string[]> {
    const translation = translationQueue.then(() =>
      withTimeout(
        systemTranslator.translateSentences(sentences, lang),
        TRANSLATION_TIMEOUT_MS,
        'translateSentences',
      ),
    );
    translationQueue = Promise.allSettled([translation]);
    return translation;
  }

  return {
    attribution: ATTRIBUTIONS[platform],
    listLanguages: async () => listTargetLanguages(await systemTranslator.listLanguages()),
    isOnline: () => systemTranslator.hasNetworkConnection(),
    status: getStatus,
    download: downloadPack,
    translate: enqueueTranslation,
  };
}
