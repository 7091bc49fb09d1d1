import { useCallback } from 'react';
import { useShowToast } from '../components/ToastProvider';
import { useStore } from '../store/hooks';
import type { Store } from '../store/store';
import type { Settings } from '../store/types';

/** Runs `write` and returns its result, or shows a toast and returns undefined if it throws. */
type GuardedWrite = <Result>(write: (store: Store) => Result) => Result | undefined;

function useGuardedWrite(failureMessage: string): GuardedWrite {
  const store = useStore();
  const showToast = useShowToast();
  return useCallback(
    write => {
      try {
        return write(store);
      } catch {
        showToast({ message: failureMessage });
        return undefined;
      }
    },
    [store, showToast, failureMessage],
  );
}

export function useHistoryWrite(): GuardedWrite {
  return useGuardedWrite("Couldn't save to history");
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const write = useGuardedWrite("Couldn't save this setting");
  return useCallback(changes => write(store => store.updateSettings(changes)), [write]);
}
