import type { Fix } from '@travel-safety/domain/geo/coordinates';
import type { LocalizedText } from '@travel-safety/domain/language';
import { describePosition } from '@travel-safety/domain/wayfinding/describe-position';
import { localizeDescription } from '@travel-safety/domain/wayfinding/description-text';
import type { AppContext } from './app-context';
import { createAtlasStore } from './atlas-store';

/** Returns `undefined` until the atlas has loaded. It never starts or awaits that load, and never throws. */
export function describeFixIfLoaded({ getStore }: AppContext, fix: Fix): LocalizedText | undefined {
  const { atlas } = getStore(createAtlasStore).getState();
  if (!atlas) return undefined;
  try {
    return localizeDescription(describePosition(atlas, fix));
  } catch {
    // An SOS message must go out with its coordinates even if the map pack is damaged.
    return undefined;
  }
}
