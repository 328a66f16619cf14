import { createStore, type StoreApi } from 'zustand';

interface LayoutState {
  /** Measured, including the home bar and any banner; the SOS button floats above it. */
  tabBarHeight: number;
  setTabBarHeight(tabBarHeight: number): void;
}

export function createLayoutStore(): StoreApi<LayoutState> {
  return createStore<LayoutState>()((set) => ({
    tabBarHeight: 60,
    setTabBarHeight: (tabBarHeight) => set({ tabBarHeight }),
  }));
}
