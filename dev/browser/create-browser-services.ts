import type { Services } from '@travel-safety/app/src/ports';
import { lazy } from 'react';
import { createSandboxPurchaseService } from '@travel-safety/dev-sandbox-store/purchase-service';
import { recordEvent, simulatedDevice } from './simulated-device';
import { clock } from './stand-ins/clock';
import { battery, keepAwake, ringer } from './stand-ins/hardware';
import { location } from './stand-ins/location';
import { http, network } from './stand-ins/network';
import { notifications } from './stand-ins/notifications';
import { photoLibrary } from './stand-ins/photo-library';
import { random } from './stand-ins/random';
import { secrets, storage } from './stand-ins/storage';
import { dialler, smsComposer, system } from './stand-ins/system';

export function createBrowserServices(): Services {
  return {
    clock,
    monotonicClock: { getElapsedMs: () => performance.now() },
    storage,
    secrets,
    http,
    network,
    location,
    dialler,
    smsComposer,
    system,
    haptics: { playImpact: () => recordEvent({ kind: 'haptics' }) },
    random,
    notifications,
    battery,
    keepAwake,
    ringer,
    photoLibrary,
    purchases: createSandboxPurchaseService({ http, system }, simulatedDevice.getState),
    mapViews: { drawn: lazy(() => import('./wheel-zoom-map-view')) },
    deviceLanguageTags: navigator.languages,
  };
}
