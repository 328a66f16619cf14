import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import type { SystemActions } from '../ports';

export const system: SystemActions = {
  async shareText(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
