import type { Polygon } from '../../content/geography';
import type { PlaceCategory } from '../../content/place-category';
import type { LatLng } from '../../geo/coordinates';
import type { Lang, LocalizedText } from '../../language';
import type { WayfindingPack } from '../../wayfinding/pack/wayfinding-pack';
import type { EncodedPlaces } from './place-codec';
import type { TileSetName } from './tile-sets';
import type { TileTable } from './tile-table';

export interface MapManifest {
  attribution: string;
  licenceUrls: string[];
  asOf: string;
}

/**
 * The third-party map data as bundled. Each property is parsed on first access.
 * Read the names of a tile's shapes with `decodeName`.
 */
export interface MapPack
  extends WayfindingPack, Record<TileSetName, TileTable>, Record<`${Lang}Names`, string[]> {
  /** `null` when the pack was built without map data. All other parts are then empty. */
  manifest: MapManifest | null;
  places: EncodedPlaces;
  placeNames: LocalizedText[];
  /** Detailed outlines, by the id of the content's occupied area. */
  occupiedOutlines: Record<string, Polygon>;
}

/** Reviews are stored under this id, so it depends only on the category and the position, to about 10 m. */
export function getMapPlaceId(category: PlaceCategory, { lat, lng }: LatLng): string {
  return `osm-${category}-${Math.round(lat * 1e4)}-${Math.round(lng * 1e4)}`;
}
