import type { OccupiedArea } from '@travel-safety/domain/content/occupied-area';
import type { ContentPack } from '@travel-safety/domain/content/pack';
import type { Zone } from '@travel-safety/domain/content/zone';
import type { LocalizedText } from '@travel-safety/domain/language';
import { CATEGORY_NAMES, type MapPlace } from '@travel-safety/domain/map/places';
import { getPointDistance, type Point } from '@travel-safety/domain/map/planar';
import { projectOutline } from '@travel-safety/domain/map/scene/outline';
import { getMapName, type MapNames } from '@travel-safety/domain/wayfinding/map-name';
import { roundPoint, toGridPoint } from '@travel-safety/domain/wayfinding/pack/grid';
import type { LocationKind } from '@travel-safety/domain/wayfinding/pack/wayfinding-pack';
import type { Network } from './compile-network';
import type { NamedStreet } from './named-streets';
import { createTownFinder, type Settlement } from './towns';

// About 4 km, in grid units.
const MAX_DUPLICATE_DISTANCE = 4500;

// A search for one of these places must find the warning, and not a street that is named after it.
// prettier-ignore
const OCCUPIED_AREA_ALIASES: Record<string, string[]> = {
  abkhazia: [
    'Sukhumi', 'Sokhumi', 'Gagra', 'Гагры', 'Gali', 'Pitsunda', 'Bichvinta', 'Gudauta', 'Ochamchire',
    'Tkvarcheli', 'Gulripshi', 'Ritsa', 'Athos', 'Афон', 'ათონი',
  ],
  'south-ossetia': ['Akhalgori', 'Leningor', 'Java', 'Kvaisa', 'Znauri'],
};
// By Georgian name.
const CITY_ALIASES: Record<string, string[]> = { თბილისი: ['Tiflis'] };

export interface SearchEntry extends Point {
  kind: LocationKind;
  recordIndex: number;
  name: LocalizedText;
  /** Further text by which the entry is found. */
  aliases?: string[];
  town?: SearchEntry;
}

export interface SearchSources
  extends Pick<ContentPack, 'zones' | 'occupiedAreas'>, Pick<Network, 'settlements' | 'streets'> {
  /** In the order of the atlas. */
  places: MapPlace[];
  names: MapNames;
}

function createPlaceEntry(place: MapPlace, recordIndex: number): SearchEntry {
  const isLandmark = place.category === 'landmark';
  const editorKind = isLandmark ? 'sight' : 'editorPlace';
  return {
    ...toGridPoint(place),
    kind: place.mapDataAsOf === undefined ? editorKind : 'mapPlace',
    recordIndex,
    name: place.name,
    aliases: [...(place.aliases ?? []), ...(isLandmark ? [] : Object.values(CATEGORY_NAMES[place.category]))],
  };
}

function listAreaEntries({ zones, occupiedAreas }: SearchSources): SearchEntry[] {
  const locateArea = (area: OccupiedArea | Zone, recordIndex: number): Omit<SearchEntry, 'kind'> => ({
    ...roundPoint(projectOutline(area).anchor),
    recordIndex,
    name: area.name,
  });
  return [
    ...zones.map((zone, index): SearchEntry => ({
      ...locateArea(zone, index),
      kind: 'zone',
      aliases: Object.values(zone.town),
    })),
    ...occupiedAreas.map((area, index): SearchEntry => ({
      ...locateArea(area, index),
      kind: 'occupiedArea',
      aliases: OCCUPIED_AREA_ALIASES[area.id],
    })),
  ];
}

function isSameArea(zone: SearchEntry, settlement: SearchEntry): boolean {
  return (
    getPointDistance(zone, settlement) <= MAX_DUPLICATE_DISTANCE &&
    zone.name.ka.split(' (')[0] === settlement.name.ka
  );
}

export function listSearchEntries(sources: SearchSources): SearchEntry[] {
  const { settlements, streets, places, names } = sources;
  const createMapEntry = ({ x, y, kind, nameIndex }: Settlement | NamedStreet): SearchEntry => ({
    x,
    y,
    kind,
    recordIndex: nameIndex,
    name: getMapName(names, nameIndex),
  });

  const areaEntries = listAreaEntries(sources);
  // A settlement that is also a zone is listed once, as the zone.
  const entryBySettlement = new Map<Settlement | undefined, SearchEntry>(
    settlements.map((settlement) => {
      const entry = createMapEntry(settlement);
      if (entry.kind === 'city') entry.aliases = CITY_ALIASES[entry.name.ka];
      return [settlement, areaEntries.find((area) => isSameArea(area, entry)) ?? entry];
    }),
  );
  const otherEntries = [...places.map(createPlaceEntry), ...streets.map(createMapEntry)];
  const entries = [...new Set([...areaEntries, ...entryBySettlement.values(), ...otherEntries])];

  const findTown = createTownFinder(settlements);
  const towns = settlements.filter(({ kind }) => kind === 'city' || kind === 'town');
  const findNearestTown = (point: Point): Settlement | undefined =>
    towns.reduce(
      (nearest, town) =>
        nearest && getPointDistance(nearest, point) <= getPointDistance(town, point) ? nearest : town,
      towns[0],
    );
  for (const entry of entries.filter(({ kind }) => !['city', 'town', 'occupiedArea'].includes(kind))) {
    entry.town = entryBySettlement.get(entry.kind === 'village' ? findNearestTown(entry) : findTown(entry));
  }
  return entries;
}
