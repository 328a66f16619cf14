import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import type { Services } from './ports';
import { routeContext } from './route-context';
import { AppContextProvider, createAppContext } from './state/app-context';

export function createApp(services: Services): ComponentType {
  const contextStore = createStore(() => createAppContext(services, resetStores));

  function resetStores(): void {
    contextStore.setState(createAppContext(services, resetStores), true);
  }

  return function App(): ReactElement {
    const context = useStore(contextStore);
    return (
      <AppContextProvider value={context}>
        <ExpoRoot context={routeContext} />
      </AppContextProvider>
    );
  };
}
