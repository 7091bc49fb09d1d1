import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Store } from './store';
import type { HistoryFilter, Passage, PassageSummary, Settings } from './types';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (store === null) {
    throw new Error('useStore requires a StoreProvider');
  }
  return store;
}

export function useSettings(): Settings {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.getSettings());
}

export function usePassage(id: string | undefined): Passage | undefined {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => (id === undefined ? undefined : store.getPassage(id)));
}

/** Returns the newest `maxCount` summaries, as the same array until one of them changes. */
export function useSummaries(filter: HistoryFilter, maxCount: number): PassageSummary[] {
  const store = useStore();
  const getSnapshot = useMemo(() => {
    let snapshot: PassageSummary[] = [];
    return () => {
      const summaries = store.listSummaries(filter, maxCount);
      if (
        summaries.length !== snapshot.length ||
        summaries.some((summary, index) => summary !== snapshot[index])
      ) {
        snapshot = summaries;
      }
      return snapshot;
    };
  }, [store, filter, maxCount]);
  return useSyncExternalStore(store.subscribe, getSnapshot);
}
