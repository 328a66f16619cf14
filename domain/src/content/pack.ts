import type { GuidePack } from './guide-pack';
import type { OccupiedArea } from './occupied-area';
import type { Place } from './place';
import type { Source } from './source';
import type { Zone } from './zone';

/** The editor's content as bundled. Each property is parsed on first access. */
export interface ContentPack extends GuidePack {
  manifest: { dataVersion: number };
  sources: Source[];
  zones: Zone[];
  places: Place[];
  occupiedAreas: OccupiedArea[];
}
