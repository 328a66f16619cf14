import { pack } from '@travel-safety/content/pack';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { listMapPlaces } from '@travel-safety/domain/map/places';
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildMapPack } from '../../content/src/map/build-map-pack';
import { mergePlaces } from '../../content/src/map/merge-places';
import { createFeature, SAMPLE_MAP_DATA } from '../support/sample-map-data';

function setUpBuild({ hasMapData = true } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'map-pack-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const mapDataDirectory = path.join(directory, 'data');
  const outputDirectory = path.join(directory, 'pack');
  const indexPath = path.join(outputDirectory, 'index.cjs');
  const writeDataFile = (name: string, value: unknown) =>
    writeFileSync(path.join(mapDataDirectory, name), JSON.stringify(value));
  if (hasMapData) {
    mkdirSync(mapDataDirectory);
    const { manifest, ...layers } = SAMPLE_MAP_DATA;
    writeDataFile('manifest.json', manifest);
    for (const [name, features] of Object.entries(layers)) writeDataFile(`${name}.geojson`, { features });
  }
  const content = { zones: [], places: [], occupiedAreas: pack.occupiedAreas };
  return {
    writeDataFile,
    runBuild: (options = {}) =>
      buildMapPack({
        mapDataDirectory,
        outputDirectory,
        content,
        excludedPlaces: [],
        isMapDataRequired: false,
        ...options,
      }),
    loadPack: () => createRequire(import.meta.url)(indexPath).mapPack,
    getWriteTimeMs: () => statSync(indexPath).mtimeMs,
  };
}

describe('the build', () => {
  test('writes nothing when no input changed', async () => {
    const { runBuild, getWriteTimeMs } = setUpBuild();
    await runBuild();
    const firstWriteTimeMs = getWriteTimeMs();
    await runBuild();
    expect(getWriteTimeMs()).toBe(firstWriteTimeMs);
  });

  test('compiles again when a map data file changed', async () => {
    const { runBuild, writeDataFile, loadPack } = setUpBuild();
    await runBuild();
    writeDataFile('streets.geojson', { features: [] });
    await runBuild();
    expect(loadPack().streetTiles).toEqual({});
  });

  test('applies a new exclusion and keeps the streets', async () => {
    const { runBuild, loadPack } = setUpBuild();
    await runBuild();
    await runBuild({ excludedPlaces: [{ category: 'pharmacy', nameParts: ['ავერსი'] }] });
    expect(loadPack()).toMatchObject({ places: { rows: '' }, enNames: ['Beridze Street'] });
  });

  test('replaces a coarse occupied outline by the detailed one', async () => {
    const { runBuild, loadPack } = setUpBuild();
    await runBuild();
    const { readArea } = createAtlas(pack, loadPack());
    const warnings = [43.9999, 44.03].map((lng) => readArea({ lat: 42.35, lng }, 'day').occupied.kind);
    expect(warnings).toEqual(['inside', 'near']);
  });

  test('without map data, writes an empty pack and says how to get streets', async () => {
    const printError = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    onTestFinished(() => printError.mockRestore());
    const { runBuild, loadPack } = setUpBuild({ hasMapData: false });
    await runBuild();
    expect(loadPack().manifest).toBeNull();
    expect(printError).toHaveBeenCalledWith(expect.stringContaining('npm run map:import'));
  });

  test('for the store, refuses to go without map data', async () => {
    const { runBuild } = setUpBuild({ hasMapData: false });
    await expect(runBuild({ isMapDataRequired: true })).rejects.toThrow('the store build needs it');
  });

  test('names the file and the feature that is malformed', async () => {
    const { runBuild, writeDataFile } = setUpBuild();
    writeDataFile('parks.geojson', { features: [{ properties: {}, geometry: null }] });
    await expect(runBuild()).rejects.toThrow(/parks\.geojson: features\[0\]/);
  });
});

describe('merging places', () => {
  const editorPlaces = [
    { category: 'clinic24', lat: 41.7, lng: 44.8, name: { en: 'Clinic', ka: 'კლინიკა', ru: 'Клиника' } },
    {
      category: 'landmark',
      lat: 41.7,
      lng: 44.8,
      name: { en: 'Narikala Fortress', ka: 'ნარიყალას ციხე', ru: 'Крепость' },
    },
  ];

  test.each([
    ['an unnamed hospital 30 m from a clinic', 41.7003, { kind: 'hospital' }, 0],
    ['a sight of the same name 200 m away', 41.702, { kind: 'landmark', name: 'ნარიყალა' }, 0],
    ['a sight of another name 200 m away', 41.702, { kind: 'landmark', name: 'Clock Tower' }, 1],
    ['a pharmacy inside the clinic', 41.7, { kind: 'pharmacy' }, 1],
  ])('%s', (_, lat, properties, expectedCount) => {
    const data = { ...SAMPLE_MAP_DATA, places: [createFeature('Point', [44.8, lat], properties)] };
    expect(mergePlaces(data, editorPlaces, []).places).toHaveLength(expectedCount);
  });

  test('the buildings of one hospital become the named one', () => {
    const places = [
      createFeature('Point', [44.8, 41.7], { kind: 'hospital' }),
      createFeature('Point', [44.8, 41.701], { kind: 'hospital', name: 'Sea Hospital' }),
    ];
    const merged = listMapPlaces([], mergePlaces({ ...SAMPLE_MAP_DATA, places }, [], []));
    expect(merged.map(({ name }) => name.en)).toEqual(['Sea Hospital']);
  });

  test('an id depends only on the category and the position', () => {
    const [place] = listMapPlaces([], mergePlaces(SAMPLE_MAP_DATA, [], []));
    expect(place.id).toBe('osm-pharmacy-416990-448001');
  });
});
