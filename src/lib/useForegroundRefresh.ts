import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `refresh` on mount, when it changes, and when the app returns to the foreground. */
export function useForegroundRefresh(refresh: () => void): void {
  useEffect(() => {
    refresh();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refresh();
      }
    });
    return () => subscription.remove();
  }, [refresh]);
}
