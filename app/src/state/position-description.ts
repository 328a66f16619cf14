import type { Fix } from '@travel-safety/domain/geo/coordinates';
import type { LocalizedText } from '@travel-safety/domain/language';
import { describePosition } from '@travel-safety/domain/wayfinding/describe-position';
import { localizeDescription } from '@travel-safety/domain/wayfinding/description-text';
import type { Unsubscribe } from '../ports';
import type { AppContext } from './app-context';
import { createAtlasStore } from './atlas-store';
import { createLocationStore } from './location-store';

// By then the first screen is drawn, and an SOS that she opened the app for has been pressed.
const WARM_UP_DELAY_MS = 3000;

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

/** Loads the atlas and parses the street data, so that the first SOS message names the street at no cost. */
export function startDescriptionWarmUp(context: AppContext): Unsubscribe {
  const timer = setTimeout(async () => {
    await context.getStore(createAtlasStore).getState().loadAtlas();
    const { lastFix } = context.getStore(createLocationStore).getState();
    if (lastFix) describeFixIfLoaded(context, lastFix);
  }, WARM_UP_DELAY_MS);
  return () => clearTimeout(timer);
}
