import { useEffect, useState } from 'react';
import type { WordDetails } from '../../../engine/dictionary/types';
import type { Token } from '../../../engine/token';
import { useServices } from '../../services/ServicesContext';

type WordLookup = { status: 'loading' | 'failed' } | { status: 'ready'; details: WordDetails };

const LOADING: WordLookup = { status: 'loading' };

/** The previous word stays until the next one is ready, so that the open sheet does not collapse between them. */
export function useWordDetails(
  tokens: readonly Token[],
  index: number | null,
): { lookup: WordLookup; retry(): void } {
  const { dictionary } = useServices();
  const [lookup, setLookup] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (index === null) {
      setLookup(LOADING);
      return undefined;
    }
    let isCurrent = true;
    dictionary.describeWord(tokens, index).then(
      details => isCurrent && setLookup({ status: 'ready', details }),
      () => isCurrent && setLookup({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
      setLookup(previous => (previous.status === 'failed' ? LOADING : previous));
    };
  }, [dictionary, tokens, index, attemptCount]);

  return { lookup, retry: () => setAttemptCount(count => count + 1) };
}
