import { LOCATION_SHARE_MINUTES } from '@travel-safety/domain/api/location-shares';
import { RETRY_PERIOD_MS } from '@travel-safety/domain/check-in/delivery';
import { CODE_LIFETIME_MINUTES } from '@travel-safety/domain/input/sign-in';
import type { Lang } from '@travel-safety/domain/language';
import { formatDuration } from '@travel-safety/domain/text/format';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import {
  ALERT_RETENTION_MS,
  ALL_CLEAR_RETENTION_MS,
  ENDED_SHARE_RETENTION_MS,
  LIMIT_RETENTION_MS,
  QUESTION_HASH_RETENTION_MS,
  REPLY_REPORT_RETENTION_MS,
} from '../../retention-periods';

const PERIODS_MS = {
  alert: ALERT_RETENTION_MS,
  allClear: ALL_CLEAR_RETENTION_MS,
  retry: RETRY_PERIOD_MS,
  share: LOCATION_SHARE_MINUTES * MINUTE_MS,
  endedShare: ENDED_SHARE_RETENTION_MS,
  questionHash: QUESTION_HASH_RETENTION_MS,
  replyReport: REPLY_REPORT_RETENTION_MS,
  code: CODE_LIFETIME_MINUTES * MINUTE_MS,
  limit: LIMIT_RETENTION_MS,
};

export function createPeriodFormatter(lang: Lang): (name: keyof typeof PERIODS_MS) => string {
  return (name) => formatDuration(PERIODS_MS[name], lang);
}
