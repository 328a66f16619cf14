import { getCrossingFraction, interpolatePoint, type Point } from '@travel-safety/domain/map/planar';
import { getSegmentBox, listLineSegments } from '@travel-safety/domain/wayfinding/pack/grid';
import { length } from '@turf/length';
import type { MapData } from '../map/map-data';
import { createBoxSearch } from './box-search';
import { createPolygonTest } from './surroundings';
import { projectPosition } from './way-lines';

const BRIDGE_NAME = /(^| )(ხიდი|გზაგამტარი|bridge)( \(|$)/iu;
// A longer line is a street that includes a bridge or leads to one, and has ordinary junctions too.
const MAX_BRIDGE_LENGTH_M = 450;

/** Requires a river's surface as well as its centre line, which also runs through culverts under ordinary streets. */
function createRiverCrossingTest({ rivers, water }: MapData): (points: Point[]) => boolean {
  const searchRiverSegments = createBoxSearch(
    rivers.flatMap(({ geometry }) => listLineSegments(geometry.coordinates.map(projectPosition))),
    (segment) => getSegmentBox(segment, 0),
  );
  const isInWater = createPolygonTest(water);
  return (points) =>
    listLineSegments(points).some((segment) =>
      searchRiverSegments(getSegmentBox(segment, 0)).some((riverSegment) => {
        const fraction = getCrossingFraction(segment, riverSegment);
        return fraction !== null && isInWater(interpolatePoint(segment.start, segment.end, fraction));
      }),
    );
}

/** Returns the streets. If none is marked `bridge`, marks each short line that crosses a river or is named as one. */
export function inferBridges(data: MapData): MapData['streets'] {
  if (data.streets.some(({ properties }) => properties.bridge)) return data.streets;
  const crossesRiver = createRiverCrossingTest(data);
  return data.streets.map((street) => {
    const { geometry, properties } = street;
    const isBridge =
      (BRIDGE_NAME.test(properties.name ?? '') || crossesRiver(geometry.coordinates.map(projectPosition))) &&
      length(street, { units: 'meters' }) <= MAX_BRIDGE_LENGTH_M;
    return isBridge ? { ...street, properties: { ...properties, bridge: true } } : street;
  });
}
