import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { createWalkPlanner, type Walk, type WalkingRoute } from '@travel-safety/domain/wayfinding/walk';
import { selectWalkingProfile, type WalkingProfile } from '@travel-safety/domain/wayfinding/walking-costs';
import { useMemo, useState } from 'react';
import { useAtlas } from '../../state/atlas-loader';
import { useClockValue } from '../../state/use-clock-value';
import { useRouteOrigin } from './use-route-origin';

const REROUTE_DISTANCE_M = 15;

export interface WalkState {
  origin: LatLng | null;
  /** `null` until there is a position and the atlas has loaded. */
  walk: Walk | null;
  /** Set after dark, when she can choose between the two. */
  routeByProfile: Record<WalkingProfile, WalkingRoute> | null;
  profile: WalkingProfile;
  setProfile(profile: WalkingProfile): void;
}

/** Plans the walk again as she moves. Keep the identity of `destination` stable. */
export function useWalk(destination: LatLng): WalkState {
  const atlas = useAtlas();
  const origin = useRouteOrigin(REROUTE_DISTANCE_M);
  const isDark = useClockValue((now) => selectWalkingProfile(destination, now) === 'night');
  const [profile, setProfile] = useState<WalkingProfile>('night');

  const { direct, routeByProfile } = useMemo(() => {
    if (!atlas || !origin) return { direct: null, routeByProfile: null };
    const planWalk = createWalkPlanner(atlas, origin);
    const direct = planWalk(destination, 'direct');
    const night = isDark ? planWalk(destination, 'night') : null;
    return {
      direct,
      routeByProfile: direct.kind === 'route' && night?.kind === 'route' ? { direct, night } : null,
    };
  }, [atlas, origin, destination, isDark]);

  return { origin, walk: routeByProfile?.[profile] ?? direct, routeByProfile, profile, setProfile };
}
