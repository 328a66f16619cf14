import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import type { MapPlace } from '@travel-safety/domain/map/places';
import type { ExtraPin } from '@travel-safety/domain/map/scene/pins';
import type { ReactNode } from 'react';

/** What other features add to the Map. The route passes them in. */
export interface MapSlots {
  /** Fills the top row, to the left of the day and night toggle. */
  searchEntry?: ReactNode;
  /** A row above the reading for where she stands. */
  quickActions?: ReactNode;
  /** Keep its identity stable: a new array rebuilds the scene. */
  extraPins?: readonly ExtraPin[];
  onExtraPinPress?(pin: ExtraPin): void;
  onLongPress?(position: LatLng): void;
  /** Shown in a place's sheet, below the free facts. */
  renderPlaceDetails?(place: MapPlace): ReactNode;
  /** Shown in the footer of a place's sheet, beside the SOS button. */
  renderPlaceActions?(place: MapPlace): ReactNode;
}
