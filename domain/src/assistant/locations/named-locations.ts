import type { ContentPack } from '../../content/pack';
import type { Place } from '../../content/place';
import { REGION_NAMES } from '../../content/region';
import type { Zone } from '../../content/zone';
import type { LatLng } from '../../geo/coordinates';
import type { LocalizedText } from '../../language';

export type NamedLocation = { name: LocalizedText; position: LatLng } & (
  | { kind: 'occupied' }
  /** A street or settlement that only the map data has. */
  | { kind: 'mapped' }
  | { kind: 'city' | 'region'; zones: Zone[] }
  | { kind: 'zone'; zone: Zone }
  | { kind: 'place'; place: Place }
);

function getVertexMean({ polygon }: Pick<Zone, 'polygon'>): LatLng {
  const getMean = (axis: 0 | 1): number =>
    polygon.reduce((sum, vertex) => sum + vertex[axis], 0) / polygon.length;
  return { lat: getMean(0), lng: getMean(1) };
}

/** The group is positioned at its first zone, which content lists as the centre. */
function groupZones(kind: 'city' | 'region', name: LocalizedText, zones: Zone[]): NamedLocation[] {
  return zones[0] && zones.length > 1 ? [{ kind, name, zones, position: getVertexMean(zones[0]) }] : [];
}

export function createPlaceLocation(place: Place): NamedLocation {
  return { kind: 'place', name: place.name, position: { lat: place.lat, lng: place.lng }, place };
}

/** In order of precedence: of two locations with the same name, the earlier one is meant. */
export function listNamedLocations({ zones, places, occupiedAreas }: ContentPack): NamedLocation[] {
  const towns = [...new Map(zones.map(({ town }) => [town.en, town])).values()];
  return [
    ...occupiedAreas.map((area) => ({
      kind: 'occupied' as const,
      name: area.name,
      position: getVertexMean(area),
    })),
    ...towns.flatMap((town) =>
      groupZones(
        'city',
        town,
        zones.filter((zone) => zone.town.en === town.en),
      ),
    ),
    ...Object.values(REGION_NAMES).flatMap((name) =>
      groupZones(
        'region',
        name,
        zones.filter(({ region }) => region === name.en),
      ),
    ),
    ...places.filter(({ terminal }) => terminal).map(createPlaceLocation),
    ...zones.map((zone) => ({ kind: 'zone' as const, name: zone.name, position: getVertexMean(zone), zone })),
    ...places.filter(({ sight, category }) => sight || category === 'metro').map(createPlaceLocation),
  ];
}
