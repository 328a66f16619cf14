import type { ContentPack } from '@travel-safety/domain/content/pack';
import { applyDetailedOutlines } from '@travel-safety/domain/map/atlas';
import type { MapPack } from '@travel-safety/domain/map/pack/map-pack';
import { encodePlaces } from '@travel-safety/domain/map/pack/place-codec';
import { encodeRows } from '@travel-safety/domain/map/pack/row-codec';
import { listMapPlaces } from '@travel-safety/domain/map/places';
import { LOCATION_KINDS, type PackedSettlement } from '@travel-safety/domain/wayfinding/pack/wayfinding-pack';
import { compileNetwork } from '../wayfinding/compile-network';
import { compileSearchIndex } from '../wayfinding/compile-search-index';
import { compileBasemap } from './compile-basemap';
import type { ExcludedPlaces } from './excluded-places';
import type { MapData } from './map-data';
import { mergePlaces } from './merge-places';
import { matchOccupiedOutlines } from './occupied-outlines';

export type MapContent = Pick<ContentPack, 'zones' | 'places' | 'occupiedAreas'>;

/** May return an earlier result of `compile` for the same map data, `name` and `contentInput`. */
export type StageCache = <Result>(name: string, contentInput: unknown, compile: () => Result) => Result;

export function compileMapPack(
  data: MapData,
  content: MapContent,
  excludedPlaces: ExcludedPlaces[],
  runStage: StageCache = (_name, _contentInput, compile) => compile(),
): MapPack {
  const basemap = runStage('basemap', null, () => compileBasemap(data));
  const mergedPlaces = mergePlaces(data, content.places, excludedPlaces);
  const occupiedOutlines = matchOccupiedOutlines(content.occupiedAreas, data.occupied);
  const occupiedAreas = applyDetailedOutlines(content.occupiedAreas, { occupiedOutlines });

  const areas = {
    zones: content.zones.map(({ polygon, nightScore }) => ({ polygon, nightScore })),
    occupiedAreas,
  };
  const { streetGraph, roadGraph, settlements, streets } = runStage('network', areas, () =>
    compileNetwork(data, basemap, areas),
  );
  const places = listMapPlaces(content.places, mergedPlaces);
  return {
    ...basemap,
    places: encodePlaces(mergedPlaces.places),
    placeNames: mergedPlaces.placeNames,
    occupiedOutlines,
    streetGraph,
    roadGraph,
    settlements: encodeRows(
      settlements.map(({ x, y, kind, nameIndex }): PackedSettlement => [
        x,
        y,
        LOCATION_KINDS.indexOf(kind),
        nameIndex,
      ]),
    ),
    searchIndex: compileSearchIndex({
      zones: content.zones,
      occupiedAreas,
      places,
      settlements,
      streets,
      names: basemap,
    }),
  };
}
