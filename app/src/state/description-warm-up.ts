import type { Unsubscribe } from '../ports';
import type { AppContext } from './app-context';
import { loadAtlas } from './atlas-loader';
import { createLocationStore } from './location-store';
import { describeFixIfLoaded } from './position-description';

// By then the first screen is drawn, and an SOS that she opened the app for has been pressed.
const WARM_UP_DELAY_MS = 3000;

/** Loads the atlas and parses the street data, so that the first SOS message names the street at no cost. */
export function startDescriptionWarmUp(context: AppContext): Unsubscribe {
  const timer = setTimeout(async () => {
    await loadAtlas(context);
    const { lastFix } = context.getStore(createLocationStore).getState();
    if (lastFix) describeFixIfLoaded(context, lastFix);
  }, WARM_UP_DELAY_MS);
  return () => clearTimeout(timer);
}
