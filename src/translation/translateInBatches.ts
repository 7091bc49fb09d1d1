import { normalizeSentence } from '../passage/sentences';
import type { Translator } from '../services/translator';

const BATCH_SIZE = 10;

/** Batching keeps each call within the translator's timeout and lets `signal` stop the work early. */
export async function translateInBatches(
  translator: Translator,
  sentences: string[],
  lang: string,
  signal: AbortSignal,
): Promise<string[]> {
  const translations: string[] = [];
  for (let start = 0; start < sentences.length; start += BATCH_SIZE) {
    if (signal.aborted) {
      throw new Error(`Translation was aborted after ${start} sentences`);
    }
    const batch = sentences.slice(start, start + BATCH_SIZE).map(normalizeSentence);
    translations.push(...(await translator.translate(batch, lang)));
  }
  if (translations.length !== sentences.length) {
    throw new Error(`translate returned ${translations.length} results for ${sentences.length} sentences`);
  }
  return translations;
}
