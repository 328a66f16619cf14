import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { writePack } from '../compile/write-pack';
import { REPOSITORY_ROOT } from '../paths';
import type { MapContent, StageCache } from './compile-map-pack';
import type { ExcludedPlaces } from './excluded-places';
import { EMPTY_MAP_DATA, MapDataError, readMapData } from './map-data';

// The source files on which the output depends, relative to the repository root.
const COMPILER_PATHS = [
  'content/src/map',
  'content/src/compile/write-pack.ts',
  'content/src/wayfinding',
  'domain/src/map/pack',
  'domain/src/map/places.ts',
  'domain/src/wayfinding/pack',
  'domain/src/text/transliterate.ts',
];

const IMPORT_ADVICE = 'To get streets, run `npm run map:import`, or set MAP_DATA_DIR to an existing extract.';

interface BuildOptions {
  mapDataDirectory: string;
  outputDirectory: string;
  content: MapContent;
  excludedPlaces: ExcludedPlaces[];
  isMapDataRequired: boolean;
}

function listFiles(fileOrDirectory: string): string[] {
  if (!existsSync(fileOrDirectory)) return [];
  if (!statSync(fileOrDirectory).isDirectory()) return [fileOrDirectory];
  return readdirSync(fileOrDirectory)
    .filter((name) => !name.endsWith('.test.ts'))
    .sort()
    .map((name) => path.join(fileOrDirectory, name));
}

function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}

function hashSourceFiles(mapDataFiles: string[]): string {
  const compilerFiles = COMPILER_PATHS.flatMap((entry) => listFiles(path.join(REPOSITORY_ROOT, entry)));
  return hashValue([
    compilerFiles.map((file) => readFileSync(file, 'utf8')),
    mapDataFiles.map((file) => [file, statSync(file).size, statSync(file).mtimeMs]),
  ]);
}

function createStageCache(directory: string, sourceHash: string): StageCache {
  return (name, contentInput, compile) => {
    const cachePath = path.join(directory, `${name}.cache`);
    // The hash ends the file, so a truncated file is a cache miss.
    const inputHash = hashValue([sourceHash, contentInput]);
    const cachedText = existsSync(cachePath) ? readFileSync(cachePath, 'utf8') : '';
    if (cachedText.endsWith(inputHash)) return JSON.parse(cachedText.slice(0, -inputHash.length));
    const result = compile();
    mkdirSync(directory, { recursive: true });
    writeFileSync(cachePath, JSON.stringify(result) + inputHash);
    return result;
  };
}

/** Writes the map pack. It does nothing when no input changed, and reuses the stages that a change does not affect. */
export async function buildMapPack(options: BuildOptions): Promise<void> {
  const { mapDataDirectory, outputDirectory, content, excludedPlaces } = options;
  const mapDataFiles = listFiles(mapDataDirectory);
  if (mapDataFiles.length === 0) {
    const cause = `No map data in ${mapDataDirectory}`;
    if (options.isMapDataRequired)
      throw new MapDataError(`${cause}, and the store build needs it. ${IMPORT_ADVICE}`);
    console.error(`${cause}: the map will show only zones and pins. ${IMPORT_ADVICE}`);
  }

  const sourceHash = hashSourceFiles(mapDataFiles);
  const fingerprint = `${sourceHash} ${hashValue([content.zones, content.places, content.occupiedAreas, excludedPlaces])}`;
  const fingerprintPath = path.join(outputDirectory, 'fingerprint.txt');
  const previousFingerprint = existsSync(fingerprintPath) ? readFileSync(fingerprintPath, 'utf8') : '';
  if (fingerprint === previousFingerprint) return;

  // Imported late, because loading the geometry libraries takes longer than the rest of an up-to-date build.
  const { compileMapPack } = await import('./compile-map-pack');
  const data = mapDataFiles.length > 0 ? readMapData(mapDataDirectory) : EMPTY_MAP_DATA;
  const mapPack = compileMapPack(
    data,
    content,
    excludedPlaces,
    createStageCache(outputDirectory, sourceHash),
  );

  // The fingerprint is absent while the pack is incomplete, so an interrupted build starts again.
  rmSync(fingerprintPath, { force: true });
  writePack(outputDirectory, 'mapPack', mapPack);
  writeFileSync(fingerprintPath, fingerprint);
}
