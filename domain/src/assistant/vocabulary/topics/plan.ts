import type { Signs } from '../strength';

export const PLAN_SIGNS: Signs = {
  strong: {
    en: `plan|plans|planning|itinerary|itineraries|schedule, day trip|trips, what .. see|visit,
      things to do|see, sightseeing, what .. do + tomorrow|today|weekend|day|days|morning|afternoon|hours,
      where .. go + tomorrow|today|weekend|morning|afternoon, must see, spend .. day|days|weekend|morning|
      afternoon|hours, #|one|two|three|four|five|half|few|free|full|rainy .. day|days|hours|afternoon|
      morning in|to, worth seeing|visiting, places to visit|see|go, walking route|tour, put together, wine|
      museum|beach|lazy|rainy|relaxed|perfect day, kill .. time|hours|afternoon, hours|time|day to kill,
      layover|stopover, what .. do + rain|rains|raining|rainy`,
    ka: `*გეგმ*, მარშრუტი|მარშრუტს|მარშრუტის, რა|რის|რას .. ვნახო|ვნახოთ|ნახვა*|მოვინახულო|დავათვალიერო,
      სანახავ*|ღირსშესანიშნა*|დათვალიერებ*, სად|რა + წავიდე|გავაკეთო|წავიდეთ|ვაკეთო + ხვალ*|დღეს|შაბათ*|
      კვირას|დილით|დღით|დღეში, ერთდღიან*|ორდღიან*|სამდღიან*, გავატარო, დღე|საათი + მაქვს + #|ერთი|ორი|სამი|
      ნახევარი|თავისუფალი|ოთხი, წვიმ* + გავაკეთო|წავიდე|ვქნა|ვაკეთო,
      ერთ|ორ|სამ|ერთი|ორი|სამი|# დღეში|დღით|დღე, დრო + მოვკლა|გავიყვანო, მოვასწრებ|მოესწრება`,
    ru: `план|плана|планы|планом|спланир*|распланир*|планиров*|распиши, маршрут|маршрута|маршруты|маршрутом|
      программ*, что|чего .. посмотреть|посетить|увидеть|успею|успеть, достопримечательн*, куда|чем +
      сходить|съездить|поехать|пойти|заняться + завтра|днем|выходн*|утром|день|дня|суббот*|воскресен*, на
      .. день|дня|дней|выходные|полдня + поездк*|съездит*|куда|идеи,
      провести .. день|выходн*|дня|утро|время, однодневн*, у меня .. день|дня|дней|часа|часов|полдня,
      полдня, одним днем, за|на один|два|три|#|пару день|дня|дней, за день|выходные,
      убить .. время|час*|день, дожд* + делать|сходить|заняться|пойти, пересадк* + час*`,
  },
  medium: {
    en: `tomorrow, weekend, visit, sights|attractions|museums|highlights, tour|excursion, trip, route,
      what .. do in, where should i go, layover, worth + TOWN|it|going, ideas|suggestions,
      what to do in|near|around, hike|hikes|walk|viewpoints|winery|wineries + best|easy|good|nice|
      recommend*|suggest*, saturday|sunday`,
    ka: `ხვალ*, შაბათ*, ექსკურსი*|ტური, მუზეუმებ*, მოვინახულ*|ვნახო|ნახვა, სად წავიდე,
      რა გავაკეთო|ვაკეთო + TOWN, ღირს + წასვლა|ნახვა|ასვლა, იდეა|იდეებ*, სად + გავისეირნო|წასვლა,
      ლაშქრობ* + მირჩი*|მარტივ*|იოლ*, გავერთო`,
    ru: `, завтра, выходные|выходных, экскурси*, музеи, посетить|посмотреть|съездить, чем заняться,
      куда сходить|поехать|пойти, стоит ли .. ехать|ездить|съездить|идти, что делать|поделать + TOWN,
      где .. погулять, идеи, что .. интересного, винодельн*`,
  },
  weak: {
    en: 'day|days, see, morning|afternoon, hike, suggest*|ideas|recommend*, today',
    ka: 'დღე|დღის|დღით|დღეში, დილით, ლაშქრობ*, მირჩი*|მირჩევ*, დღეს',
    ru: 'день|дня|дней, утром, поход*, посоветуй*|идеи|предложи*, поездк*, сегодня',
  },
};
