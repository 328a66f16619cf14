// Which OpenStreetMap elements are imported, and as what kind.
import type { Tags } from './pbf-block';

// Matched by id: the ids are stable, whereas the tagging of disputed boundaries is not uniform.
export const GEORGIA_RELATION_ID = 28699;
export const RELATION_ID_BY_OCCUPIED_AREA_ID = new Map([
  ['abkhazia', 1152720],
  ['south-ossetia', 1152717],
]);
const BOUNDARY_RELATION_IDS = [GEORGIA_RELATION_ID, ...RELATION_ID_BY_OCCUPIED_AREA_ID.values()];

export type PlaceKind = 'police' | 'hospital' | 'pharmacy' | 'atm' | 'toilet' | 'metro' | 'landmark';

const ROAD_KINDS = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
const LOCAL_STREET_KINDS = ['unclassified', 'residential', 'living_street', 'road', 'pedestrian', 'service'];
const HIGHWAY_KINDS = [...ROAD_KINDS, ...LOCAL_STREET_KINDS, 'footway', 'path', 'steps'];
const SETTLEMENT_KINDS = ['city', 'town', 'village', 'hamlet', 'suburb', 'quarter', 'neighbourhood'];
const PUBLIC_ACCESS_VALUES = ['yes', 'designated', 'permissive', 'destination', 'public', 'unknown'];

function matchValue<const Value extends string>(
  value: string | undefined,
  values: Value[],
): Value | undefined {
  return values.includes(value as Value) ? (value as Value) : undefined;
}

/** A link road takes the kind of its parent road. */
export function getHighwayKind(tags: Tags): string | undefined {
  return matchValue(tags.highway?.replace(/_link$/, ''), HIGHWAY_KINDS);
}

export function isWalkable(tags: Tags): boolean {
  const kind = getHighwayKind(tags);
  if (!kind || kind === 'motorway' || tags.motorroad === 'yes') return false;
  if (tags.sac_scale && !matchValue(tags.sac_scale, ['strolling', 'hiking'])) return false;
  // Pavements are not imported, so a street stands for the pavement beside it.
  return tags.foot === 'use_sidepath' || PUBLIC_ACCESS_VALUES.includes(tags.foot ?? tags.access ?? 'yes');
}

export function isPublicRoad(tags: Tags): boolean {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? 'yes';
  return Boolean(matchValue(getHighwayKind(tags), ROAD_KINDS)) && PUBLIC_ACCESS_VALUES.includes(access);
}

export function isClosedBarrier(tags: Tags): boolean {
  if (!tags.barrier) return false;
  const generalAccess = tags.locked === 'yes' ? 'no' : (tags.access ?? 'yes');
  return !PUBLIC_ACCESS_VALUES.includes(tags.foot ?? generalAccess);
}

/** Ways that repeat the street beside them or lead only to a door or a parking space. */
function isStreetDetail(tags: Tags): boolean {
  return Boolean(
    matchValue(tags.footway, ['sidewalk', 'crossing', 'traffic_island']) ??
    matchValue(tags.service, ['driveway', 'parking_aisle', 'drive-through']) ??
    matchValue(tags.indoor, ['yes']),
  );
}

export function getRailwayKind(tags: Tags): string | undefined {
  // `service` marks sidings and yards.
  return tags.service ? undefined : matchValue(tags.railway, ['rail', 'narrow_gauge', 'subway', 'funicular']);
}

export function isRiver(tags: Tags): boolean {
  return tags.waterway === 'river' && (tags.tunnel ?? 'no') === 'no';
}

export function isCoastline(tags: Tags): boolean {
  return tags.natural === 'coastline';
}

export function isWater(tags: Tags): boolean {
  return tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir';
}

export function getParkKind(tags: Tags): string | undefined {
  return (
    matchValue(tags.leisure, ['park', 'garden', 'recreation_ground']) ??
    matchValue(tags.landuse, ['recreation_ground']) ??
    matchValue(tags.natural, ['beach'])
  );
}

export function getSettlementKind(tags: Tags): string | undefined {
  return matchValue(tags.place, SETTLEMENT_KINDS);
}

function isLandmark(tags: Tags): boolean {
  return Boolean(
    matchValue(tags.tourism, ['attraction', 'museum', 'viewpoint', 'zoo']) ??
    matchValue(tags.historic, ['castle', 'fort', 'monastery', 'monument']) ??
    matchValue(tags.amenity, ['theatre']) ??
    // Georgia has thousands of small churches. A Wikidata entry marks the better-known ones.
    (tags.amenity === 'place_of_worship' && tags.wikidata),
  );
}

export function getPlaceKind(tags: Tags): PlaceKind | undefined {
  const isClosed = tags.disused === 'yes' || tags.abandoned === 'yes';
  if (isClosed || matchValue(tags.access, ['no', 'private'])) return undefined;
  if (tags.amenity === 'toilets') return 'toilet';
  if (tags.railway === 'station' && (tags.station === 'subway' || tags.subway === 'yes')) return 'metro';
  return (
    matchValue(tags.amenity ?? tags.healthcare, ['police', 'hospital', 'pharmacy', 'atm']) ??
    (isLandmark(tags) ? 'landmark' : undefined)
  );
}

function isImportedArea(tags: Tags): boolean {
  return Boolean(isWater(tags) || getParkKind(tags) || getPlaceKind(tags));
}

export function isImportedNode(tags: Tags): boolean {
  return Boolean(getPlaceKind(tags) || getSettlementKind(tags));
}

export function isImportedWay(tags: Tags): boolean {
  const isHighway = getHighwayKind(tags) && !isStreetDetail(tags);
  return Boolean(
    isHighway || getRailwayKind(tags) || isRiver(tags) || isCoastline(tags) || isImportedArea(tags),
  );
}

export function isImportedRelation(id: number, tags: Tags): boolean {
  return BOUNDARY_RELATION_IDS.includes(id) || (tags.type === 'multipolygon' && isImportedArea(tags));
}
