import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Keeps the preload out of the first render and the screen transition. */
const PRELOAD_DELAY_MS = 600;

/** Opens the dictionary ahead of the first word tap. The Word sheet repeats a failed load and reports it. */
export function useDictionaryPreload(): void {
  const { dictionary } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => {
      dictionary.lookup('読む', 'verb', { before: [], after: [] }).catch(() => undefined);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dictionary]);
}
