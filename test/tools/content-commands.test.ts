import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { decodePlaces } from '@travel-safety/domain/map/pack/place-codec';
import type { FeatureCollection } from 'geojson';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

function runScript(script: string, env = {}) {
  const options = { env: { ...process.env, ...env }, encoding: 'utf8', maxBuffer: Infinity } as const;
  return spawnSync('npm', ['run', '-s', script], options);
}

function checkEditedContent(file: string, editText: (text: string) => string) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'content-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  cpSync('content/data', dataDirectory, { recursive: true });
  const filePath = path.join(dataDirectory, file);
  writeFileSync(filePath, editText(readFileSync(filePath, 'utf8')));
  return runScript('content:check', { CONTENT_DATA_DIR: dataDirectory });
}

describe('content:check', () => {
  test('accepts a file saved with a byte order mark and CRLF line endings', () => {
    const result = checkEditedContent('zones/guria.json', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`);
    expect(result).toMatchObject({ status: 0, stderr: '' });
  });

  test('fails with the file, record and cause of an unknown source', () => {
    const result = checkEditedContent('zones/guria.json', (text) => text.replace('"osm21"', '"osm12"'));
    expect(result.status).toBe(1);
    expect(result.stderr).toContain(
      'zones/guria.json: record ozurgeti: source "osm12" is not in sources.json',
    );
  });
});

describe('content:export', () => {
  let collection: FeatureCollection;
  beforeAll(() => {
    collection = JSON.parse(runScript('content:export').stdout) as FeatureCollection;
  });

  test("prints every zone, the editor's places and the map data's places", () => {
    expect(collection.features).toHaveLength(
      pack.zones.length + pack.places.length + decodePlaces(mapPack.places).length,
    );
  });

  test('prints a zone as a closed [lng, lat] ring with its record as properties', () => {
    const zone = pack.zones.find(({ id }) => id === 'tbilisi-rustaveli');
    const ring = zone?.polygon.map(([lat, lng]) => [lng, lat]) ?? [];
    expect(collection.features.find(({ id }) => id === 'tbilisi-rustaveli')).toMatchObject({
      geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] },
      properties: zone,
    });
  });

  test('prints a place as a [lng, lat] point', () => {
    expect(collection.features.find(({ id }) => id === 'narikala-fortress')).toMatchObject({
      geometry: { type: 'Point', coordinates: [expect.closeTo(44.809), expect.closeTo(41.688)] },
      properties: { category: 'landmark', name: { en: 'Narikala Fortress' } },
    });
  });
});
