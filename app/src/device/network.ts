import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../ports';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS does not report changes that happen while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    // An unknown state (`null`) counts as online, so that requests are still attempted.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
