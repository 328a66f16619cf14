import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MapDataError } from '../map/map-data';
import { createProgressLogger, type ImportContext } from './progress';

interface SourceOptions extends ImportContext {
  source: string;
  workingDirectory: string;
}

async function downloadFile(url: string, filePath: string, context: ImportContext): Promise<void> {
  const response = await fetch(url, { signal: context.signal });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`the server answered HTTP ${response.status}`);
  }
  const totalBytes = Number(response.headers.get('content-length') ?? Infinity);
  const logProgress = createProgressLogger('Downloading', context);
  async function* countBytes(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let receivedBytes = 0;
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      logProgress(receivedBytes / totalBytes);
      yield chunk;
    }
  }
  await pipeline(countBytes(response.body), createWriteStream(filePath));
}

function rethrowAs(summary: string): (error: Error) => never {
  return (error) => {
    // fetch reports only "fetch failed" or "terminated", and puts the reason in `cause`.
    const reason = (error.cause instanceof Error && error.cause.message) || error.message;
    throw new MapDataError(`${summary}: ${reason}`);
  };
}

/** Calls `readFile` with a local path of `source`. A download is deleted afterwards. */
export async function readSourceFile<Result>(
  options: SourceOptions,
  readFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const { source } = options;
  if (!/^https?:\/\//i.test(source)) {
    return readFile(path.resolve(options.workingDirectory, source)).catch(rethrowAs(`Cannot read ${source}`));
  }
  const downloadDirectory = await mkdtemp(path.join(tmpdir(), 'map-import-'));
  try {
    const filePath = path.join(downloadDirectory, 'extract.osm.pbf');
    options.log(`Downloading ${source}`);
    await downloadFile(source, filePath, options).catch(rethrowAs(`Cannot download ${source}`));
    return await readFile(filePath).catch(rethrowAs(`Cannot read ${source}`));
  } finally {
    await rm(downloadDirectory, { recursive: true });
  }
}
