import type { Services } from '@travel-safety/app/src/ports';
import { recordEvent } from './simulated-device';
import { clock } from './stand-ins/clock';
import { location } from './stand-ins/location';
import { http, network } from './stand-ins/network';
import { secrets, storage } from './stand-ins/storage';
import { dialler, smsComposer, system } from './stand-ins/system';

export function createBrowserServices(): Services {
  return {
    clock,
    storage,
    secrets,
    http,
    network,
    location,
    dialler,
    smsComposer,
    system,
    haptics: { playImpact: () => recordEvent({ kind: 'haptics' }) },
    random: { createUuid: () => crypto.randomUUID() },
    deviceLanguageTags: navigator.languages,
  };
}
