import type { ReactElement } from 'react';
import { MapScreen } from '../../features/map/map-screen';

export default function MapRoute(): ReactElement {
  return <MapScreen />;
}
