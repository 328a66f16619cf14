import type { Zone } from '@travel-safety/domain/content/zone';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { getDistanceFromLine, isPointInPolygon } from 'geolib';

/** Returns the reference implementation of a tap reading: plain geolib calls over every zone, with no index. */
export function createZoneScanner(zones: Zone[]) {
  const rings = zones.map(({ polygon }) => polygon.map(([lat, lng]) => ({ lat, lng })));
  return (position: LatLng) => {
    const containingIndex = rings.findIndex((ring) => isPointInPolygon(position, ring));
    if (containingIndex >= 0) return { kind: 'inside', zoneId: zones[containingIndex].id };

    const distancesM = rings.map((ring) =>
      Math.min(
        ...ring.map((start, index) => getDistanceFromLine(position, start, ring[(index + 1) % ring.length])),
      ),
    );
    const distanceM = Math.min(...distancesM);
    if (distanceM > 1000) return { kind: 'unrated' };
    return { kind: 'approximate', zoneId: zones[distancesM.indexOf(distanceM)].id, distanceM };
  };
}
