import type { Lang } from '@travel-safety/domain/language';
import { formatDuration } from '@travel-safety/domain/text/format';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { type Bearing, formatBearing } from '@travel-safety/domain/wayfinding/bearing';
import { walkMessages } from '../../i18n/walk';

export function formatMinutes(minutes: number, lang: Lang): string {
  return formatDuration(minutes * MINUTE_MS, lang);
}

export function formatStraightLine(bearing: Bearing, lang: Lang): string {
  return `${formatBearing(bearing, lang)}, ${walkMessages[lang].straightLine}`;
}
