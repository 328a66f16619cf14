import { isPointWithinRadius } from 'geolib';
import type { FareRule } from '../content/transport';
import type { LatLng } from '../geo/coordinates';

/**
 * Returns the rule with the smallest `area` that contains `origin`; a rule without `area` applies anywhere.
 * With `origin` null, returns the first rule.
 */
export function selectFareRule(rules: readonly FareRule[], origin: LatLng | null): FareRule {
  const getRadiusKm = ({ area }: FareRule): number => area?.radiusKm ?? Number.MAX_VALUE;
  const [rule = rules[0]] = rules
    .filter(({ area }) => origin && (!area || isPointWithinRadius(origin, area, area.radiusKm * 1000)))
    .sort((first, second) => getRadiusKm(first) - getRadiusKm(second));
  if (!rule) throw new Error('rules is empty.');
  return rule;
}
