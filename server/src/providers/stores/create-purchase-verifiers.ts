import type { Clock } from '@travel-safety/domain/time/clock';
import { type Environment, parseSettings } from '../../config';
import type { PurchaseVerifiers } from '../../purchase-verifier';
import { createAppStoreVerifier } from './app-store-verifier';
import { createPlayStoreVerifier } from './play-store-verifier';
import { appStoreSettingsSchema, playStoreSettingsSchema } from './store-settings';

/** A store without settings gets no verifier. A store with only some of its settings is a start-up error. */
export function createPurchaseVerifiers(environment: Environment, clock: Clock): PurchaseVerifiers {
  const hasSettings = (prefix: string): boolean =>
    Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);

  const verifiers: PurchaseVerifiers = {};
  if (hasSettings('APP_STORE_')) {
    verifiers['app-store'] = createAppStoreVerifier(parseSettings(appStoreSettingsSchema, environment));
  }
  if (hasSettings('PLAY_STORE_')) {
    verifiers['play-store'] = createPlayStoreVerifier(
      parseSettings(playStoreSettingsSchema, environment),
      clock,
    );
  }
  return verifiers;
}
