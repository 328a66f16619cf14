import type { Score, Zone } from '../content/zone';
import { defineMessages, type Lang } from '../language';
import type { Period } from '../time/period';

export const SCORES: Score[] = [1, 2, 3, 4, 5];

export const scoreWords = defineMessages({
  en: {
    1: 'Risky',
    2: 'Take extra care',
    3: 'Stay aware',
    4: 'Mostly safe',
    5: 'Very safe',
    littleInformation: 'Little information',
  },
  ka: {
    1: 'სარისკო',
    2: 'მეტი სიფრთხილე',
    3: 'იყავით ყურადღებით',
    4: 'ძირითადად უსაფრთხო',
    5: 'ძალიან უსაფრთხო',
    littleInformation: 'მწირი ინფორმაცია',
  },
  ru: {
    1: 'Рискованно',
    2: 'Будьте осторожны',
    3: 'Будьте внимательны',
    4: 'В целом безопасно',
    5: 'Очень безопасно',
    littleInformation: 'Мало данных',
  },
});

export function getZoneScore(zone: Zone, period: Period): Score {
  return period === 'day' ? zone.dayScore : zone.nightScore;
}

export function hasLittleInformation(zone: Zone): boolean {
  return zone.evidence === 'little-information';
}

/** Returns the word for the score. Where little is known it says that instead, so unknown never reads as safe. */
export function getScoreWord(zone: Zone, period: Period, lang: Lang): string {
  return scoreWords[lang][hasLittleInformation(zone) ? 'littleInformation' : getZoneScore(zone, period)];
}
