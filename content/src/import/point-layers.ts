import { getInteriorPoint, listRingSegments, type Point } from '@travel-safety/domain/map/planar';
import { point } from '@turf/helpers';
import type { Position } from 'geojson';
import type { MapData } from '../map/map-data';
import type { Boundaries } from './boundaries';
import { mergeDuplicatePlaces } from './duplicate-places';
import { getRingAreaM2, toMetres, toRoundedPosition } from './geometry';
import { assemblePolygons, isClosedRing } from './polygons';
import { getName, getNames, getTagText } from './properties';
import type { Extract, OsmNode } from './read-extract';
import { getPlaceKind, getSettlementKind } from './tags';

const MIN_OUTLINE_AREA_M2 = 1;

function roundPosition(position: Position): Position {
  return toRoundedPosition(toMetres(position));
}

/** Returns a position inside a closed way, or the middle vertex of an open one. */
function getWayPosition(line: Position[]): Position {
  const middleVertex = line[Math.floor(line.length / 2)] as Position;
  if (!isClosedRing(line) || getRingAreaM2(line) < MIN_OUTLINE_AREA_M2) return middleVertex;
  // Relative to a vertex, because the centroid of a small ring far from the origin loses precision.
  const origin = toMetres(middleVertex);
  const ring = line.map(toMetres).map(({ x, y }): Point => ({ x: x - origin.x, y: y - origin.y }));
  const { x, y } = getInteriorPoint(listRingSegments(ring));
  return toRoundedPosition({ x: x + origin.x, y: y + origin.y });
}

/** Reduces every place to a node. Real nodes come first, so a merged place takes their more exact position. */
function listPlaceNodes(extract: Extract): OsmNode[] {
  const isPlace = ({ tags }: Pick<OsmNode, 'tags'>): boolean => getPlaceKind(tags) !== undefined;
  return [
    ...extract.nodes.filter(isPlace),
    ...extract.ways.filter(isPlace).map(({ tags, nodeIds }) => ({
      tags,
      position: getWayPosition(extract.nodeTable.listPositions(nodeIds)),
    })),
    ...extract.relations.filter(isPlace).flatMap((relation) => {
      const [largest] = assemblePolygons(relation, extract);
      return largest ? { tags: relation.tags, position: getWayPosition(largest.outer) } : [];
    }),
  ];
}

export function buildPlaces(extract: Extract, { isInGeorgia, isOccupied }: Boundaries): MapData['places'] {
  const places = listPlaceNodes(extract)
    .filter(({ position }) => isInGeorgia(position) && !isOccupied(position))
    .map(({ position, tags }) =>
      point(roundPosition(position), {
        kind: getPlaceKind(tags),
        ...getNames(tags),
        phone: getTagText(tags, 'phone', 'contact:phone', 'contact:mobile'),
        opening_hours: getTagText(tags, 'opening_hours'),
        as_of: extract.asOf,
      }),
    )
    .filter(({ properties }) => properties.kind !== 'landmark' || properties.name);
  return mergeDuplicatePlaces(places);
}

/** Accepts digits with optional thousands separators. */
function parsePopulation(text = ''): number | undefined {
  return /^\d+([ ,.]\d{3})*$/.test(text) ? Number(text.replace(/\D/g, '')) : undefined;
}

export function buildSettlements({ nodes }: Extract, { isInGeorgia }: Boundaries): MapData['settlements'] {
  return nodes
    .filter(({ position, tags }) => getSettlementKind(tags) && getName(tags) && isInGeorgia(position))
    .map(({ position, tags }) =>
      point(roundPosition(position), {
        kind: getSettlementKind(tags),
        ...getNames(tags),
        population: parsePopulation(getTagText(tags, 'population')),
      }),
    );
}
