import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAppStore } from './app-context';
import { createSosStore } from './sos-store';

/** Opens the route that the SOS sheet requested. On Android, the router drops a call made before it has mounted. */
export function useSosNavigation(): void {
  const pendingRoute = useAppStore(createSosStore, (sos) => sos.pendingRoute);
  const clearPendingRoute = useAppStore(createSosStore, (sos) => sos.clearPendingRoute);
  useEffect(() => {
    if (pendingRoute === null) return;
    router.navigate(pendingRoute);
    clearPendingRoute();
  }, [pendingRoute, clearPendingRoute]);
}
