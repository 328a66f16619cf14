import { getDistance } from 'geolib';
import type { NamedLocation } from '../locations/named-locations';
import { tokenizeText } from '../matching/tokenize';
import type { Inquiry } from './inquiry';
import type { Subject } from './subject-words';

const GENERIC_NAMES: [Subject, string][] = [
  ['oldTown', 'old town'],
  ['seafront', 'boulevard'],
  ['busStation', 'bus station'],
  ['railwayStation', 'railway station'],
];
const TOWN_RADIUS_M = 15_000;

/** Resolves "the old town" or "the station" to the one in the city that she names, or else the one she is in. */
export function resolveGenericName({
  subjects,
  locations,
  position,
  atlas,
  period,
  findLocations,
}: Inquiry): NamedLocation[] {
  const genericName = GENERIC_NAMES.find(([subject]) => subjects.has(subject))?.[1];
  const origin = locations.find(({ kind }) => kind === 'city')?.position ?? position;
  if (!genericName || !origin) return locations;
  const reading = atlas.readArea(origin, period);
  if (reading.kind === 'unrated') return locations;

  // Content gives these bare names to the places in Tbilisi.
  const defaultMatches = findLocations(tokenizeText('old town, train station'));
  const hasSpecificName = locations.some(
    (location) => location.kind !== 'city' && !defaultMatches.includes(location),
  );
  const local = findLocations(tokenizeText(`${reading.zone.town.en} ${genericName}`)).find(
    (location) => location.kind !== 'city' && getDistance(origin, location.position) <= TOWN_RADIUS_M,
  );
  return local && !hasSpecificName ? [local] : locations;
}
