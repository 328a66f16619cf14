import type { Signs } from '../strength';

export const PLAN_SIGNS: Signs = {
  strong: {
    en: `plan|plans|planning|itinerary|itineraries|schedule, day trip|trips, what .. see|visit,
      things to do|see, sightseeing, what .. do + tomorrow|today|weekend|day|days|morning|afternoon|hours,
      where .. go + tomorrow|today|weekend|morning|afternoon, must see, spend .. day|days|weekend|morning|
      afternoon|hours, #|one|two|three|four|five|half|few|free|full|rainy .. day|days|hours|afternoon|
      morning in|to, worth seeing|visiting, places to visit|see|go, walking route|tour`,
    ka: `*გეგმ*, მარშრუტი|მარშრუტს|მარშრუტის, რა|რის|რას .. ვნახო|ვნახოთ|ნახვა*|მოვინახულო|დავათვალიერო,
      სანახავ*|ღირსშესანიშნა*|დათვალიერებ*, სად|რა + წავიდე|გავაკეთო|წავიდეთ|ვაკეთო + ხვალ*|დღეს|შაბათ*|
      კვირას|დილით|დღით|დღეში, ერთდღიან*|ორდღიან*|სამდღიან*, გავატარო, დღე|საათი + მაქვს + #|ერთი|ორი|სამი|
      ნახევარი|თავისუფალი|ოთხი`,
    ru: `план|плана|планы|планом|спланир*|распланир*|планиров*|распиши, маршрут|маршрута|маршруты|маршрутом|
      программ*, что|чего .. посмотреть|посетить|увидеть|успею|успеть, достопримечательн*, куда|чем +
      сходить|съездить|поехать|пойти|заняться + завтра|днем|выходн*|утром|день|дня|суббот*|воскресен*, на
      .. день|дня|дней|выходные|полдня + поездк*|съездит*|куда|идеи,
      провести .. день|выходн*|дня|утро|время, однодневн*, у меня .. день|дня|дней|часа|часов|полдня`,
  },
  medium: {
    en: `tomorrow, weekend, visit, sights|attractions|museums|highlights, tour|excursion, trip, route,
      what .. do in, where should i go, layover`,
    ka: 'ხვალ*, შაბათ*, ექსკურსი*|ტური, მუზეუმებ*, მოვინახულ*|ვნახო|ნახვა, სად წავიდე',
    ru: `, завтра, выходные|выходных, экскурси*, музеи, посетить|посмотреть|съездить, чем заняться,
      куда сходить|поехать|пойти`,
  },
  weak: {
    en: 'day|days, see, morning|afternoon, hike, suggest*|ideas|recommend*, today',
    ka: 'დღე|დღის|დღით|დღეში, დილით, ლაშქრობ*, მირჩი*|მირჩევ*, დღეს',
    ru: 'день|дня|дней, утром, поход*, посоветуй*|идеи|предложи*, поездк*, сегодня',
  },
};
