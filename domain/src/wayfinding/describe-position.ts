import type { Zone } from '../content/zone';
import type { LatLng } from '../geo/coordinates';
import type { LocalizedText } from '../language';
import { isAbroad } from '../map/abroad';
import type { Atlas } from '../map/atlas';
import { NO_NAME } from '../map/pack/tile-codec';
import { listEdgePoints } from './graph/edge-point';
import {
  findLocalLandmark,
  findNearestSettlement,
  findNearestSight,
  findRegionalLandmark,
  type Landmark,
} from './landmarks';
import { getMapName } from './map-name';
import { toGridPoint } from './pack/grid';

const STREET_RADIUS_M = 150;
const MAX_ON_STREET_DISTANCE_M = 30;

// Some zones are named after a street. Beside her own street, a dispatcher would hear two addresses.
const STREET_TERM = /ქუჩა|გამზირი|მოედანი/u;

// The worst accuracy at which each statement still holds.
const MAX_ACCURACY_M = { exact: 40, street: 250, neighbourhood: 2000 };

/** `accuracyM` is absent for a point chosen on the map, and `null` for a fix of unknown accuracy. */
export type MeasuredPosition = LatLng & { accuracyM?: number | null };

export interface MappedDescription {
  kind: 'mapped';
  /** True when she may only be near the street, or near the first area when there is no street. */
  isApproximate: boolean;
  street?: LocalizedText;
  /** The neighbourhood and the town, as far as they are known. */
  areas: LocalizedText[];
  landmarks: Landmark[];
}

export type PositionDescription =
  MappedDescription | { kind: 'occupied'; area: LocalizedText; isApproximate: boolean } | { kind: 'abroad' };

/**
 * Village names repeat across the country, so a better-known place is listed too. The nearer of the two comes first,
 * because it is the one that she reads out.
 */
function listRuralLandmarks(atlas: Atlas, position: LatLng): (Landmark | undefined)[] {
  const settlement = findNearestSettlement(atlas, position);
  const regional = findRegionalLandmark(atlas, position);
  if (!settlement || !regional) return [settlement ?? regional];
  const isSameTown = regional.name.ka.split(' (')[0] === settlement.name.ka;
  if (isSameTown) return [settlement];
  return [settlement, regional].sort((first, second) => first.bearing.distanceM - second.bearing.distanceM);
}

/** A name such as "Kutaisi Airport" already contains its town, and can be 20 km outside it. */
function listAreaNames({ name, town }: Zone, hasNeighbourhood: boolean): LocalizedText[] {
  if (!hasNeighbourhood) return [town];
  return name.en.includes(town.en) ? [name] : [name, town];
}

export function describePosition(atlas: Atlas, position: MeasuredPosition): PositionDescription {
  const accuracyM = position.accuracyM ?? 0;
  const isPoorFix = position.accuracyM === null || accuracyM > MAX_ACCURACY_M.exact;
  const reading = atlas.readArea(position, 'day');
  if (reading.occupied?.kind === 'inside') {
    return { kind: 'occupied', area: reading.occupied.area.name, isApproximate: isPoorFix };
  }
  if (reading.kind === 'unrated' && isAbroad(atlas, position)) return { kind: 'abroad' };

  const [street] =
    accuracyM <= MAX_ACCURACY_M.street
      ? listEdgePoints(
          atlas.streetGraph,
          toGridPoint(position),
          STREET_RADIUS_M,
          ({ nameIndex }) => nameIndex !== NO_NAME,
        )
      : [];
  const zone = reading.kind === 'unrated' ? undefined : reading.zone;
  const hasNeighbourhood =
    zone !== undefined &&
    accuracyM <= MAX_ACCURACY_M.neighbourhood &&
    !(street && STREET_TERM.test(zone.name.ka));
  const landmarks = zone
    ? [findLocalLandmark(atlas, position) ?? (street ? undefined : findNearestSight(atlas, position))]
    : listRuralLandmarks(atlas, position);

  return {
    kind: 'mapped',
    isApproximate:
      isPoorFix || (street ? street.distanceM > MAX_ON_STREET_DISTANCE_M : reading.kind !== 'inside'),
    street: street && getMapName(atlas.mapPack, street.edge.way.nameIndex),
    areas: zone ? listAreaNames(zone, hasNeighbourhood) : [],
    // From a fix that is less accurate than the landmark is far, the direction could be the opposite one.
    landmarks: landmarks
      .filter((landmark) => landmark !== undefined)
      .filter(({ name }) => reading.kind !== 'inside' || name.en !== reading.zone.name.en)
      .filter(({ bearing }) => !isPoorFix || bearing.distanceM > accuracyM),
  };
}
