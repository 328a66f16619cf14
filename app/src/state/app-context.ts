import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { type ApiClient, createApiClient } from '../api/api-client';
import type { Services } from '../ports';
import { createDeviceStore, type DeviceStore } from './device-store';

export type StoreFactory<State> = (context: AppContext) => StoreApi<State>;

export interface AppContext extends Services {
  api: ApiClient;
  deviceStore: DeviceStore;
  /** Returns the app's one store made by `factory`. Stores are created on first use to keep start-up short. */
  getStore<State>(factory: StoreFactory<State>): StoreApi<State>;
  /** Replaces this context with a new one, whose stores start from the device store as after a launch. */
  resetStores(): void;
}

export function createAppContext(services: Services, resetStores: () => void): AppContext {
  const storeByFactory = new Map<unknown, unknown>();
  const context: AppContext = {
    ...services,
    resetStores,
    api: createApiClient(services),
    deviceStore: createDeviceStore(services.storage),
    getStore<State>(factory: StoreFactory<State>) {
      if (!storeByFactory.has(factory)) storeByFactory.set(factory, factory(context));
      return storeByFactory.get(factory) as StoreApi<State>;
    },
  };
  return context;
}

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (!context) throw new Error('useAppContext was called outside AppContextProvider.');
  return context;
}

/** `select` must return a stable reference: a field of the state, or a primitive. */
export function useAppStore<State, Selected>(
  factory: StoreFactory<State>,
  select: (state: State) => Selected,
): Selected {
  return useStore(useAppContext().getStore(factory), select);
}
