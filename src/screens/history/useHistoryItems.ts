import { useCallback, useEffect, useMemo, useState } from 'react';
import { usePassageCount, useStore, useStoreList } from '../../store/hooks';
import type { HistoryFilter, Passage, PassageSummary } from '../../store/types';
import { createSearchPattern, findExcerpt, type Excerpt } from './search';

const TIME_SLICE_MS = 12;

interface SearchResult {
  pattern: RegExp;
  filter: HistoryFilter;
  excerptsById: Map<string, Excerpt>;
}

interface HistoryItems {
  summaries: PassageSummary[];
  /** Undefined when `summaries` is not a search result. */
  excerptsById?: Map<string, Excerpt>;
  /** While true, `summaries` still belongs to the previous query. */
  isSearching: boolean;
}

/** Searches in time slices, so that a long history never blocks typing. Returns a cancel function. */
function startSearch(
  passages: Iterator<Passage>,
  pattern: RegExp,
  maxCount: number,
  onComplete: (excerptsById: Map<string, Excerpt>) => void,
): () => void {
  const excerptsById = new Map<string, Excerpt>();
  let timer = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadline = Date.now() + TIME_SLICE_MS;
    do {
      const next = passages.next();
      if (next.done || excerptsById.size === maxCount) {
        onComplete(excerptsById);
        return;
      }
      const excerpt = findExcerpt(next.value.text, pattern);
      if (excerpt) {
        excerptsById.set(next.value.id, excerpt);
      }
    } while (Date.now() < deadline);
    timer = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timer);
}

/** Returns the newest `maxCount` passages in `filter` whose full text contains `query`. */
export function useHistoryItems(filter: HistoryFilter, query: string, maxCount: number): HistoryItems {
  const store = useStore();
  const passageCount = usePassageCount(filter);
  const pattern = useMemo(() => createSearchPattern(query), [query]);
  const [result, setResult] = useState<SearchResult>();
  if (pattern === null && result) {
    setResult(undefined);
  }

  useEffect(() => {
    if (pattern === null || passageCount === 0) {
      return undefined;
    }
    return startSearch(store.iteratePassages(filter), pattern, maxCount, excerptsById =>
      setResult({ pattern, filter, excerptsById }),
    );
  }, [store, filter, pattern, maxCount, passageCount]);

  const selectSummaries = useCallback(() => {
    if (!result) {
      return store.listSummaries(filter, maxCount);
    }
    return [...result.excerptsById.keys()]
      .flatMap(id => store.getSummary(id) ?? [])
      .filter(summary => filter === 'all' || summary.isFavorite)
      .sort((left, right) => right.sequence - left.sequence);
  }, [store, filter, maxCount, result]);

  return {
    summaries: useStoreList(selectSummaries),
    excerptsById: result?.excerptsById,
    isSearching:
      pattern !== null && passageCount > 0 && (result?.pattern !== pattern || result.filter !== filter),
  };
}
