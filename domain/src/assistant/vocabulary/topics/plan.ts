import type { Signs } from '../strength';

export const PLAN_SIGNS: Signs = {
  strong: {
    en: `plan|plans|planning|itinerary|itineraries|schedule, day trip|trips, what .. see|visit,
      things to do|see, sightseeing, what .. do + tomorrow|today|weekend|day|days|morning|afternoon|hours,
      where .. go + tomorrow|today|weekend|morning|afternoon, must see, spend .. day|days|weekend|morning|
      afternoon|hours, #|one|two|three|four|five|half|few|free|full|rainy .. day|days|hours|afternoon|
      morning in|to, worth seeing|visiting, places to visit|see|go, walking route|tour, put together, wine|
      museum|beach|lazy|rainy|relaxed|perfect day, kill .. time|hours|afternoon, hours|time|day to kill,
      layover|stopover, what .. do + rain|rains|raining|rainy, dying|want|love|like|keen|hoping to see|
      visit|explore, which .. .. best|worth + caves|canyon*|museum*|monaster*|sights|winer*|hike*|beach*|
      church*|lake*|waterfall*, in one|a|two|2|1|3|three day|days, split|divide|organise|organize|structure|
      fit|squeeze .. day|days|week|time, decide|choose + TOWN|see|visit, for a day|weekend|morning,
      enough for .. day|days, escape|out .. city + day|weekend`,
    ka: `*გეგმ*, მარშრუტი|მარშრუტს|მარშრუტის, რა|რის|რას .. ვნახო|ვნახოთ|ნახვა*|მოვინახულო|დავათვალიერო,
      სანახავ*|ღირსშესანიშნა*|დათვალიერებ*, სად|რა + წავიდე|გავაკეთო|წავიდეთ|ვაკეთო + ხვალ*|დღეს|შაბათ*|
      კვირას|დილით|დღით|დღეში, ერთდღიან*|ორდღიან*|სამდღიან*, გავატარო, დღე|საათი + მაქვს + #|ერთი|ორი|სამი|
      ნახევარი|თავისუფალი|ოთხი, წვიმ* + გავაკეთო|წავიდე|ვქნა|ვაკეთო,
      ერთ|ორ|სამ|ერთი|ორი|სამი|# დღეში|დღით|დღე, დრო + მოვკლა|გავიყვანო, მოვასწრებ|მოესწრება,
      მინდა + ნახვა|ვნახო|მონახულება|მოვინახულო, რომელი + საინტერესო*, ოთხი|ხუთი|ექვსი|ოთხ|ხუთ|ნახევარი|
      ნახევარ|რამდენი დღე|დღეში|დღით, გავანაწილ*|გადავანაწილ*|გამინაწილ*|გამიწერე*|შემიდგინე*|ამიწყვე*,
      ვნახო თუ, ზეგ + ვნახო|წავიდე|გავაკეთო`,
    ru: `план|плана|планы|планом|спланир*|распланир*|планиров*|распиши, маршрут|маршрута|маршруты|маршрутом|
      программ*, что|чего .. посмотреть|посетить|увидеть|успею|успеть, достопримечательн*, куда|чем +
      сходить|съездить|поехать|пойти|заняться + завтра|днем|выходн*|утром|день|дня|суббот*|воскресен*, на
      .. день|дня|дней|выходные|полдня + поездк*|съездит*|куда|идеи,
      провести .. день|выходн*|дня|утро|время, однодневн*, у меня .. день|дня|дней|часа|часов|полдня,
      полдня, одним днем, за|на один|два|три|#|пару день|дня|дней, за день|выходные,
      убить .. время|час*|день, дожд* + делать|сходить|заняться|пойти, пересадк* + час*, хочу|хочется|
      мечтаю .. увидеть|посмотреть|посетить|съездить, что интереснее, или + TOWN + выбрать|съездить|ехать|
      поехать, четыре|пять|неделю|сколько + дня|дней + TOWN, распредел*|набросай|накидай,
      определит* + TOWN, на день|денек|выходные $, что .. глянуть|осмотреть|обойти`,
  },
  medium: {
    en: `tomorrow, weekend, visit, sights|attractions|museums|highlights, tour|excursion, trip, route,
      what .. do in, where should i go, layover, worth + TOWN|it|going, ideas|suggestions,
      what to do in|near|around, hike|hikes|walk|viewpoints|winery|wineries + best|easy|good|nice|
      recommend*|suggest*, saturday|sunday, caves|canyon*|waterfall*|monaster*|baths|vineyard*|galleries,
      vardzia|uplistsikhe|gareja|martvili|prometheus|ananuri|ushguli|narikala|gergeti|jvari`,
    ka: `ხვალ*, შაბათ*, ექსკურსი*|ტური, მუზეუმებ*, მოვინახულ*|ვნახო|ნახვა, სად წავიდე,
      რა გავაკეთო|ვაკეთო + TOWN, ღირს + წასვლა|ნახვა|ასვლა, იდეა|იდეებ*, სად + გავისეირნო|წასვლა,
      ლაშქრობ* + მირჩი*|მარტივ*|იოლ*, გავერთო, ჩანჩქერ*|კანიონ*|მონასტრებ*|მღვიმ*, ვარძი*|უფლისციხ*|გარეჯ*|
      მარტვილ*|პრომეთე*|ანანურ*|უშგულ*|გერგეტ*`,
    ru: `, завтра, выходные|выходных, экскурси*, музеи, посетить|посмотреть|съездить, чем заняться,
      куда сходить|поехать|пойти, стоит ли .. ехать|ездить|съездить|идти, что делать|поделать + TOWN,
      где .. погулять, идеи, что .. интересного, винодельн*, водопад*|каньон*|монастыри|пещеры, вардзи*|
      уплисцихе|гаредж*|мартвил*|промете*|ананури|ушгули|гергет*`,
  },
  weak: {
    en: 'day|days, see, morning|afternoon, hike, suggest*|ideas|recommend*, today',
    ka: 'დღე|დღის|დღით|დღეში, დილით, ლაშქრობ*, მირჩი*|მირჩევ*, დღეს',
    ru: 'день|дня|дней, утром, поход*, посоветуй*|идеи|предложи*, поездк*, сегодня',
  },
};
