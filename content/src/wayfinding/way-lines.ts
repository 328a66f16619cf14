import { interpolatePoint, type Point } from '@travel-safety/domain/map/planar';
import { WAY_KINDS, type WayKind } from '@travel-safety/domain/wayfinding/pack/graph-codec';
import { toGridPoint } from '@travel-safety/domain/wayfinding/pack/grid';
import type { LineString, Position } from 'geojson';
import type { MapFeature } from '../map/map-data';
import { type Line, removeRepeatedPoints } from './split-at-junctions';

const PATH_TAGS = ['footway', 'cycleway', 'bridleway', 'track'];

export interface Way {
  kind: WayKind;
  nameIndex: number;
  isTunnel: boolean;
  isGradeSeparated: boolean;
}

export function isMainStreet({ kind }: Way): boolean {
  return ['trunk', 'primary', 'secondary', 'tertiary'].includes(kind);
}

export function projectPosition([lng, lat]: Position): Point {
  return toGridPoint({ lat: lat as number, lng: lng as number });
}

function getWayKind(highwayTag = ''): WayKind {
  if (PATH_TAGS.includes(highwayTag)) return 'path';
  return WAY_KINDS.find((kind) => kind === highwayTag.replace('_link', '')) ?? 'street';
}

export function listWayLines(
  features: MapFeature<LineString>[],
  getNameIndex: (feature: MapFeature) => number,
): Line<Way>[] {
  return features
    .map((feature) => {
      const { kind, bridge = false, tunnel = false } = feature.properties;
      return {
        way: {
          kind: getWayKind(kind),
          nameIndex: getNameIndex(feature),
          isTunnel: tunnel,
          isGradeSeparated: bridge || tunnel,
        },
        points: removeRepeatedPoints(feature.geometry.coordinates.map(projectPosition)),
      };
    })
    .filter(({ points }) => points.length > 1);
}

/** Returns the midpoint of the middle segment, which is on the line and away from its junctions. */
export function getMiddlePoint(points: Point[]): Point {
  const index = Math.floor(points.length / 2);
  return interpolatePoint(points[index - 1] as Point, points[index] as Point, 0.5);
}
