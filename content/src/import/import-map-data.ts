import type { ContentPack } from '@travel-safety/domain/content/pack';
import { MapDataError, type MapData } from '../map/map-data';
import { buildParks, buildWater } from './area-layers';
import { buildBoundaries, isForeignExtract } from './boundaries';
import { buildRailways, buildRivers, buildRoads } from './line-layers';
import { checkOutputDirectory, writeMapData } from './output-directory';
import { buildPlaces, buildSettlements } from './point-layers';
import type { ImportContext } from './progress';
import { readExtract, type Extract } from './read-extract';
import { readSourceFile } from './source-file';
import { selectStreets } from './streets';
import { createRemotenessMeter } from './town-areas';

type Content = Pick<ContentPack, 'zones' | 'occupiedAreas'>;

interface ImportOptions extends ImportContext {
  /** A path relative to `workingDirectory`, or an HTTP(S) URL. */
  source: string;
  workingDirectory: string;
  outputDirectory: string;
  content: Content;
}

function buildMapData(extract: Extract, content: Content): { data: MapData; warnings: string[] } {
  const boundaries = buildBoundaries(extract, content.occupiedAreas);
  const settlements = buildSettlements(extract, boundaries);
  const streets = selectStreets(extract, boundaries, createRemotenessMeter(settlements, content.zones));
  const data: MapData = {
    manifest: {
      attribution: '© OpenStreetMap contributors (ODbL)',
      licenceUrls: ['https://www.openstreetmap.org/copyright'],
      asOf: extract.asOf,
    },
    places: buildPlaces(extract, boundaries),
    settlements,
    streets: [...streets.values()],
    roads: buildRoads(extract, boundaries, streets),
    railways: buildRailways(extract, boundaries),
    rivers: buildRivers(extract, boundaries),
    water: buildWater(extract, boundaries),
    parks: buildParks(extract, boundaries),
    land: boundaries.land,
    occupied: boundaries.occupied,
  };
  return { data, warnings: boundaries.warnings };
}

/** Replaces the map data in `outputDirectory`. When it throws, the directory is unchanged. */
export async function importMapData(options: ImportOptions): Promise<void> {
  const { source, outputDirectory, log } = options;
  checkOutputDirectory(outputDirectory);
  const extract = await readSourceFile(options, (filePath) => readExtract(filePath, options));

  log('Building layers');
  const { data, warnings } = buildMapData(extract, options.content);
  const { manifest, ...layers } = data;
  if (Object.values(layers).every((features) => features.length === 0)) {
    throw new MapDataError(`${source} has no map data in the country of Georgia`);
  }
  if (isForeignExtract(extract))
    throw new MapDataError(`${source} lies mostly outside the country of Georgia`);

  await writeMapData(outputDirectory, data, options.signal);
  for (const [name, features] of Object.entries(layers)) log(`  ${name}: ${features.length}`);
  for (const warning of warnings) log(`Warning: ${warning}`);
  log(`Wrote ${outputDirectory} (${extract.asOf}). The next \`npm run dev\` or \`npm run build\` uses it.`);
}
