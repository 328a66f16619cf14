import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routeContext = require.context('./app');

export default function RouterRoot(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}
