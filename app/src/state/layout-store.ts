import { createStore, type StoreApi } from 'zustand';

interface LayoutState {
  /** Measured, including the home bar and any banner; the SOS button floats above it. */
  tabBarHeight: number;
  /** The number of open modal sheets. They cover the tab bar. */
  openSheetCount: number;
  setTabBarHeight(tabBarHeight: number): void;
  /** Counts a sheet as open until the returned function is called. */
  registerSheet(): () => void;
}

export function createLayoutStore(): StoreApi<LayoutState> {
  return createStore<LayoutState>()((set) => ({
    tabBarHeight: 60,
    openSheetCount: 0,
    setTabBarHeight: (tabBarHeight) => set({ tabBarHeight }),
    registerSheet() {
      set(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
      return () => set(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
    },
  }));
}
