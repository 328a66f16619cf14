import type { Score } from '../content/zone';
import type { LatLng } from '../geo/coordinates';
import { getDaytimeDarkness } from '../map/darkness';
import { NO_NAME } from '../map/pack/tile-codec';
import { periodAt } from '../time/period';
import type { CostFactor } from './graph/cheapest-path';
import type { WayKind } from './pack/graph-codec';

export type WalkingProfile = 'direct' | 'night';

// Judgements, not measurements: the map data says nothing of lighting or of how busy a street is.
const NIGHT_KIND_FACTORS: Record<WayKind, number> = {
  primary: 1,
  secondary: 1,
  tertiary: 1.05,
  trunk: 1.2,
  pedestrian: 1.2,
  street: 1.4,
  // No cheaper than any street beside it, so that the route keeps to the street and can name it.
  pavement: 1.4,
  path: 3,
  steps: 4,
  motorway: Infinity,
};
// A main street in a zone scored 2 costs slightly less than a side street in a zone scored 3.
const NIGHT_SCORE_FACTORS: Record<Score, number> = { 5: 1, 4: 1, 3: 1.05, 2: 1.4, 1: 2.2 };
const NIGHT_SECLUDED_FACTOR = 2;
// Of two nearly equal ways, the one with a name is easier to follow.
const UNNAMED_FACTOR = 1.1;

export const WALKING_COST_FACTORS: Record<WalkingProfile, CostFactor> = {
  direct: (way) => (way.nameIndex === NO_NAME ? UNNAMED_FACTOR : 1),
  night: (way) =>
    NIGHT_KIND_FACTORS[way.kind] *
    NIGHT_SCORE_FACTORS[way.nightScore] *
    (way.isSecluded ? NIGHT_SECLUDED_FACTOR : 1) *
    (way.nameIndex === NO_NAME ? UNNAMED_FACTOR : 1),
};

/** The night profile applies during the night period, and whenever it is dark. */
export function selectWalkingProfile(position: LatLng, now: Date): WalkingProfile {
  return periodAt(now) === 'night' || getDaytimeDarkness(position, now) ? 'night' : 'direct';
}
