import { accessSync, constants, copyFileSync, existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { EMPTY_MAP_DATA, MapDataError, type MapData } from '../map/map-data';

const MANIFEST_FILE_NAME = 'manifest.json';

function serializeFiles({ manifest, ...layers }: MapData): Map<string, string> {
  const textByFileName = new Map<string, string>();
  for (const [name, features] of Object.entries(layers)) {
    textByFileName.set(`${name}.geojson`, JSON.stringify({ type: 'FeatureCollection', features }));
  }
  return textByFileName.set(MANIFEST_FILE_NAME, `${JSON.stringify(manifest, null, 2)}\n`);
}

function toWriteError(directory: string, error: unknown): MapDataError {
  return new MapDataError(`Cannot write to ${directory}: ${(error as Error).message}`);
}

/** Fails before any download if an existing `directory` is not writable or has another program's manifest. */
export function checkOutputDirectory(directory: string): void {
  if (!existsSync(directory)) return;
  try {
    accessSync(directory, constants.W_OK);
    const ownFiles = serializeFiles(EMPTY_MAP_DATA);
    const replacedNames = readdirSync(directory).filter((name) => ownFiles.has(name));
    if (replacedNames.length === 1 && replacedNames[0] === MANIFEST_FILE_NAME) {
      throw new Error(`it has a ${MANIFEST_FILE_NAME} but no map layers; check MAP_DATA_DIR`);
    }
  } catch (error) {
    throw toWriteError(directory, error);
  }
}

/** Synchronous, so that no signal handler runs between two renames. On an error it restores the old files. */
function replaceFiles(fileNames: string[], stagingDirectory: string, directory: string): void {
  const rollbackSteps: (() => void)[] = [];
  try {
    for (const name of fileNames) {
      const targetPath = path.join(directory, name);
      const backupPath = path.join(stagingDirectory, `${name}.old`);
      const hasOldFile = existsSync(targetPath);
      if (hasOldFile) copyFileSync(targetPath, backupPath);
      renameSync(path.join(stagingDirectory, name), targetPath);
      rollbackSteps.push(() => (hasOldFile ? renameSync(backupPath, targetPath) : rmSync(targetPath)));
    }
  } catch (error) {
    for (const rollBack of rollbackSteps) rollBack();
    throw error;
  }
}

/** Replaces the layers and the manifest, all or none. Other files in `directory` are not touched. */
export async function writeMapData(directory: string, data: MapData, signal: AbortSignal): Promise<void> {
  const textByFileName = serializeFiles(data);
  let stagingDirectory: string | undefined;
  try {
    await mkdir(directory, { recursive: true });
    // Inside `directory`, because a rename cannot cross file systems.
    stagingDirectory = await mkdtemp(path.join(directory, '.import-'));
    for (const [name, text] of textByFileName) await writeFile(path.join(stagingDirectory, name), text);
    signal.throwIfAborted();
    replaceFiles([...textByFileName.keys()], stagingDirectory, directory);
  } catch (error) {
    throw toWriteError(directory, error);
  } finally {
    if (stagingDirectory) await rm(stagingDirectory, { recursive: true });
  }
}
