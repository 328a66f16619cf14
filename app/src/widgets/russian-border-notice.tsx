import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { isNearRussianBorder, RUSSIAN_BORDER_SOURCE_ID } from '@travel-safety/domain/map/russian-border';
import { type ReactElement, useMemo } from 'react';
import { useMessages } from '../i18n/language-context';
import { readingMessages } from '../i18n/reading';
import { useAtlas } from '../state/atlas-loader';
import { Notice } from '../ui/notice';
import { SourceNote } from '../ui/source-note';

export function useIsNearRussianBorder({ lat, lng }: LatLng): boolean {
  const atlas = useAtlas();
  return useMemo(() => atlas !== null && isNearRussianBorder(atlas, { lat, lng }), [atlas, lat, lng]);
}

export function RussianBorderNotice({ position }: { position: LatLng }): ReactElement | null {
  const t = useMessages(readingMessages);
  const isNearBorder = useIsNearRussianBorder(position);
  if (!isNearBorder) return null;
  return (
    <Notice tone="warning" title={t.russianBorderTitle} body={t.russianBorderBody}>
      <SourceNote sourceIds={[RUSSIAN_BORDER_SOURCE_ID]} />
    </Notice>
  );
}
