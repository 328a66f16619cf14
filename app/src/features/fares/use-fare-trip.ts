import { estimateTripDistance, type TripDistance } from '@travel-safety/domain/wayfinding/road-distance';
import { useEffect, useMemo } from 'react';
import { fareTripMessages } from '../../i18n/fare-trip';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createFareTripStore, type TripEnd } from '../../state/fare-trip-store';
import { useRecentFix } from '../../state/use-recent-fix';

// A worse fix could shorten the trip by more than the distance's allowance.
const MAX_ORIGIN_ACCURACY_M = 500;

export interface FareTrip {
  origin: TripEnd | null;
  destination: TripEnd | null;
  /** `null` until both ends are known. */
  distance: TripDistance | null;
}

export function useFareTrip(): FareTrip {
  const { myPosition } = useMessages(fareTripMessages);
  const atlas = useAtlas();
  const fix = useRecentFix();
  const { origin, destination, setTripEnd, clearTrip } = useAppStore(createFareTripStore, (state) => state);

  // The origin is captured once. If it followed her, the distance would shrink during the ride and flag a fair price.
  useEffect(() => {
    if (!destination || origin || !fix || (fix.accuracyM ?? 0) > MAX_ORIGIN_ACCURACY_M) return;
    setTripEnd('origin', { lat: fix.lat, lng: fix.lng, name: myPosition });
  }, [destination, origin, fix, myPosition, setTripEnd]);
  useEffect(() => clearTrip, [clearTrip]);

  const distance = useMemo(
    () => atlas && origin && destination && estimateTripDistance(atlas, origin, destination),
    [atlas, origin, destination],
  );
  return { origin, destination, distance };
}
