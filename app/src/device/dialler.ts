import { Linking } from 'react-native';
import type { Dialler } from '../ports';

export const dialler: Dialler = {
  async dialNumber(number) {
    // No canOpenURL check: it returns false for a scheme that the app has not declared, on phones that can call.
    await Linking.openURL(`tel:${number.replace(/[^+0-9]/g, '')}`);
  },
};
