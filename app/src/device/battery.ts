import { getBatteryLevelAsync } from 'expo-battery';
import type { Battery } from '../ports';

const UNKNOWN_LEVEL = -1;

export const battery: Battery = {
  async getPercent() {
    const level = await getBatteryLevelAsync().catch(() => UNKNOWN_LEVEL);
    return level < 0 ? null : Math.round(level * 100);
  },
};
