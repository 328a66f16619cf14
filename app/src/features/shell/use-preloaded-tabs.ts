import { startTransition, useEffect, useState } from 'react';
import { useAppStore } from '../../state/app-context';
import { createAtlasStore } from '../../state/atlas-store';

const PRELOAD_ORDER = ['help', 'guardian', 'guides', 'profile'];
const PRELOAD_INTERVAL_MS = 400;

/**
 * Returns the route names of the tabs to mount before their first visit. They are added one at a time after
 * the atlas has loaded, each in a transition: a touch interrupts that, but would wait for `navigation.preload`.
 */
export function usePreloadedTabs(): string[] {
  const isAtlasLoaded = useAppStore(createAtlasStore, ({ atlas }) => atlas !== null);
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (!isAtlasLoaded || tabCount === PRELOAD_ORDER.length) return;
    const timer = setTimeout(() => startTransition(() => setTabCount(tabCount + 1)), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isAtlasLoaded, tabCount]);
  return PRELOAD_ORDER.slice(0, tabCount);
}
