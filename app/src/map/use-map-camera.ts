import { type Camera, clampCamera, type Size, type Viewport } from '@travel-safety/domain/map/camera';
import { useCallback, useMemo, useState } from 'react';
import { useStableCallback } from '../ui/use-stable-callback';

export interface MapCamera {
  /** `null` until the map has been measured. */
  viewport: Viewport | null;
  targetCamera: Camera | null;
  /** True once a gesture or `moveTo` has moved the map. */
  hasMoved: boolean;
  /** For event handlers, which then keep their identity while the map moves. */
  getViewport(): Viewport | null;
  moveTo(camera: Camera): void;
  recordCamera(camera: Camera): void;
  recordSize(size: Size): void;
}

/** The camera state of one `MapCanvas`. `getInitialCamera` is called once, when the size is first known. */
export function useMapCamera(getInitialCamera: (size: Size) => Camera): MapCamera {
  const [layout, setLayout] = useState<{ size: Size; initialCamera: Camera } | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  const [targetCamera, setTargetCamera] = useState<Camera | null>(null);

  const viewport = useMemo(
    () => layout && { ...clampCamera(camera ?? layout.initialCamera), ...layout.size },
    [camera, layout],
  );

  const getViewport = useStableCallback(() => viewport);

  const moveTo = useCallback((target: Camera) => {
    setCamera(target);
    setTargetCamera(clampCamera(target));
  }, []);

  const recordSize = useStableCallback(({ width, height }: Size): void => {
    // A hidden tab measures as empty.
    if (width === 0 || height === 0 || (width === layout?.size.width && height === layout.size.height))
      return;
    const size = { width, height };
    setLayout({ size, initialCamera: layout?.initialCamera ?? getInitialCamera(size) });
  });

  const hasMoved = camera !== null;
  return useMemo(
    () => ({ viewport, targetCamera, hasMoved, getViewport, moveTo, recordCamera: setCamera, recordSize }),
    [viewport, targetCamera, hasMoved, getViewport, moveTo, recordSize],
  );
}
