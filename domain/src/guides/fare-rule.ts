import { isPointWithinRadius } from 'geolib';
import type { FareRule } from '../content/transport';
import type { LatLng } from '../geo/coordinates';
import type { TripDistance } from '../wayfinding/road-distance';

function isInArea({ area }: FareRule, position: LatLng): boolean {
  return area !== undefined && isPointWithinRadius(position, area, area.radiusKm * 1000);
}

/**
 * True when the measured `distance` can accept a quote but must not flag one. The rules are city tariffs, and the map
 * data has no surfaces or closures, so outside a city a country road may need a 4×4 or a long detour.
 */
export function isCountryTrip(
  rules: readonly FareRule[],
  ends: LatLng[],
  distance: TripDistance | null,
): boolean {
  if (distance?.kind !== 'road' || !distance.hasCountryRoad) return false;
  return !rules.some((rule) => ends.every((end) => isInArea(rule, end)));
}

/**
 * Returns the rule with the smallest `area` that contains `origin`; a rule without `area` applies anywhere.
 * With `origin` null, returns the first rule.
 */
export function selectFareRule(rules: readonly FareRule[], origin: LatLng | null): FareRule {
  const getRadiusKm = ({ area }: FareRule): number => area?.radiusKm ?? Number.MAX_VALUE;
  const [rule = rules[0]] = rules
    .filter((rule) => origin && (!rule.area || isInArea(rule, origin)))
    .sort((first, second) => getRadiusKm(first) - getRadiusKm(second));
  if (!rule) throw new Error('rules is empty.');
  return rule;
}
