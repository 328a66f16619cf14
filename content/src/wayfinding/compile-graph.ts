import type { OccupiedArea } from '@travel-safety/domain/content/occupied-area';
import { NO_NAME } from '@travel-safety/domain/map/pack/tile-codec';
import { getTileKey } from '@travel-safety/domain/map/pack/tile-sets';
import { createTileTable } from '@travel-safety/domain/map/pack/tile-table';
import { getPointDistance, type Point } from '@travel-safety/domain/map/planar';
import type { Outline } from '@travel-safety/domain/map/scene/outline';
import {
  encodeGraphTile,
  NO_COMPONENT,
  type PackedEdge,
  type PackedGraph,
} from '@travel-safety/domain/wayfinding/pack/graph-codec';
import { getLineLength, getMetresPerUnit } from '@travel-safety/domain/wayfinding/pack/grid';
import { entersOccupiedArea } from '@travel-safety/domain/wayfinding/pack/occupied-areas';
import { ramerDouglasPeuckerD } from 'clipper2-ts';
import { labelComponents } from './label-components';
import { markPavements } from './mark-pavements';
import { type Line, splitAtJunctions } from './split-at-junctions';
import { splitAtTileBorders } from './split-at-tile-borders';
import type { SurroundingsReader } from './surroundings';
import { getMiddlePoint, isMainStreet, type Way } from './way-lines';

/** In grid units, of about 0.9 m. */
export interface GraphResolution {
  tileSize: number;
  snapDistance: number;
  /** Lengths are measured before simplifying. */
  simplificationTolerance: number;
}

interface GraphOptions extends GraphResolution {
  occupiedOutlines: Outline<OccupiedArea>[];
  readSurroundings: SurroundingsReader;
}

function toCoordinates(points: Point[], tolerance: number): number[] {
  // Simplifying would drop the closing point of a loop.
  const isLoop = getPointDistance(points[0] as Point, points.at(-1) as Point) === 0;
  return (isLoop ? points : ramerDouglasPeuckerD(points, tolerance)).flatMap(({ x, y }) => [x, y]);
}

function packEdge(way: Way, points: Point[], componentId: number, options: GraphOptions): PackedEdge {
  const middlePoint = getMiddlePoint(points);
  const { nightScore, isInPark } = options.readSurroundings(middlePoint);
  return {
    kind: way.kind,
    isSecluded: way.isTunnel || (isInPark && !isMainStreet(way)),
    nightScore,
    nameIndex: way.nameIndex,
    componentId,
    lengthM: Math.round(getLineLength(points) * getMetresPerUnit(middlePoint)),
    coordinates: toCoordinates(points, options.simplificationTolerance),
  };
}

/** Joins `lines` into a graph. An edge that enters an occupied area is dropped back to its last junction. */
export function compileGraph(lines: Line<Way>[], options: GraphOptions): PackedGraph {
  const { tileSize, snapDistance, occupiedOutlines, readSurroundings } = options;
  const edges = markPavements(splitAtJunctions(lines, snapDistance), readSurroundings).filter(
    ({ points }) => !entersOccupiedArea(occupiedOutlines, points),
  );
  const componentIds = labelComponents(edges);

  const tileByKey = new Map<string, { column: number; row: number; edges: PackedEdge[] }>();
  edges.forEach(({ way, points }, edgeIndex) => {
    const componentId = componentIds[edgeIndex] as number;
    if (componentId === NO_COMPONENT && way.nameIndex === NO_NAME) return;
    for (const piece of splitAtTileBorders(points, tileSize, way.isGradeSeparated)) {
      const key = getTileKey(piece.column, piece.row);
      const tile = tileByKey.get(key) ?? { column: piece.column, row: piece.row, edges: [] };
      tile.edges.push(packEdge(way, piece.points, componentId, options));
      tileByKey.set(key, tile);
    }
  });
  const tiles = [...tileByKey.values()].map(({ column, row, edges: tileEdges }) => ({
    column,
    row,
    text: encodeGraphTile(tileEdges, { x: column * tileSize, y: row * tileSize }),
  }));
  return { tileSize, tiles: createTileTable(tiles) };
}
