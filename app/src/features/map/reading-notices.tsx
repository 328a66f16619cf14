import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { getDaytimeDarkness } from '@travel-safety/domain/map/darkness';
import type { Reading } from '@travel-safety/domain/map/reading';
import { getScoreWord } from '@travel-safety/domain/map/score';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { readingMessages } from '../../i18n/reading';
import { useClockValue } from '../../state/use-clock-value';
import { Notice } from '../../ui/notice';

export function DarknessNotice({
  reading,
  position,
}: {
  reading: Reading;
  position: LatLng;
}): ReactElement | null {
  const t = useMessages(readingMessages);
  const lang = useLang();
  const darkness = useClockValue((now) => getDaytimeDarkness(position, now));
  if (!darkness || reading.kind === 'unrated') return null;
  const body = t.useNightScore(reading.zone.nightScore, getScoreWord(reading.zone, 'night', lang));
  return <Notice tone="warning" icon={Moon} title={t.darkness[darkness]} body={body} />;
}
