import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import type { Atlas } from '@travel-safety/domain/map/atlas';
import { isWithinMapLimits } from '@travel-safety/domain/map/camera';
import { unprojectPoint } from '@travel-safety/domain/map/projection';
import { OUTLINE_UNIT_ZOOM } from '@travel-safety/domain/map/scene/outline';
import type { MapSelection } from './map-selection';

export type MapLinkParams = Partial<Record<'placeId' | 'zoneId' | 'lat' | 'lng', string>>;

interface MapLinkTarget {
  selection: MapSelection;
  /** The positions to bring into view. */
  positions: LatLng[];
}

/** Returns `null` when `params` name nothing on the map. */
export function resolveMapLink(
  atlas: Atlas,
  { placeId, zoneId, lat, lng }: MapLinkParams,
): MapLinkTarget | null {
  const place = atlas.places.find(({ id }) => id === placeId);
  if (place) return { selection: { kind: 'place', position: place, otherPlaces: [] }, positions: [place] };

  const outline = atlas.zoneOutlines.find(({ area }) => area.id === zoneId);
  if (outline) {
    return {
      selection: { kind: 'point', position: unprojectPoint(outline.anchor, OUTLINE_UNIT_ZOOM) },
      positions: outline.area.polygon.map((vertex) => ({ lat: vertex[0], lng: vertex[1] })),
    };
  }

  const position = { lat: Number(lat), lng: Number(lng) };
  return isWithinMapLimits(position)
    ? { selection: { kind: 'point', position }, positions: [position] }
    : null;
}
