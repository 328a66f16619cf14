import type { ComponentType } from 'react';
import { useAppContext, useAppStore } from '../state/app-context';
import { createMapViewStore } from '../state/map-view-store';
import { createNetworkStore } from '../state/network-store';
import type { MapViewProps } from './map-view-props';

// Screen pixels drawn beyond each edge. Google's view gets fewer, because its overlay count is capped.
const DRAWN_MARGIN = 100;
const GOOGLE_MARGIN = 40;

interface MapViewChoice {
  MapView: ComponentType<MapViewProps>;
  margin: number;
  /** Google's view while it has never loaded. Mount it hidden, and call `onProbeLoaded` when it has. */
  ProbeView?: ComponentType<MapViewProps>;
  onProbeLoaded?(): void;
}

/** Google's view can stay blank without Play services or on a first start offline, so it must first prove itself. */
export function useMapView(): MapViewChoice {
  const { drawn, google } = useAppContext().mapViews;
  const { prefersGoogle, hasGoogleLoaded, recordGoogleLoaded } = useAppStore(
    createMapViewStore,
    (state) => state,
  );
  const isOnline = useAppStore(createNetworkStore, (network) => network.isOnline);

  const drawnChoice = { MapView: drawn, margin: DRAWN_MARGIN };
  if (!google || !prefersGoogle) return drawnChoice;
  if (hasGoogleLoaded) return { MapView: google, margin: GOOGLE_MARGIN };
  return isOnline ? { ...drawnChoice, ProbeView: google, onProbeLoaded: recordGoogleLoaded } : drawnChoice;
}
