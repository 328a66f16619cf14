import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { AppFrame } from './features/shell/app-frame';
import { StartUpScreen } from './features/shell/start-up-screen';
import { SosLayer } from './features/sos/sos-layer';
import { LazyRouter } from './lazy-router';
import type { Services } from './ports';
import { AppContextProvider, createAppContext } from './state/app-context';
import { AfterFirstFrame } from './ui/after-first-frame';

/** The first frame holds only SOS, so it can be pressed while the router, the screens and their stores load. */
export function createApp(services: Services): ComponentType {
  const contextStore = createStore(() => createAppContext(services, resetStores));

  function resetStores(): void {
    contextStore.setState(createAppContext(services, resetStores), true);
  }

  return function App(): ReactElement {
    const context = useStore(contextStore);
    return (
      <AppContextProvider value={context}>
        <AppFrame>
          <SosLayer>
            <AfterFirstFrame fallback={<StartUpScreen />}>
              <LazyRouter />
            </AfterFirstFrame>
          </SosLayer>
        </AppFrame>
      </AppContextProvider>
    );
  };
}
