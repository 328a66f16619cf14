import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const DATA_DIRECTORY = path.resolve(REPOSITORY_ROOT, process.env.CONTENT_DATA_DIR ?? 'content/data');
export const PACK_DIRECTORY = path.join(REPOSITORY_ROOT, 'content/pack');
export const MAP_DATA_DIRECTORY = path.resolve(
  REPOSITORY_ROOT,
  process.env.MAP_DATA_DIR || '../shared/map-data',
);
