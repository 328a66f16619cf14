import { useFocusEffect } from 'expo-router';
import { type ReactNode, startTransition, useCallback, useState } from 'react';

/** Mounts `children` once their screen has been opened. A preloaded tab is mounted before that. */
export function AfterFirstFocus({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setMounted] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setMounted(true)), []));
  return isMounted ? children : null;
}
