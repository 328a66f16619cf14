import { type ReactElement, startTransition, Suspense, type SuspenseProps, useEffect, useState } from 'react';

/**
 * Draws `fallback` first, then mounts `children` in a transition, so that a touch interrupts their rendering.
 * `fallback` stays while they are suspended.
 */
export function AfterFirstFrame({ fallback, children }: SuspenseProps): ReactElement {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return <Suspense fallback={fallback}>{isMounted ? children : fallback}</Suspense>;
}
