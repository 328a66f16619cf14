import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { getStraightDistanceM } from '@travel-safety/domain/wayfinding/bearing';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useRecentFix } from '../../state/use-recent-fix';

/**
 * Returns her position, which changes only on a visible screen and after she has moved `minMoveM`. GPS jitter then
 * neither reorders a list nor starts a route search.
 */
export function useRouteOrigin(minMoveM: number): LatLng | null {
  const fix = useRecentFix();
  const isFocused = useIsFocused();
  const [origin, setOrigin] = useState(fix);
  const hasMoved = fix && origin ? getStraightDistanceM(fix, origin) >= minMoveM : fix !== origin;
  if (isFocused && hasMoved) setOrigin(fix);
  return origin;
}
