import type { Camera } from '@travel-safety/domain/map/camera';
import { useLayoutEffect, useRef } from 'react';

/** Calls `moveCamera` when `targetCamera` changes. The target at mount is ignored: she may have panned away since. */
export function useTargetCamera(targetCamera: Camera | null, moveCamera: (camera: Camera) => void): void {
  const handledTargetRef = useRef(targetCamera);
  useLayoutEffect(() => {
    if (!targetCamera || targetCamera === handledTargetRef.current) return;
    handledTargetRef.current = targetCamera;
    moveCamera(targetCamera);
  });
}
