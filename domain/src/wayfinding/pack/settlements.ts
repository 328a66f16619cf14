import { getPointDistance, type Point } from '../../map/planar';
import { findFirstIndex } from '../binary-search';
import { getMetresPerUnit } from './grid';
import { LOCATION_KINDS, type LocationKind, type PackedSettlement } from './wayfinding-pack';

export interface NearbySettlement extends Point {
  /** Its index in the pack's settlements. */
  index: number;
  kind: LocationKind;
  nameIndex: number;
  distanceM: number;
}

export function listNearbySettlements(
  settlements: PackedSettlement[],
  centre: Point,
  radiusM: number,
): NearbySettlement[] {
  const metresPerUnit = getMetresPerUnit(centre);
  const radius = radiusM / metresPerUnit;
  const findIndexAtX = (x: number): number =>
    findFirstIndex(0, settlements.length, (index) => (settlements[index] as PackedSettlement)[0] >= x);

  const nearby: NearbySettlement[] = [];
  const endIndex = findIndexAtX(centre.x + radius);
  for (let index = findIndexAtX(centre.x - radius); index < endIndex; index++) {
    const settlement = settlements[index] as PackedSettlement;
    if (Math.abs(settlement[1] - centre.y) > radius) continue;
    const [x, y, kindCode, nameIndex] = settlement;
    const distanceM = getPointDistance(centre, { x, y }) * metresPerUnit;
    if (distanceM > radiusM) continue;
    nearby.push({ index, x, y, kind: LOCATION_KINDS[kindCode] as LocationKind, nameIndex, distanceM });
  }
  return nearby;
}
