import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { Services } from './ports';
import { AppContextProvider, createAppContext } from './state/app-context';

const routes = require.context('./app');

export function createApp(services: Services): ComponentType {
  const context = createAppContext(services);
  return function App(): ReactElement {
    return (
      <AppContextProvider value={context}>
        <ExpoRoot context={routes} />
      </AppContextProvider>
    );
  };
}
