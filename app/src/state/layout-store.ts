import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { createSettingsStore } from './settings-store';

interface LayoutState {
  /** For the SOS button, which is outside the router. */
  isTabScreen: boolean;
  /** Includes the home bar and any banner; the SOS button floats above it. `null` until it is measured. */
  tabBarHeight: number | null;
  /** The number of open modal sheets. They cover the tab bar. */
  openSheetCount: number;
  setTabScreen(isTabScreen: boolean): void;
  setTabBarHeight(tabBarHeight: number): void;
  /** Counts a sheet as open until the returned function is called. */
  registerSheet(): () => void;
}

export function createLayoutStore({ getStore }: AppContext): StoreApi<LayoutState> {
  return createStore<LayoutState>()((set) => ({
    // Predicts the first screen, so the SOS button does not move when the router has loaded.
    isTabScreen: getStore(createSettingsStore).getState().isOnboarded,
    tabBarHeight: null,
    openSheetCount: 0,
    setTabScreen: (isTabScreen) => set({ isTabScreen }),
    setTabBarHeight: (tabBarHeight) => set({ tabBarHeight }),
    registerSheet() {
      set(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
      return () => set(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
    },
  }));
}
