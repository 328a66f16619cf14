import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';
import { joinLines } from '../map/join-lines';
import { isSamePosition, MIN_RING_LENGTH, sortLargestFirst } from './geometry';
import type { Tags, WayMember } from './pbf-block';
import type { Extract, OsmRelation } from './read-extract';

interface RingSet {
  outer: Position[];
  holes: Position[][];
}

interface Area {
  tags: Tags;
  /** Largest first. */
  polygons: RingSet[];
}

export function isClosedRing(line: Position[]): boolean {
  return line.length >= MIN_RING_LENGTH && isSamePosition(line[0], line.at(-1));
}

/** Joins `members` in any order and direction. A ring that lacks a way or a node is left out. */
function assembleRings(members: WayMember[], { nodeIdsByMemberId, nodeTable }: Extract): Position[][] {
  const lines = [...new Set(members.map(({ id }) => id))].flatMap((id) => {
    const nodeIds = nodeIdsByMemberId.get(id);
    if (!nodeIds) return [];
    const line = nodeTable.listPositions(nodeIds);
    return line.length === nodeIds.length ? [line] : [];
  });
  const joinedLines = joinLines(lines.filter((line) => !isClosedRing(line)));
  return [...lines, ...joinedLines].filter(isClosedRing);
}

function containsHole(outer: Position[], hole: Position[]): boolean {
  // Rings of a valid multipolygon share at most single points, so two vertices decide.
  return hole
    .slice(0, 2)
    .every((vertex) => booleanPointInPolygon(vertex, { type: 'Polygon', coordinates: [outer] }));
}

/** Returns the complete polygons of a multipolygon or boundary relation, largest first. */
export function assemblePolygons({ members }: OsmRelation, extract: Extract): RingSet[] {
  const outerMembers = members.filter(({ role }) => role === 'outer' || role === '');
  const innerMembers = members.filter(({ role }) => role === 'inner');
  const polygons = sortLargestFirst(assembleRings(outerMembers, extract)).map((outer): RingSet => ({
    outer,
    holes: [],
  }));
  for (const hole of assembleRings(innerMembers, extract)) {
    polygons.findLast(({ outer }) => containsHole(outer, hole))?.holes.push(hole);
  }
  return polygons;
}

/** Lists the closed ways and the relations whose tags match. */
export function listAreas(extract: Extract, matchesTags: (tags: Tags) => unknown): Area[] {
  const wayAreas = extract.ways
    .filter(({ tags }) => matchesTags(tags))
    .flatMap(({ tags, nodeIds }) => {
      const outer = extract.nodeTable.listPositions(nodeIds);
      return isClosedRing(outer) ? { tags, polygons: [{ outer, holes: [] }] } : [];
    });
  const relationAreas = extract.relations
    .filter(({ tags }) => matchesTags(tags))
    .map((relation) => ({ tags: relation.tags, polygons: assemblePolygons(relation, extract) }));
  return [...wayAreas, ...relationAreas];
}
