import { defineMessages, type Lang } from '../language';

const terms = defineMessages({
  en: {
    '24/7': 'Open 24 hours',
    Mo: 'Mon',
    Tu: 'Tue',
    We: 'Wed',
    Th: 'Thu',
    Fr: 'Fri',
    Sa: 'Sat',
    Su: 'Sun',
    PH: 'holidays',
    off: 'closed',
  },
  ka: {
    '24/7': 'ღიაა 24 საათი',
    Mo: 'ორშ',
    Tu: 'სამ',
    We: 'ოთხ',
    Th: 'ხუთ',
    Fr: 'პარ',
    Sa: 'შაბ',
    Su: 'კვი',
    PH: 'უქმეები',
    off: 'დაკეტილია',
  },
  ru: {
    '24/7': 'Круглосуточно',
    Mo: 'пн',
    Tu: 'вт',
    We: 'ср',
    Th: 'чт',
    Fr: 'пт',
    Sa: 'сб',
    Su: 'вс',
    PH: 'праздники',
    off: 'закрыто',
  },
});

/** Translates the common terms of an OpenStreetMap `opening_hours` value. Other terms are unchanged. */
export function formatOpeningHours(hours: string, lang: Lang): string {
  const translations = new Map(Object.entries(terms[lang]));
  return hours
    .replace(/24\/7|[A-Za-z]+/g, (term) => translations.get(term) ?? term)
    .replaceAll('-', '–')
    .replace(/,\s*/g, ', ');
}
