import { selectLanguage } from '@travel-safety/domain/language';
import { getLocales } from 'expo-localization';
import type { Services } from '../ports';
import { battery } from './battery';
import { dialler } from './dialler';
import { haptics } from './haptics';
import { createHttpTransport } from './http';
import { createKeepAwake } from './keep-awake';
import { createLocationProvider } from './location';
import { createMapViews } from './map-views';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications';
import { photoLibrary } from './photo-library';
import { purchases } from './purchases';
import { random } from './random';
import { ringer } from './ringer';
import { secrets } from './secrets';
import { smsComposer } from './sms-composer';
import { createStorage } from './storage';
import { system } from './system';

export function createDeviceServices(apiUrl: string | undefined): Services {
  const deviceLanguageTags = getLocales().map((locale) => locale.languageTag);
  return {
    clock: { now: () => new Date() },
    monotonicClock: { getElapsedMs: () => performance.now() },
    storage: createStorage(),
    secrets,
    http: createHttpTransport(apiUrl),
    network: createNetworkMonitor(),
    location: createLocationProvider(),
    dialler,
    smsComposer,
    system,
    haptics,
    random,
    notifications: createNotifications(selectLanguage(deviceLanguageTags)),
    battery,
    keepAwake: createKeepAwake(),
    mapViews: createMapViews(),
    ringer,
    purchases,
    photoLibrary,
    deviceLanguageTags,
  };
}
