import { DAY_MS, MINUTE_MS } from '@travel-safety/domain/time/units';

// The features enforce these periods, and the privacy page states them.

export const ALERT_RETENTION_MS = 7 * DAY_MS;
/** How long the page says "safe" after an all-clear. Leaves a margin within the promised hour. */
export const ALL_CLEAR_RETENTION_MS = 55 * MINUTE_MS;
/** An ended share keeps an empty row, so that its page can say so and a delayed update cannot restart it. */
export const ENDED_SHARE_RETENTION_MS = 7 * DAY_MS;
/** Within this period, repeating an answered question is not counted again. */
export const QUESTION_HASH_RETENTION_MS = DAY_MS;
export const REPLY_REPORT_RETENTION_MS = 30 * DAY_MS;
/** The lifetime of a quota entry, and the longest `windowMs` of a rate limit. */
export const LIMIT_RETENTION_MS = DAY_MS;
