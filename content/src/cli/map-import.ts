import { importMapData } from '../import/import-map-data';
import { MapDataError } from '../map/map-data';
import { MAP_DATA_DIRECTORY } from '../paths';
import { compileContentOrExit } from './compile-or-exit';

const USAGE = `Usage: npm run map:import -- <path or URL of an .osm.pbf extract>
Example: npm run map:import -- https://download.geofabrik.de/europe/georgia-latest.osm.pbf
Writes MAP_DATA_DIR (${MAP_DATA_DIRECTORY}). See docs/map-data.md.`;

const INTERRUPTED_EXIT_CODE = 130;

const [source, ...extraArguments] = process.argv.slice(2);
if (source === '--help') {
  console.log(USAGE);
  process.exit(0);
}
if (!source || extraArguments.length > 0) {
  console.error(USAGE);
  process.exit(2);
}

const interruption = new AbortController();
process.on('SIGINT', () => interruption.abort());
process.on('SIGTERM', () => interruption.abort());

try {
  await importMapData({
    source: source.trim(),
    // npm runs scripts in the repository root; INIT_CWD is where the command was typed.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    outputDirectory: MAP_DATA_DIRECTORY,
    content: compileContentOrExit().pack,
    signal: interruption.signal,
    log: console.error,
  });
} catch (error) {
  const isInterrupted = interruption.signal.aborted;
  if (!isInterrupted && !(error instanceof MapDataError)) throw error;
  const cause = isInterrupted ? 'Import interrupted' : (error as MapDataError).message;
  console.error(`${cause}. ${MAP_DATA_DIRECTORY} is unchanged.`);
  process.exitCode = isInterrupted ? INTERRUPTED_EXIT_CODE : 1;
}
