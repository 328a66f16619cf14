import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../ports';

export const haptics: Haptics = {
  playImpact: () => trigger('impactHeavy', { enableVibrateFallback: true }),
};
