import { REGION_NAMES } from '../../content/region';
import type { OccupiedArea } from '../../content/occupied-area';
import type { Zone } from '../../content/zone';
import type { LocalizedText } from '../../language';
import type { Atlas } from '../../map/atlas';
import type { MapPlace } from '../../map/places';
import type { NamedPosition } from '../landmarks';
import { getMapName } from '../map-name';
import { toLatLng } from '../pack/grid';
import { isInOccupiedArea } from '../pack/occupied-areas';
import type { PackedSearchEntry } from '../pack/search-entry-codec';
import type { LocationKind } from '../pack/wayfinding-pack';

interface SearchRecord {
  name: LocalizedText;
  /** The town or the region that it is in. For a village, the nearest town. */
  surroundings?: LocalizedText;
  zone?: Zone;
  place?: MapPlace;
}

export interface SearchResult extends SearchRecord, NamedPosition {
  entryIndex: number;
  kind: LocationKind;
  isOccupied: boolean;
}

function getRecord(atlas: Atlas, { kind, recordIndex }: PackedSearchEntry): SearchRecord {
  switch (kind) {
    case 'zone': {
      const zone = atlas.zoneOutlines[recordIndex]?.area as Zone;
      const surroundings = zone.town.en === zone.name.en ? REGION_NAMES[zone.region] : zone.town;
      return { name: zone.name, surroundings, zone };
    }
    case 'sight':
    case 'editorPlace':
    case 'mapPlace': {
      const place = atlas.places[recordIndex] as MapPlace;
      return { name: place.name, place };
    }
    case 'occupiedArea':
      return { name: (atlas.occupiedOutlines[recordIndex]?.area as OccupiedArea).name };
    default:
      return { name: getMapName(atlas.mapPack, recordIndex) };
  }
}

export function getSearchResult(atlas: Atlas, entryIndex: number): SearchResult {
  const entries = atlas.getSearchEntries();
  const entry = entries[entryIndex] as PackedSearchEntry;
  const { x, y, kind, townEntryIndex } = entry;
  const townEntry = entries[townEntryIndex];
  return {
    entryIndex,
    kind,
    isOccupied: isInOccupiedArea(atlas.occupiedOutlines, { x, y }),
    surroundings: townEntry && getRecord(atlas, townEntry).name,
    ...toLatLng({ x, y }),
    ...getRecord(atlas, entry),
  };
}
