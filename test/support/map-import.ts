import { pack } from '@travel-safety/content/pack';
import type { Position } from 'geojson';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { importMapData } from '../../content/src/import/import-map-data';
import { readMapData } from '../../content/src/map/map-data';
import { ExtractBuilder } from './osm-extract';

/** Returns a position in central Tbilisi. One unit is 0.0001°, about 10 m. */
export function getTbilisiPosition(eastUnits = 0, northUnits = 0): Position {
  return [(448_000 + eastUnits) / 1e4, (416_950 + northUnits) / 1e4];
}

export function getTbilisiSquare(startUnits: number, endUnits: number) {
  return [
    getTbilisiPosition(startUnits, startUnits),
    getTbilisiPosition(endUnits, startUnits),
    getTbilisiPosition(endUnits, endUnits),
    getTbilisiPosition(startUnits, endUnits),
  ];
}

export function createScratchDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'map-import-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Imports the extract that `fillExtract` describes, and reads the result as the content build does. */
export async function importExtract(fillExtract: (extract: ExtractBuilder) => unknown) {
  const extract = new ExtractBuilder();
  extract.addNode([44.8015, 41.6934], { place: 'city', name: 'თბილისი', population: '1 118 035' });
  fillExtract(extract);
  const workingDirectory = createScratchDirectory();
  const outputDirectory = path.join(workingDirectory, 'map-data');
  writeFileSync(path.join(workingDirectory, 'test.osm.pbf'), extract.encodePbf());
  const logLines: string[] = [];
  await importMapData({
    source: 'test.osm.pbf',
    workingDirectory,
    outputDirectory,
    content: pack,
    signal: new AbortController().signal,
    log: (line) => logLines.push(line),
  });
  return { ...readMapData(outputDirectory), outputDirectory, log: logLines.join('\n') };
}
