import type { LineString } from 'geojson';
import { simplifyLine } from './geometry';
import { concatenateSorted, type NodeTable } from './node-table';
import type { OsmWay } from './read-extract';

type WaySimplifier = (way: OsmWay, toleranceM: number) => LineString;

/** Returns a function that simplifies one of `ways` and keeps every vertex that it shares with another. */
export function createWaySimplifier(ways: OsmWay[], nodeTable: NodeTable): WaySimplifier {
  const sortedIds = concatenateSorted(ways.map(({ nodeIds }) => nodeIds));
  const junctionIds = new Set(sortedIds.filter((id, index) => id === sortedIds[index + 1]));

  return ({ nodeIds }, toleranceM) => {
    const positions = nodeTable.listPositions(nodeIds);
    const coordinates: LineString['coordinates'] = [];
    let startIndex = 0;
    for (let index = 1; index < nodeIds.length; index++) {
      if (index < nodeIds.length - 1 && !junctionIds.has(nodeIds[index] as number)) continue;
      const section = simplifyLine(positions.slice(startIndex, index + 1), toleranceM);
      coordinates.push(...(startIndex === 0 ? section : section.slice(1)));
      startIndex = index;
    }
    return { type: 'LineString', coordinates };
  };
}
