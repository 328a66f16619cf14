import path from 'node:path';
import { writePack } from '../compile/write-pack';
import { buildMapPack } from '../map/build-map-pack';
import { MapDataError } from '../map/map-data';
import { MAP_DATA_DIRECTORY, PACK_DIRECTORY } from '../paths';
import { compileContentOrExit } from './compile-or-exit';

const { pack, excludedPlaces } = compileContentOrExit();
writePack(path.join(PACK_DIRECTORY, 'content'), 'pack', pack);

try {
  await buildMapPack({
    mapDataDirectory: MAP_DATA_DIRECTORY,
    outputDirectory: path.join(PACK_DIRECTORY, 'map'),
    content: pack,
    excludedPlaces,
    isMapDataRequired: process.env.EAS_BUILD_PROFILE === 'production',
  });
} catch (error) {
  if (!(error instanceof MapDataError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
