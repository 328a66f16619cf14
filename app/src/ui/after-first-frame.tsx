import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Mounts `children` after its parent is drawn, in a transition, so that a touch interrupts their rendering. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isMounted ? children : null;
}
