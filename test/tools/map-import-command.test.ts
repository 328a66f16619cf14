import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pack } from '@travel-safety/content/pack';
import { describe, expect, onTestFinished, test } from 'vitest';
import { importMapData } from '../../content/src/import/import-map-data';
import { readMapData } from '../../content/src/map/map-data';
import { createScratchDirectory, getTbilisiPosition } from '../support/map-import';
import { ExtractBuilder } from '../support/osm-extract';

const OLD_FILES = {
  'manifest.json': 'old manifest',
  'places.geojson': 'old places',
  'notes.txt': 'my notes',
};
const ATLANTA = [-84.39, 33.75];

function encodeExtract(position = getTbilisiPosition(), requiredFeatures: string[] = []) {
  const extract = new ExtractBuilder();
  extract.requiredFeatures.push(...requiredFeatures);
  extract.addNode(position, { amenity: 'police' });
  return extract.encodePbf();
}

function createDirectoryWith(files: Record<string, string | Buffer>) {
  const directory = createScratchDirectory();
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(directory, name), content);
  return directory;
}

function readEntries(directory: string) {
  return Object.fromEntries(
    readdirSync(directory, { withFileTypes: true }).map((entry) => [
      entry.name,
      entry.isFile() ? readFileSync(path.join(directory, entry.name), 'utf8') : 'directory',
    ]),
  );
}

async function startFileServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/latest.osm.pbf` };
}

function startCommand(commandArguments: string[], env = {}) {
  const outputDirectory = createDirectoryWith(OLD_FILES);
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'content/src/cli/map-import.ts', ...commandArguments],
    {
      env: { ...process.env, ...env, MAP_DATA_DIR: outputDirectory },
    },
  );
  const result = Promise.all([text(child.stderr), once(child, 'exit')]).then(([stderr, [exitCode]]) => ({
    stderrLines: stderr.trim().split('\n'),
    exitCode,
  }));
  return { child, outputDirectory, result };
}

function runImport(source: string, outputDirectory: string) {
  const { signal } = new AbortController();
  return importMapData({
    source,
    workingDirectory: outputDirectory,
    outputDirectory,
    content: pack,
    signal,
    log: () => {},
  });
}

function writeSource(content: string | Buffer) {
  return path.join(createDirectoryWith({ 'test.osm.pbf': content }), 'test.osm.pbf');
}

describe('map:import', () => {
  test('imports a path relative to where it was typed, with progress on stderr', async () => {
    const { outputDirectory, result } = startCommand(['test.osm.pbf'], {
      INIT_CWD: path.dirname(writeSource(encodeExtract())),
    });
    expect(await result).toEqual({
      exitCode: 0,
      stderrLines: expect.arrayContaining(['Reading nodes: 100%']),
    });
    expect(readMapData(outputDirectory).places).toHaveLength(1);
  });

  test('reports an HTTP error in one line', async () => {
    const { url } = await startFileServer((_, response) => response.writeHead(404).end());
    const { outputDirectory, result } = startCommand([url]);
    expect(await result).toEqual({
      exitCode: 1,
      stderrLines: [
        `Downloading ${url}`,
        `Cannot download ${url}: the server answered HTTP 404. ${outputDirectory} is unchanged.`,
      ],
    });
  });

  test('leaves the old files when it is interrupted', async () => {
    const { server, url } = await startFileServer((_, response) => response.write(encodeExtract()));
    const { child, outputDirectory, result } = startCommand([url]);
    await once(server, 'request');
    child.kill('SIGINT');
    expect(await result).toEqual({
      exitCode: 130,
      stderrLines: [`Downloading ${url}`, `Import interrupted. ${outputDirectory} is unchanged.`],
    });
    expect(readEntries(outputDirectory)).toEqual(OLD_FILES);
  });

  test('prints its usage when the source is missing', async () => {
    const { exitCode, stderrLines } = await startCommand([]).result;
    expect([exitCode, stderrLines[0]]).toEqual([2, expect.stringContaining('Usage: npm run map:import')]);
  });
});

describe('an import', () => {
  test('follows a redirect to the extract', async () => {
    const { url } = await startFileServer((request, response) =>
      request.url === '/dated.osm.pbf'
        ? response.end(encodeExtract())
        : response.writeHead(302, { location: '/dated.osm.pbf' }).end(),
    );
    const outputDirectory = createScratchDirectory();
    await runImport(url, outputDirectory);
    expect(readMapData(outputDirectory).places).toHaveLength(1);
  });

  test('keeps files that are not its own', async () => {
    const outputDirectory = createDirectoryWith(OLD_FILES);
    await runImport(writeSource(encodeExtract()), outputDirectory);
    expect(readEntries(outputDirectory)['notes.txt']).toBe('my notes');
  });
});

describe('a failed import names the cause and leaves the old files', () => {
  async function expectFailure(
    source: string,
    cause: string,
    outputDirectory = createDirectoryWith(OLD_FILES),
  ) {
    const oldEntries = readEntries(outputDirectory);
    await expect(runImport(source, outputDirectory)).rejects.toThrow(cause);
    expect(readEntries(outputDirectory)).toEqual(oldEntries);
  }

  test.each([
    ['the file is empty', ''],
    ['the file is truncated', encodeExtract().subarray(0, -10)],
    ['the file is corrupt', Buffer.concat([encodeExtract().subarray(0, -10), Buffer.alloc(10)])],
    ['it is an HTML or XML page', '\n<!doctype html><title>Sign in</title>'],
    ['it is not an .osm.pbf file', '{"type":"FeatureCollection"}'],
    ['unsupported feature "HistoricalInformation"', encodeExtract(undefined, ['HistoricalInformation'])],
    ['no map data in the country of Georgia', encodeExtract(ATLANTA)],
  ])('%s', (cause, content) => expectFailure(writeSource(content), cause));

  test('the file does not exist', () => expectFailure('missing.osm.pbf', 'no such file'));

  test("the extract is a neighbouring country's", async () => {
    const extract = new ExtractBuilder();
    for (const lat of [40.2, 40.4, 40.6, 40.8, 41, 41.12])
      extract.addNode([44.3, lat], { amenity: 'police' });
    await expectFailure(writeSource(extract.encodePbf()), 'lies mostly outside the country of Georgia');
  });

  test('the download ends early', async () => {
    const { url } = await startFileServer((_, response) => {
      response.writeHead(200, { 'content-length': 100_000 }).write(encodeExtract(), () => response.destroy());
    });
    await expectFailure(url, `Cannot download ${url}`);
  });

  test('a later file cannot be replaced', async () => {
    const outputDirectory = createDirectoryWith(OLD_FILES);
    mkdirSync(path.join(outputDirectory, 'water.geojson'));
    await expectFailure(writeSource(encodeExtract()), 'Cannot write to', outputDirectory);
  });

  test("the directory has another program's manifest", async () => {
    const outputDirectory = createDirectoryWith({ 'manifest.json': '{"dataVersion":1}' });
    await expectFailure(writeSource(encodeExtract()), 'check MAP_DATA_DIR', outputDirectory);
  });
});
