interface LanguagePair {
  sourceLanguage: string;
  targetLanguage: string;
}

/** The subset of the on-device Translator API (Chrome 138) that the preview uses. */
interface TranslatorApi {
  availability(pair: LanguagePair): Promise<'unavailable' | 'downloadable' | 'downloading' | 'available'>;
  create(pair: LanguagePair): Promise<{ translate(text: string): Promise<string> }>;
}

/** A Chromium build without the translation component never answers `availability`. */
const AVAILABILITY_TIMEOUT_MS = 300;

const translatorApi = (globalThis as { Translator?: TranslatorApi }).Translator;

export const HAS_BROWSER_TRANSLATOR = translatorApi !== undefined;

/** Must be called from a user gesture. */
export async function installBrowserModel(lang: string): Promise<void> {
  await translatorApi?.create({ sourceLanguage: 'ja', targetLanguage: lang });
}

/** Returns null unless the browser has an installed model for `lang`. */
export async function translateInBrowser(sentences: string[], lang: string): Promise<string[] | null> {
  if (translatorApi === undefined) {
    return null;
  }
  const pair = { sourceLanguage: 'ja', targetLanguage: lang };
  const timeout = new Promise(resolve => setTimeout(resolve, AVAILABILITY_TIMEOUT_MS));
  if ((await Promise.race([translatorApi.availability(pair), timeout])) !== 'available') {
    return null;
  }
  const model = await translatorApi.create(pair);
  return Promise.all(sentences.map(sentence => model.translate(sentence)));
}
