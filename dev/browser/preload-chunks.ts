const PRELOAD_DELAY_MS = 1000;

/** A phone has every module in its bundle. The browser fetches these after start-up, so it too works offline. */
export function preloadChunks(): void {
  setTimeout(() => {
    void Promise.allSettled([import('@travel-safety/content/map-pack'), import('./wheel-zoom-map-view')]);
  }, PRELOAD_DELAY_MS);
}
