import type { MapManifest } from '@travel-safety/domain/map/pack/map-pack';
import type { Feature, Geometry, LineString, MultiPolygon, Point, Polygon } from 'geojson';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export interface MapProperties {
  kind?: string;
  name?: string;
  name_en?: string;
  name_ru?: string;
  phone?: string;
  opening_hours?: string;
  as_of?: string;
  population?: number;
  bridge?: boolean;
  tunnel?: boolean;
}

export type MapFeature<Shape extends Geometry = Geometry> = Feature<Shape, MapProperties>;

/** The files of MAP_DATA_DIR; see docs/map-data.md. */
export interface MapData {
  manifest: MapManifest | null;
  places: MapFeature<Point>[];
  settlements: MapFeature<Point>[];
  streets: MapFeature<LineString>[];
  roads: MapFeature<LineString>[];
  railways: MapFeature<LineString>[];
  rivers: MapFeature<LineString>[];
  water: MapFeature<Polygon>[];
  parks: MapFeature<Polygon>[];
  land: MapFeature<Polygon | MultiPolygon>[];
  occupied: MapFeature<Polygon | MultiPolygon>[];
}

export const EMPTY_MAP_DATA: MapData = {
  manifest: null,
  places: [],
  settlements: [],
  streets: [],
  roads: [],
  railways: [],
  rivers: [],
  water: [],
  parks: [],
  land: [],
  occupied: [],
};

/** A problem with the map data that the person running the build can fix. */
export class MapDataError extends Error {}

const manifestSchema = z.object({ attribution: z.string(), licenceUrls: z.array(z.url()), asOf: z.string() });

// Checks only the outline of a feature: parsing every coordinate would double the time of the build.
function isFeature(value: unknown): boolean {
  const feature = value as Partial<Feature<Point>> | null;
  return Boolean(feature?.properties) && Array.isArray(feature?.geometry?.coordinates);
}

const layerSchema = z.object({
  features: z.array(z.custom<MapFeature>(isFeature, 'must have properties and geometry.coordinates')),
});

function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const cause = issue ? `${z.core.toDotPath(issue.path)}: ${issue.message}` : (error as Error).message;
    throw new MapDataError(`Cannot read map data file ${filePath}: ${cause}`);
  }
}

export function readMapData(directory: string): MapData {
  const readLayer = <Shape extends Geometry>(name: string): MapFeature<Shape>[] =>
    readJsonFile(path.join(directory, `${name}.geojson`), layerSchema).features as MapFeature<Shape>[];
  return {
    manifest: readJsonFile(path.join(directory, 'manifest.json'), manifestSchema),
    places: readLayer('places'),
    settlements: readLayer('settlements'),
    streets: readLayer('streets'),
    roads: readLayer('roads'),
    railways: readLayer('railways'),
    rivers: readLayer('rivers'),
    water: readLayer('water'),
    parks: readLayer('parks'),
    land: readLayer('land'),
    occupied: readLayer('occupied'),
  };
}
