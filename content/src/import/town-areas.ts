import type { Zone } from '@travel-safety/domain/content/zone';
import { getBoundingBox, type Box } from '@travel-safety/domain/map/planar';
import Flatbush from 'flatbush';
import type { Position } from 'geojson';
import type { MapData } from '../map/map-data';
import { toMetres } from './geometry';

const ZONE_MARGIN_M = 1500;
const SETTLEMENT_RADIUS_M: Record<string, number> = {
  city: 6000,
  town: 2500,
  suburb: 2000,
  quarter: 1000,
  neighbourhood: 1000,
};

interface TownArea {
  core: Box;
  marginM: number;
}

/** Returns 0 in a zone or at a town's centre, 1 at the edge of the town, and more outside it. */
export type RemotenessMeter = (position: Position) => number;

export function createRemotenessMeter(settlements: MapData['settlements'], zones: Zone[]): RemotenessMeter {
  const areas: TownArea[] = [
    ...zones.map(({ polygon }) => ({
      core: getBoundingBox(polygon.map(([lat, lng]) => toMetres([lng, lat]))),
      marginM: ZONE_MARGIN_M,
    })),
    ...settlements.flatMap(({ geometry, properties }) => {
      const marginM = SETTLEMENT_RADIUS_M[properties.kind ?? ''];
      return marginM ? { core: getBoundingBox([toMetres(geometry.coordinates)]), marginM } : [];
    }),
  ];
  const index = new Flatbush(areas.length);
  for (const { core, marginM } of areas) {
    index.add(core.minX - marginM, core.minY - marginM, core.maxX + marginM, core.maxY + marginM);
  }
  index.finish();

  return (position) => {
    const { x, y } = toMetres(position);
    const ratios = index.search(x, y, x, y).map((areaIndex) => {
      const { core, marginM } = areas[areaIndex] as TownArea;
      const distanceM = Math.hypot(
        Math.max(core.minX - x, 0, x - core.maxX),
        Math.max(core.minY - y, 0, y - core.maxY),
      );
      return distanceM / marginM;
    });
    return Math.min(...ratios);
  };
}
