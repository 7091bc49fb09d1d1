import { createContext, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { Store } from './store';
import type { HistoryFilter, Passage, PassageSummary, Settings } from './types';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'useStore requires a StoreProvider');
}

export function useSettings(): Settings {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.getSettings());
}

export function usePassage(id: string | undefined): Passage | undefined {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => (id === undefined ? undefined : store.getPassage(id)));
}

/** Returns the result of `selectItems`, which must be memoized, as the same array until an item changes. */
export function useStoreList<Item>(selectItems: (store: Store) => Item[]): Item[] {
  const store = useStore();
  const getSnapshot = useMemo(() => {
    let snapshot: Item[] = [];
    return () => {
      const items = selectItems(store);
      if (items.length !== snapshot.length || items.some((item, index) => item !== snapshot[index])) {
        snapshot = items;
      }
      return snapshot;
    };
  }, [store, selectItems]);
  return useSyncExternalStore(store.subscribe, getSnapshot);
}

/** Newest first. */
export function useSummaries(filter: HistoryFilter, maxCount: number): PassageSummary[] {
  return useStoreList(useCallback(store => store.listSummaries(filter, maxCount), [filter, maxCount]));
}

export function usePassageCount(filter: HistoryFilter): number {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.countPassages(filter));
}
