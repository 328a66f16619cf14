import { defineMessages } from '../language';
import type { Reading } from '../map/reading';
import { getGeorgiaHour } from '../time/georgia-time';
import { periodAt } from '../time/period';

const EVENING_START_HOUR = 17;
const MOUNTAIN_TOWNS = /Mestia|Ushguli|Kazbegi|Gudauri|Omalo/;

export const SUGGESTED_QUESTIONS = defineMessages({
  en: {
    here: 'Is this area safe right now?',
    city: 'Which areas of Tbilisi should I avoid at night?',
    tonight: 'What should I watch for tonight?',
    plan: 'Plan my day',
    fare: 'How much should a taxi cost?',
    airportFare: 'How much is a taxi from the airport?',
    scams: 'Which scams should I know about?',
    pharmacy: 'Where is the nearest pharmacy?',
    hiking: 'Is it safe to hike alone?',
  },
  ka: {
    here: 'ეს უბანი ახლა უსაფრთხოა?',
    city: 'თბილისში ღამით რომელ უბნებს მოვერიდო?',
    tonight: 'ამაღამ რას უნდა ვუფრთხილდე?',
    plan: 'დამიგეგმე დღე',
    fare: 'რა ღირს ტაქსი?',
    airportFare: 'რა ღირს ტაქსი აეროპორტიდან?',
    scams: 'რომელი თაღლითობებია გავრცელებული?',
    pharmacy: 'სად არის უახლოესი აფთიაქი?',
    hiking: 'მარტო ლაშქრობა უსაფრთხოა?',
  },
  ru: {
    here: 'В этом районе сейчас безопасно?',
    city: 'Каких районов Тбилиси избегать ночью?',
    tonight: 'Чего остерегаться сегодня ночью?',
    plan: 'Составь план на день',
    fare: 'Сколько стоит такси?',
    airportFare: 'Сколько стоит такси из аэропорта?',
    scams: 'Как здесь обманывают туристов?',
    pharmacy: 'Где ближайшая аптека?',
    hiking: 'Безопасно ли идти в горы одной?',
  },
});

export type Suggestion = keyof typeof SUGGESTED_QUESTIONS.en;

/** Returns questions that fit the place and the hour. `reading` is `null` when her position is unknown. */
export function listSuggestions(reading: Reading | null, now: Date): Suggestion[] {
  if (!reading) return ['city', 'airportFare', 'scams', 'tonight'];
  if (reading.kind === 'unrated') return ['pharmacy', 'city', 'scams', 'hiking'];
  const { name } = reading.zone;
  if (name.en.includes('Airport')) return ['airportFare', 'scams', 'here', 'tonight'];
  if (periodAt(now) === 'night' || getGeorgiaHour(now) >= EVENING_START_HOUR)
    return ['here', 'tonight', 'fare', 'pharmacy'];
  return ['here', 'plan', MOUNTAIN_TOWNS.test(name.en) ? 'hiking' : 'fare', 'scams'];
}
