import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { createStore, type StoreApi } from 'zustand';

export interface TripEnd extends LatLng {
  name: string;
}

export type TripEndRole = 'origin' | 'destination';

interface FareTripState extends Record<TripEndRole, TripEnd | null> {
  setTripEnd(role: TripEndRole, end: TripEnd): void;
  clearTrip(): void;
}

/** Carries the ends of a taxi trip from the screens that choose them to the fare checker. */
export function createFareTripStore(): StoreApi<FareTripState> {
  return createStore<FareTripState>()((set) => ({
    origin: null,
    destination: null,
    setTripEnd: (role, end) => set({ [role]: end }),
    clearTrip: () => set({ origin: null, destination: null }),
  }));
}
