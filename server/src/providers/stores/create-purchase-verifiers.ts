import type { Clock } from '@travel-safety/domain/time/clock';
import { type Environment, hasSettingsWithPrefix, parseSettings } from '../../config';
import type { PurchaseVerifiers } from '../../purchase-verifier';
import { createAppStoreVerifier } from './app-store-verifier';
import { createPlayStoreVerifier } from './play-store-verifier';
import { appStoreSettingsSchema, playStoreSettingsSchema } from './store-settings';

/** A store without settings gets no verifier. A store with only some of its settings is a start-up error. */
export function createPurchaseVerifiers(environment: Environment, clock: Clock): PurchaseVerifiers {
  const verifiers: PurchaseVerifiers = {};
  if (hasSettingsWithPrefix(environment, 'APP_STORE_')) {
    verifiers['app-store'] = createAppStoreVerifier(parseSettings(appStoreSettingsSchema, environment));
  }
  if (hasSettingsWithPrefix(environment, 'PLAY_STORE_')) {
    verifiers['play-store'] = createPlayStoreVerifier(
      parseSettings(playStoreSettingsSchema, environment),
      clock,
    );
  }
  return verifiers;
}
