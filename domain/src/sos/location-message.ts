import { formatEventTime } from '../check-in/alert-message';
import type { Position } from '../check-in/position';
import type { Fix } from '../geo/coordinates';
import { getFixAgeMs, isFreshFix, isImpreciseFix } from '../geo/fix-quality';
import { mapLink } from '../geo/map-link';
import { defineMessages, type Lang } from '../language';
import { formatDistance, formatDuration } from '../text/format';

const locationMessages = defineMessages({
  en: {
    current: 'I need help. My location:',
    lastKnown: 'I need help. My last known location:',
    noPosition: 'I need help. My phone cannot find my location. Please call me.',
    live: 'Live updates:',
    age: (duration: string) => `This position is ${duration} old.`,
    unknownAge: 'The age of this position is unknown.',
    accuracy: (distance: string) => `It may be off by up to ${distance}.`,
  },
  ka: {
    current: 'დახმარება მჭირდება. ჩემი მდებარეობა:',
    lastKnown: 'დახმარება მჭირდება. ჩემი ბოლო ცნობილი მდებარეობა:',
    noPosition: 'დახმარება მჭირდება. ტელეფონი ჩემს მდებარეობას ვერ ადგენს. გთხოვ, დამირეკე.',
    live: 'ცოცხალი ბმული:',
    age: (duration) => `მდებარეობის დადგენიდან გავიდა ${duration}.`,
    unknownAge: 'უცნობია, როდის დადგინდა ეს მდებარეობა.',
    accuracy: (distance) => `ცდომილება შეიძლება იყოს ${distance}.`,
  },
  ru: {
    current: 'Мне нужна помощь. Я здесь:',
    lastKnown: 'Мне нужна помощь. Моё последнее известное место:',
    noPosition: 'Мне нужна помощь. Телефон не может определить, где я. Пожалуйста, позвони мне.',
    live: 'Трансляция:',
    age: (duration) => `Место определено ${duration} назад.`,
    unknownAge: 'Когда определено это место, неизвестно.',
    accuracy: (distance) => `Погрешность — до ${distance}.`,
  },
});

function hasUnknownAge(fix: Fix, now: Date): boolean {
  return !isFreshFix(fix, now) && fix.timestampMs > now.getTime();
}

/** Lists what a reader must know before relying on `fix`. The screen and the SMS share these sentences. */
export function listFixCaveats(fix: Fix, now: Date, lang: Lang): string[] {
  const messages = locationMessages[lang];
  const caveats: string[] = [];
  if (hasUnknownAge(fix, now)) caveats.push(messages.unknownAge);
  else if (!isFreshFix(fix, now)) caveats.push(messages.age(formatDuration(getFixAgeMs(fix, now), lang)));
  if (isImpreciseFix(fix)) caveats.push(messages.accuracy(formatDistance(fix.accuracyM, lang)));
  return caveats;
}

interface LocationMessageInput {
  fix: Position | null;
  /** By the phone's clock, as is the time of `fix`. */
  now: Date;
  /** How far the true time is ahead of the phone's clock. */
  clockOffsetMs?: number;
  /** The recipient's language. */
  lang: Lang;
  /** The page of a live location share. */
  liveUrl?: string | null;
}

function describePosition({ fix, now, clockOffsetMs = 0, lang }: LocationMessageInput): string {
  const messages = locationMessages[lang];
  if (!fix) return messages.noPosition;
  const time = formatEventTime(
    new Date(fix.timestampMs + clockOffsetMs),
    new Date(now.getTime() + clockOffsetMs),
    lang,
  );
  // An SMS can arrive late, so it carries the time of the fix.
  const timeSentences = hasUnknownAge(fix, now) ? [] : [`${time}.`];
  return [
    isFreshFix(fix, now) ? messages.current : messages.lastKnown,
    ...(fix.description ? [fix.description[lang]] : []),
    mapLink(fix),
    [...timeSentences, ...listFixCaveats(fix, now, lang)].join(' '),
  ].join('\n');
}

/** Builds the SOS text. Each link has its own line, so no messenger includes punctuation in it. */
export function buildLocationMessage(input: LocationMessageInput): string {
  const liveLines = input.liveUrl ? [locationMessages[input.lang].live, input.liveUrl] : [];
  return [describePosition(input), ...liveLines].join('\n');
}
