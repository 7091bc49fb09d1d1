import { useEffect, useState } from 'react';
import type { Token } from '../../../engine/token';
import { useHistoryWrite } from '../../lib/useStoreWrites';
import { useServices } from '../../services/ServicesContext';
import { useStore } from '../../store/hooks';
import type { PassageSource } from '../../store/types';

/** Keeps the cache write out of the first render and the screen transition. */
const TOKEN_CACHE_DELAY_MS = 800;

type AnalysisState =
  | { status: 'analyzing' }
  | { status: 'failed'; retry(): void }
  /** `passageId` is undefined if the passage could not be saved. */
  | { status: 'ready'; tokens: Token[]; passageId: string | undefined };

/** Analyzes `text` and records it in History. The calling component must remount when `text` changes. */
export function usePassageAnalysis(text: string, source: PassageSource): AnalysisState {
  const { analyzer } = useServices();
  const store = useStore();
  const writeHistory = useHistoryWrite();
  const [state, setState] = useState<AnalysisState>({ status: 'analyzing' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isMounted = true;
    let cacheTimer: ReturnType<typeof setTimeout> | undefined;

    async function analyzePassage(): Promise<void> {
      // A duplicate keeps its stored spacing, which its picked readings and cached tokens refer to.
      const storedPassage = store.findPassage(text);
      const cachedTokens = storedPassage && store.readTokens(storedPassage);
      const tokens = cachedTokens ?? (await analyzer.analyze(storedPassage?.text ?? text));
      const passage = writeHistory(() => store.recordPassage(text, source)) ?? storedPassage;
      setState({ status: 'ready', tokens, passageId: passage?.id });
      if (isMounted && passage && !cachedTokens) {
        cacheTimer = setTimeout(() => store.writeTokens(passage.id, tokens), TOKEN_CACHE_DELAY_MS);
      }
    }

    function retryAnalysis(): void {
      setState({ status: 'analyzing' });
      setAttemptCount(attemptCount + 1);
    }

    analyzePassage().catch(() => setState({ status: 'failed', retry: retryAnalysis }));
    return () => {
      isMounted = false;
      clearTimeout(cacheTimer);
    };
  }, [text, source, attemptCount, analyzer, store, writeHistory]);

  return state;
}
