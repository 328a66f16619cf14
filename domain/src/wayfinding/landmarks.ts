import type { PlaceCategory } from '../content/place-category';
import type { LatLng } from '../geo/coordinates';
import type { LocalizedText } from '../language';
import type { Atlas } from '../map/atlas';
import { CATEGORY_NAMES, type MapPlace } from '../map/places';
import { getPointDistance } from '../map/planar';
import { getMetresPerPixel, projectPoint } from '../map/projection';
import { type Bearing, getSafeBearing } from './bearing';
import { getMapName } from './map-name';
import { getMetresPerUnit, getSegmentBox, toGridPoint, toLatLng } from './pack/grid';
import { listNearbySettlements } from './pack/settlements';

const EDITOR_LANDMARK_RADIUS_M = 1000;
// A passer-by is less likely to know a landmark from the map data, so its distance counts this many times.
const MAP_LANDMARK_DISTANCE_FACTOR = 4;
const TOWN_SIGHT_RADIUS_M = 5000;
const VILLAGE_RADIUS_M = 10_000;
const REGION_RADIUS_M = 40_000;

export interface NamedPosition extends LatLng {
  name: LocalizedText;
}

export interface Landmark extends NamedPosition {
  bearing: Bearing;
}

interface Candidate<Place = NamedPosition> {
  place: Place;
  distanceM: number;
}

function compareDistances(first: { distanceM: number }, second: { distanceM: number }): number {
  return first.distanceM - second.distanceM;
}

/** Lists the places of `categories` within `radiusM` in a straight line, nearest first. */
export function listNearbyPlaces(
  atlas: Atlas,
  position: LatLng,
  categories: PlaceCategory[],
  radiusM: number,
): Candidate<MapPlace>[] {
  const centre = projectPoint(position, 0);
  const metresPerPixel = getMetresPerPixel(position.lat, 0);
  const box = getSegmentBox({ start: centre, end: centre }, radiusM / metresPerPixel);
  return atlas.placeGroups
    .filter(({ category }) => categories.includes(category))
    .flatMap((group) => group.searchPlaces(box))
    .map((point) => ({ place: point.place, distanceM: getPointDistance(centre, point) * metresPerPixel }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(compareDistances);
}

function selectLandmark(atlas: Atlas, position: LatLng, candidates: Candidate[]): Landmark | undefined {
  for (const { place } of candidates.sort(compareDistances)) {
    const bearing = getSafeBearing(atlas, position, place);
    if (bearing) return { name: place.name, lat: place.lat, lng: place.lng, bearing };
  }
  return undefined;
}

/** Returns a sight or a station within a short walk. */
export function findLocalLandmark(atlas: Atlas, position: LatLng): Landmark | undefined {
  const candidates = listNearbyPlaces(atlas, position, ['landmark', 'metro'], EDITOR_LANDMARK_RADIUS_M)
    .filter(({ place }) => place.name !== CATEGORY_NAMES[place.category])
    .map(({ place, distanceM }) => ({
      place,
      distanceM: place.mapDataAsOf === undefined ? distanceM : distanceM * MAP_LANDMARK_DISTANCE_FACTOR,
    }))
    .filter(({ distanceM }) => distanceM <= EDITOR_LANDMARK_RADIUS_M);
  return selectLandmark(atlas, position, candidates);
}

/** Returns the nearest village, town or city of the map data. */
export function findNearestSettlement(atlas: Atlas, position: LatLng): Landmark | undefined {
  const settlements = listNearbySettlements(atlas.getSettlements(), toGridPoint(position), VILLAGE_RADIUS_M);
  const candidates = settlements.map((settlement) => ({
    place: { ...toLatLng(settlement), name: getMapName(atlas.mapPack, settlement.nameIndex) },
    distanceM: settlement.distanceM,
  }));
  return selectLandmark(atlas, position, candidates);
}

function listEditorSights(atlas: Atlas, position: LatLng, radiusM: number): Candidate[] {
  return listNearbyPlaces(atlas, position, ['landmark'], radiusM).filter(
    ({ place }) => place.mapDataAsOf === undefined,
  );
}

/** Returns the nearest of the editor's sights in or around a town. */
export function findNearestSight(atlas: Atlas, position: LatLng): Landmark | undefined {
  return selectLandmark(atlas, position, listEditorSights(atlas, position, TOWN_SIGHT_RADIUS_M));
}

/** Returns the nearest of the editor's zones and sights, which needs no map data. */
export function findRegionalLandmark(atlas: Atlas, position: LatLng): Landmark | undefined {
  const point = toGridPoint(position);
  const metresPerUnit = getMetresPerUnit(point);
  const zones = atlas.zoneOutlines
    .filter(({ anchor }) => getPointDistance(point, anchor) * metresPerUnit <= REGION_RADIUS_M)
    .map(({ area, anchor }) => ({
      place: { ...toLatLng(anchor), name: area.town },
      distanceM: getPointDistance(point, anchor) * metresPerUnit,
    }));
  const sightRadiusM = Math.min(REGION_RADIUS_M, ...zones.map(({ distanceM }) => distanceM));
  return selectLandmark(atlas, position, [...zones, ...listEditorSights(atlas, position, sightRadiusM)]);
}
