import type { Fix } from '../geo/coordinates';
import { mapLink } from '../geo/map-link';
import { defineMessages, type Lang } from '../language';
import { formatGeorgiaDateTime, formatGeorgiaTime } from '../text/format';
import { getGeorgiaIsoDate } from '../time/georgia-time';

// A name cannot be declined and its gender is unknown. The Georgian verbs therefore take a nominative
// subject, and the Russian ones are in the present tense. The English texts stay within GSM-7.
const alertMessages = defineMessages({
  en: {
    missed: (name: string) => `${name} hasn't checked in.`,
    duress: (name: string) =>
      `${name} has raised a silent alarm and may be in danger. Do not call or text: someone may be watching the phone.`,
    location: (link: string, time: string) => `Last location: ${link} at ${time}`,
    noLocation: 'No location is available.',
    page: 'What to do:',
    allClear: (name: string) => `${name} has now checked in and confirms being safe. The alert is over.`,
    unresolved: (name: string) =>
      `${name}: the latest timer was stopped on the phone. That does not end this other alert:`,
  },
  ka: {
    missed: (name) => `${name} დროულად არ გამოგვეხმაურა.`,
    duress: (name) =>
      `${name} ფარულად ითხოვს დახმარებას და შესაძლოა საფრთხეში იყოს. ნუ დაურეკავთ და ნუ მისწერთ: ტელეფონს შეიძლება სხვა ხედავდეს.`,
    location: (link, time) => `ბოლო მდებარეობა: ${link} დაფიქსირდა ${time}`,
    noLocation: 'მდებარეობა უცნობია.',
    page: 'როგორ მოიქცეთ:',
    allClear: (name) => `${name} გამოგვეხმაურა და ადასტურებს, რომ უსაფრთხოდაა. განგაში გაუქმებულია.`,
    unresolved: (name) => `${name}: ბოლო ტაიმერი ტელეფონიდან გამოირთო. სხვა განგაში კვლავ ძალაშია:`,
  },
  ru: {
    missed: (name) => `${name} не выходит на связь.`,
    duress: (name) =>
      `${name} подаёт скрытый сигнал тревоги и может быть в опасности. Не звоните и не пишите: телефон могут видеть посторонние.`,
    location: (link, time) => `Последнее местоположение: ${link} на ${time}`,
    noLocation: 'Местоположение неизвестно.',
    page: 'Что делать:',
    allClear: (name) =>
      `${name} снова на связи и подтверждает, что находится в безопасности. Тревога отменена.`,
    unresolved: (name) => `${name}: последний таймер остановлен с телефона. Другая тревога остаётся в силе:`,
  },
});

interface AlertMessageInput {
  travellerName: string;
  fix: Fix | null;
  pageUrl: string;
  now: Date;
  /** The recipient's language. */
  lang: Lang;
  isDuress?: boolean;
}

/** Returns the Georgia time of `instant`, with its date unless that is the date of `now`. */
export function formatEventTime(instant: Date, now: Date, lang: Lang): string {
  return getGeorgiaIsoDate(instant) === getGeorgiaIsoDate(now)
    ? formatGeorgiaTime(instant, lang)
    : formatGeorgiaDateTime(instant, lang);
}

/** Builds the SMS that the server sends and the app previews. No punctuation touches either link. */
export function buildAlertMessage(input: AlertMessageInput): string {
  const { travellerName, fix, pageUrl, now, lang, isDuress } = input;
  const messages = alertMessages[lang];
  const opening = isDuress ? messages.duress(travellerName) : messages.missed(travellerName);
  const location = fix
    ? messages.location(mapLink(fix), formatEventTime(new Date(fix.timestampMs), now, lang))
    : messages.noLocation;
  return `${opening} ${location}\n${messages.page} ${pageUrl}`;
}

export function buildAllClearMessage(travellerName: string, lang: Lang): string {
  return alertMessages[lang].allClear(travellerName);
}

/** Replaces the all-clear for a contact who has another alert, at `pageUrl`, that no all-clear can end. */
export function buildUnresolvedAlertMessage(travellerName: string, pageUrl: string, lang: Lang): string {
  return `${alertMessages[lang].unresolved(travellerName)} ${pageUrl}`;
}
