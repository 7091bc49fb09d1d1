import { useEffect, useState } from 'react';
import { useHistoryWrite } from '../lib/useStoreWrites';
import type { Sentence } from '../passage/sentences';
import { useServices } from '../services/ServicesContext';
import { useSettings } from '../store/hooks';
import type { Passage } from '../store/types';
import { translateInBatches } from './translateInBatches';
import { useTranslationPack } from './TranslationPackProvider';

type TranslationState =
  | { status: 'needsPack' | 'translating' }
  | { status: 'failed'; retry(): void }
  | { status: 'ready'; translations: readonly string[] };

/** Returns the stored translation if it is in `lang` and pairs up with `sentences`. */
export function getStoredTranslation(
  passage: Passage | undefined,
  sentences: Sentence[],
  lang: string,
): readonly string[] | null {
  const isUsable = passage?.translationLang === lang && passage.translation?.length === sentences.length;
  return isUsable ? passage.translation : null;
}

/**
 * Translates as soon as the pack is ready. `passage` is undefined if it could not be saved. The
 * calling component must remount when the target language changes.
 */
export function usePassageTranslation(passage: Passage | undefined, sentences: Sentence[]): TranslationState {
  const { translator } = useServices();
  const { targetLang } = useSettings();
  const writeHistory = useHistoryWrite();
  const isPackReady = useTranslationPack().status === 'ready';
  const [result, setResult] = useState<TranslationState | null>(null);
  const storedTranslation = getStoredTranslation(passage, sentences, targetLang);
  const shouldTranslate = isPackReady && storedTranslation === null && result === null;
  const passageId = passage?.id;

  useEffect(() => {
    if (!shouldTranslate) {
      return undefined;
    }
    const controller = new AbortController();
    const texts = sentences.map(sentence => sentence.text);
    translateInBatches(translator, texts, targetLang, controller.signal).then(
      translations => {
        if (controller.signal.aborted) {
          return;
        }
        setResult({ status: 'ready', translations });
        if (passageId !== undefined) {
          writeHistory(store => store.setTranslation(passageId, targetLang, translations));
        }
      },
      () => {
        if (!controller.signal.aborted) {
          setResult({ status: 'failed', retry: () => setResult(null) });
        }
      },
    );
    return () => controller.abort();
  }, [shouldTranslate, sentences, translator, targetLang, passageId, writeHistory]);

  if (storedTranslation !== null) {
    return { status: 'ready', translations: storedTranslation };
  }
  return result ?? { status: isPackReady ? 'translating' : 'needsPack' };
}
