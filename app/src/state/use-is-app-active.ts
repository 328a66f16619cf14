import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../ports';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports `inactive` behind a permission prompt; that still counts as the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
