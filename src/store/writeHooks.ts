import { useCallback } from 'react';
import { useShowToast } from '../components/ToastProvider';
import { useStore } from './hooks';
import type { Store } from './store';
import type { Settings } from './types';

type RunWrite = (write: (store: Store) => void) => void;

function useRunWrite(failureMessage: string): RunWrite {
  const store = useStore();
  const showToast = useShowToast();
  return useCallback(
    write => {
      try {
        write(store);
      } catch {
        showToast({ message: failureMessage });
      }
    },
    [store, showToast, failureMessage],
  );
}

/** Returns a function that runs a change to the history and reports its failure in a toast. */
export function useWriteHistory(): RunWrite {
  return useRunWrite("Couldn't save to history");
}

/** Returns `Store.updateSettings`, with failures reported in a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const runWrite = useRunWrite("Couldn't save the setting");
  return useCallback(changes => runWrite(store => store.updateSettings(changes)), [runWrite]);
}
