import type { Battery, KeepAwake, Ringer } from '@travel-safety/app/src/ports';
import { recordEvent, simulatedDevice } from '../simulated-device';

export const battery: Battery = {
  getPercent: async () => simulatedDevice.getState().batteryPercent,
};

export const keepAwake: KeepAwake = {
  acquireWakeLock() {
    recordEvent({ kind: 'keep-awake', target: 'on' });
    return () => recordEvent({ kind: 'keep-awake', target: 'off' });
  },
};

export const ringer: Ringer = {
  startRinging() {
    recordEvent({ kind: 'ringer', target: 'on' });
    return () => recordEvent({ kind: 'ringer', target: 'off' });
  },
};
