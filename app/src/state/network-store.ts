import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';

interface NetworkState {
  isOnline: boolean;
}

export function createNetworkStore({ network }: AppContext): StoreApi<NetworkState> {
  const store = createStore<NetworkState>()(() => ({ isOnline: true }));
  network.subscribe((isOnline) => store.setState({ isOnline }));
  return store;
}
