import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the start of today in epoch milliseconds, updated when the app returns on a later day. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToAppState, () => startOfToday().getTime());
}
