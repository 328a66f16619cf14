import type { OccupiedArea } from '@travel-safety/domain/content/occupied-area';
import { decodeName } from '@travel-safety/domain/map/pack/name-codec';
import { NO_NAME } from '@travel-safety/domain/map/pack/tile-codec';
import { projectOutline } from '@travel-safety/domain/map/scene/outline';
import type { MapNames } from '@travel-safety/domain/wayfinding/map-name';
import type { PackedGraph } from '@travel-safety/domain/wayfinding/pack/graph-codec';
import { createNameTable } from '../map/compile-basemap';
import type { MapData, MapFeature } from '../map/map-data';
import { compileGraph, type GraphResolution } from './compile-graph';
import { inferBridges } from './infer-bridges';
import { listNamedStreets, type NamedStreet } from './named-streets';
import { listGapLines } from './road-gaps';
import { createSurroundingsReader, type ScoredOutline } from './surroundings';
import { listSettlements, type Settlement } from './towns';
import { listWayLines } from './way-lines';

const STREET_RESOLUTION: GraphResolution = { tileSize: 768, snapDistance: 3.4, simplificationTolerance: 3 };
// The national roads arrive more coarsely simplified, so their ends miss each other by more.
const ROAD_RESOLUTION: GraphResolution = { tileSize: 16_384, snapDistance: 25, simplificationTolerance: 120 };

/** The part of the editor's content on which the graphs depend. */
interface NetworkAreas {
  zones: ScoredOutline[];
  occupiedAreas: OccupiedArea[];
}

export interface Network {
  streetGraph: PackedGraph;
  roadGraph: PackedGraph;
  settlements: Settlement[];
  streets: NamedStreet[];
}

/** Returns a function that gives a feature's index in the basemap's `names`, so no name is bundled twice. */
function createNameLookup(data: MapData, { kaNames }: MapNames): (feature: MapFeature) => number {
  const nameTable = createNameTable(data);
  const indexByName = new Map<string | undefined, number>(
    kaNames.map((name, index) => [decodeName(name, 'ka'), index]),
  );
  return (feature) => indexByName.get(nameTable.names[nameTable.getNameIndex(feature)]?.ka) ?? NO_NAME;
}

export function compileNetwork(
  data: MapData,
  names: MapNames,
  { zones, occupiedAreas }: NetworkAreas,
): Network {
  const getNameIndex = createNameLookup(data, names);
  const options = {
    occupiedOutlines: occupiedAreas.map(projectOutline),
    readSurroundings: createSurroundingsReader(zones, data.parks),
  };
  const streetLines = listWayLines(inferBridges(data), getNameIndex).filter(
    ({ way }) => way.kind !== 'motorway',
  );
  const roadLines = listWayLines(data.roads, () => NO_NAME);
  const gapLines = listGapLines(roadLines, ROAD_RESOLUTION.snapDistance);
  const settlements = listSettlements(data.settlements, getNameIndex);
  return {
    streetGraph: compileGraph(streetLines, { ...options, ...STREET_RESOLUTION }),
    roadGraph: compileGraph([...roadLines, ...gapLines], { ...options, ...ROAD_RESOLUTION }),
    settlements,
    streets: listNamedStreets(streetLines, settlements),
  };
}
