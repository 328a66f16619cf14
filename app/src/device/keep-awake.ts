import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../ports';

export function createKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireWakeLock() {
      // One tag per lock, so that releasing one leaves the others in force.
      const tag = `lock-${++lockCount}`;
      // Both calls reject on Android once the activity is destroyed, when there is no window to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}
