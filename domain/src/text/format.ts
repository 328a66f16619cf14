import { defineMessages, type Lang } from '../language';
import { formatGeorgiaClock, getGeorgiaIsoDate } from '../time/georgia-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { pluralizeEn, pluralizeRu } from './plural';

// Not Intl: its Georgian locale data is absent from some runtimes, which then fall back to English.
const formatMessages = defineMessages({
  en: {
    decimalSeparator: '.',
    metres: 'm',
    kilometres: 'km',
    minutes: 'min',
    hours: 'h',
    days: (count: number) => pluralizeEn(count, 'day', 'days'),
    georgiaTime: 'Georgia time',
    undated: 'undated',
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    monthsAfterDay: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  },
  ka: {
    decimalSeparator: ',',
    metres: 'მ',
    kilometres: 'კმ',
    minutes: 'წთ',
    hours: 'სთ',
    days: (count) => `${count} დღე`,
    georgiaTime: 'საქართველოს დროით',
    undated: 'უთარიღო',
    months: 'იან. თებ. მარ. აპრ. მაი. ივნ. ივლ. აგვ. სექ. ოქტ. ნოე. დეკ.'.split(' '),
    monthsAfterDay: 'იან. თებ. მარ. აპრ. მაი. ივნ. ივლ. აგვ. სექ. ოქტ. ნოე. დეკ.'.split(' '),
  },
  ru: {
    decimalSeparator: ',',
    metres: 'м',
    kilometres: 'км',
    minutes: 'мин',
    hours: 'ч',
    days: (count) => pluralizeRu(count, 'день', 'дня', 'дней'),
    georgiaTime: 'по времени Грузии',
    undated: 'без даты',
    months: 'янв. февр. март апр. май июнь июль авг. сент. окт. нояб. дек.'.split(' '),
    monthsAfterDay: 'янв. февр. марта апр. мая июня июля авг. сент. окт. нояб. дек.'.split(' '),
  },
});

export function formatDecimal(value: number, maxFractionDigits: number, lang: Lang): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace('.', formatMessages[lang].decimalSeparator);
}

export function formatDistance(distanceM: number, lang: Lang): string {
  const units = formatMessages[lang];
  const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} ${units.metres}`;
  return `${formatDecimal(distanceM / 1000, distanceM < 10_000 ? 1 : 0, lang)} ${units.kilometres}`;
}

/** Formats `durationMs` rounded down to whole minutes, or to whole days from two days up. */
export function formatDuration(durationMs: number, lang: Lang): string {
  const units = formatMessages[lang];
  if (durationMs >= 2 * DAY_MS) return units.days(Math.floor(durationMs / DAY_MS));
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} ${units.minutes}`;
  return minutes === 0 ? `${hours} ${units.hours}` : `${hours} ${units.hours} ${minutes} ${units.minutes}`;
}

/** Formats `isoDate`, which is `YYYY`, `YYYY-MM`, `YYYY-MM-DD` or `undated`. */
export function formatDate(isoDate: string, lang: Lang): string {
  const messages = formatMessages[lang];
  if (isoDate === 'undated') return messages.undated;
  const [year, month, day] = isoDate.split('-').map(Number);
  if (!month) return isoDate;
  if (!day) return `${messages.months[month - 1]} ${year}`;
  return `${day} ${messages.monthsAfterDay[month - 1]} ${year}`;
}

/** Returns the clock time with its zone label, such as `21:30 Georgia time`. */
export function formatGeorgiaTime(instant: Date, lang: Lang): string {
  return `${formatGeorgiaClock(instant)} ${formatMessages[lang].georgiaTime}`;
}

export function formatGeorgiaDateTime(instant: Date, lang: Lang): string {
  return `${formatDate(getGeorgiaIsoDate(instant), lang)}, ${formatGeorgiaTime(instant, lang)}`;
}
