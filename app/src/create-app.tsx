import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { Services } from './ports';
import { routeContext } from './route-context';
import { AppContextProvider, createAppContext } from './state/app-context';

export function createApp(services: Services): ComponentType {
  const context = createAppContext(services);
  return function App(): ReactElement {
    return (
      <AppContextProvider value={context}>
        <ExpoRoot context={routeContext} />
      </AppContextProvider>
    );
  };
}
