import type { LocalizedText } from '../../language';
import { MISHAP_WORDS } from './mishap-words';

/** What a question is about, in more detail than its topic. docs/recognition.md describes the syntax. */
export const SUBJECT_WORDS = {
  ...MISHAP_WORDS,
  whereAmI: {
    en: 'where am i, where i am $, part of .. am i, what|which street|area|district|neighbourhood|neighborhood .. am|this, whats|is my location|address|coordinates',
    ka: 'სად ვარ|ვიმყოფები, რომელ ქუჩაზე|უბანში ვარ',
    ru: 'где я $, где .. нахожусь, где я сейчас, какой|каком улице|районе я, я .. какой|каком улице|районе, мои координаты',
  },
  embassy: {
    en: 'embassy|embassies|consul*',
    ka: 'საელჩო*|საკონსულო*|კონსულ*',
    ru: 'посольств*|консульств*|консул',
  },
  numbers: {
    en: `emergency|police|ambulance|fire|firefighter*|firemen|rescue*|coastguard .. number|numbers,
      number .. police|ambulance|emergency|emergencies|fire|firefighter*|firemen|rescue*|coastguard,
      police|ambulance|brigade|rescue* phone|telephone, call|phone|contact|reach .. rescue*,
      how .. call|phone|contact .. police|ambulance|fire|firefighter*|firemen|coastguard,
      hotline|helpline|112|911, what|which number, who .. call`,
    ka: `პოლიცი*|სასწრაფო*|საგანგებო|გადაუდებ*|სახანძრო*|მეხანძრ*|მაშველ*|სამაშველო* + ნომერ*|ნომრ*,
      პოლიციის|სასწრაფოს|სახანძრო*|მეხანძრ*|მაშველ*|სამაშველო* .. ტელეფონ*, სასწრაფო დახმარების ტელეფონ*,
      როგორ + გამოვიძახ*|დავურეკ*|დავრეკ*|დავუკავშირდ* + პოლიცი*|სასწრაფო|სასწრაფოს|სასწრაფოში|სახანძრო*|
      მეხანძრ*|მაშველ*|სამაშველო*, ცხელი ხაზი, 112|911`,
    ru: `полици*|скорая|скорой|скорую|экстрен*|пожарн*|*спасател*|спасения|мчс + номер*|телефон*,
      как|куда .. вызвать|вызывать|позвонить|звонить|связаться .. скорую|скорой|полици*|пожарн*|*спасател*|
      спасения|мчс, горячая линия, 112|911`,
  },
  rideApps: {
    en: 'bolt|uber|yandex|maxim|lyft, taxi|ride|cab|car|rides|taxis|hailing + app|apps, how .. get|book|order|call .. taxi|cab',
    ka: 'ბოლტ*|უბერ*|იანდექს*|მაქსიმ*, ტაქსი* + აპი|აპლიკაცი*|აპით|გამოვიძახ*',
    ru: 'болт|убер*|яндекс*|максим, такси + приложен*|вызвать|заказать',
  },
  scooters: {
    en: 'scooter*|moped*',
    ka: 'სკუტერ*|სქუთერ*|მოპედ*',
    ru: 'самокат*|электросамокат*|скутер*|мопед*',
  },
  transportHours: {
    en: 'metro|subway|bus|buses|transport + close|closes|closing|run|runs|running|hours|last|until|open|opens|operate*',
    ka: 'მეტრო*|ავტობუს*|ტრანსპორტ* + მუშაობ*|იკეტებ*|საათამდე|დადის|ბოლო|იხსნებ*|ღიაა',
    ru: 'метро|автобус*|транспорт* + работа*|закрыва*|ходит|ходят|скольки|последн*|открыва*',
  },
  dogs: { en: 'dog|dogs|rabies|stray|strays', ka: 'ძაღლ*|ცოფი|ცოფის|ცოფზე', ru: 'собак*|бешенств*|псы|псов' },
  protests: {
    en: 'protest*|demonstration*|rally|rallies',
    ka: 'აქცი*|*პროტესტ*|დემონსტრაცი*|მიტინგ*',
    ru: 'протест*|митинг*|демонстраци*',
  },
  medicines: {
    en: 'codeine|tramadol|adderall, medicine*|medication*|meds|pills|painkiller*|antidepress*|prescription + bring*|legal|illegal|allowed|banned|border|customs|carry|declare',
    ka: 'კოდეინ*, წამალ*|წამლ*|მედიკამენტ* + შემოტან*|შემოვიტან*|ჩამოტან*|ჩამოვიტან*|აკრძალ*|საზღვ*',
    ru: 'кодеин*|корвалол*|трамадол*, лекарств*|таблетк*|препарат*|антидепресс* + ввоз*|ввез*|провез*|провоз*|привез*|запрещ*|границ*|взять',
  },
  insurance: { en: 'insurance|insured', ka: 'დაზღვევ*', ru: 'страховк*|страхован*|полис' },
  mountains: {
    en: 'mountain*|hike|hikes|hiking|trek*|altitude|avalanche*|snake*|viper*',
    ka: 'მთაში|მთებ*|*ლაშქრ*|ზვავ*|გველ*',
    ru: 'горы|горах|поход*|треккинг*|лавин*|змеи|змей|гадюк*|горная|горноспасат*, горн* спасател*',
  },
  roads: {
    en: 'marshrutka*|minibus*|driving|hitchhik*|roads, rent* .. car, to drive, road to, cross* .. road|street',
    ka: 'მარშრუტკ*|მიკროავტობუს*|ავტოსტოპ*|გზები|გზა',
    ru: 'маршрутк*|автостоп*|водить|вождени*, за рулем, дорога в|до|на, аренд* машин*|авто',
  },
  minorities: {
    en: 'lgbt*|gay|lesbian|queer|trans|racism|racist',
    ka: 'ლგბტ*|გეი|ლესბ*|რასიზმ*',
    ru: 'лгбт*|гей|геев|геям|лесби*|расизм*',
  },
  alone: {
    en: 'solo|harass*|catcall*|woman|women|female, travel* alone',
    ka: 'შევიწრო*|ქალის*|ქალებ*|გოგოს*, მარტო მოგზაურ*',
    ru: 'домогат*|пристают|женщин*|девушк*, одной + путешеств*|ехать',
  },
  arrival: {
    en: 'arriv*|landing|land|lands',
    ka: 'ჩამოფრენ*|ჩამოვფრინ*|ჩამოვდივარ',
    ru: 'прилет*|прилеч*|приземл*',
  },
  occupied: { en: 'occupied|occupation', ka: 'ოკუპირ*|საოკუპაციო', ru: 'оккупир*|оккупац*' },
  checkIn: { en: 'timer, check in + work|works|start|set|use', ka: 'ტაიმერ*', ru: 'таймер*' },
  fakeCall: { en: 'fake .. call', ka: 'ყალბი|ცრუ ზარ*', ru: 'ложн*|фейк*|фальшив* звон*|вызов*' },
  shareLocation: {
    en: 'share|send .. location, sos button',
    ka: 'მდებარეობ*|ლოკაცი* + *ზიარ*|*გზავნ*',
    ru: 'геолокаци*|местоположени*|геопозици* + подел*|отправ*',
  },
  wording: {
    en: 'how .. tell|ask|say',
    ka: 'როგორ ვუთხრა|ვკითხო|ვთხოვო',
    ru: 'как сказать|попросить|спросить|объяснить|будет',
  },
  translation: {
    en: 'in georgian|russian, say|shout|phrase*|translat*|pronounc*',
    ka: 'ქართულად|ინგლისურად|რუსულად|ვთქვა|ფრაზ*|*თარგმნ*',
    ru: 'грузински|грузинском|грузинский|сказать|фраз*|перевед*|перевест*|произн*',
  },
  goThere: {
    en: 'can|should i walk|go|climb|visit',
    ka: 'შეიძლება + წასვლა|ასვლა|წავიდე|ავიდე',
    ru: 'можно|стоит + пойти|идти|подняться|гулять|погулять',
  },
  publicTransport: {
    en: 'metro|subway|bus|buses, public transport',
    ka: 'მეტრო*|ავტობუს*|ტრანსპორტ*',
    ru: 'метро|автобус*|транспорт*',
  },
  oldTown: { en: 'old town|city', ka: 'ძველ* ქალაქ*', ru: 'стар* город*' },
  seafront: {
    en: 'boulevard|beach|promenade|seafront',
    ka: 'ბულვარ*|პლაჟ*|სანაპირო*',
    ru: 'бульвар*|пляж*|набережн*',
  },
  busStation: { en: 'bus station', ka: 'ავტოსადგურ*', ru: 'автовокзал*' },
  railwayStation: {
    en: 'train|railway station',
    ka: 'ვაგზ*, რკინიგზის სადგურ*',
    ru: 'вокзал|вокзала|вокзале|вокзалом',
  },
  simCard: { en: 'sim|esim', ka: 'სიმ', ru: 'симк*|сим' },
  sunset: { en: 'sunset, get|gets dark', ka: 'ბნელდება, მზე ჩადის', ru: 'темнеет|стемнеет|закат' },
  safety: { en: 'safe|risky|dangerous|unsafe', ka: 'უსაფრთხო*|საშიშ*|სახიფათო*', ru: 'безопасно|опасно' },
  outing: {
    en: 'where .. go, what .. see, things to do, what .. do tonight, what .. do this evening',
    ka: 'სად წავიდე|გავისეირნო, რა ვნახო',
    ru: 'куда .. сходить|пойти, где погулять, что посмотреть, чем заняться',
  },
  returnTrip: {
    en: 'and back, return|round trip, both ways',
    ka: 'და უკან, ორივე გზა|მხარეს',
    ru: 'и|туда обратно, обе стороны',
  },
  withinCity: {
    en: 'in|around|within tbilisi|batumi|kutaisi',
    ka: 'თბილისში|ბათუმში|ქუთაისში',
    ru: 'по тбилиси|батуми|кутаиси',
  },
  refusal: { en: 'no thanks|thank', ka: 'არა მადლობა|გმადლობთ', ru: 'нет спасибо' },
  airport: { en: 'airport*', ka: 'აეროპორტ*', ru: 'аэропорт*' },
  airportTrip: {
    en: `to|from airport*, to|from the|tbilisi|kutaisi|batumi airport*, airport* to, leave|leaving .. airport*,
      airport* + ride|transfer*|trip|pickup|shuttle|centre|center|downtown|city|town|pay|charge*|rate`,
    ka: `აეროპორტიდან|აეროპორტამდე|აეროპორტისკენ,
      აეროპორტ* + წასვლ*|წავიდე|მისვლ*|მივიდე|მივდივარ|წასასვლ*|მგზავრობ*|ტრანსფერ*|ცენტრ*`,
    ru: 'в|на аэропорт, из|до|от|с аэропорта, к аэропорту, аэропорт* + трансфер*|поездк*|ехать|центр*',
  },
  terminalStay: {
    en: `sleep|sleeping|nap, stay*|wait* .. overnight, overnight in|at, spend* .. night, all night,
      till|until .. morning|dawn|daylight|sunrise, storage|locker*|shower*|lounge*`,
    ka: 'დავიძინ*|დაძინებ*|ძილი|გათევ*|გავათი*|გავათენ*|დილამდე|გათენებამდე, შესანახ*|შხაპ*|მოსაცდელ*',
    ru: `ночевать|переночев*|заночев*|ночевк*|спать|поспать|сидеть|пересидеть, провести|переждать ночь,
      всю ночь, до утра|рассвета, камер* хранения, душ, зал* ожидания`,
  },
  taxi: { en: 'taxi*|cab|cabs|driver*', ka: 'ტაქს*|მძღოლ*', ru: 'такси*|водител*' },
  exchange: {
    en: 'exchang*|currency, change|changing .. money|dollars|euros|cash',
    ka: 'ვალუტ*|*ხურდავ*|გადაცვლ*|გადავცვალ*|კურს*',
    ru: 'обмен*|валют*|курс, поменять|менять + деньги|доллары|евро|рубли',
  },
  bar: {
    en: 'bar|bars|club|clubs|nightclub*|clubbing|nightlife|drink|drinks|tinder',
    ka: 'ბარი|ბარში|ბარებ*|კლუბ*|სასმელ*|ტინდერ*',
    ru: 'бар|баре|бары|барах|клуб*|напит*|тиндер*',
  },
  invitation: {
    en: 'invit*|tinder|bumble|dating',
    ka: '*პატიჟ*|ტინდერ*|გავიცან*',
    ru: 'приглас*|приглаш*|зовет|зовут|тиндер*|познаком*',
  },
  street: {
    en: 'pickpocket*|beggar*|thieves|theft, street scam*|trick*',
    ka: 'ჯიბ*|ქურდ*|მათხოვ*',
    ru: 'карманни*|попрошай*|воруют|краж*|уличн*',
  },
  night: {
    en: 'night|nights|tonight|midnight|dark|late|evening|nighttime',
    ka: 'ღამ*|ამაღამ|შუაღამ*|საღამო*|გვიან|სიბნელ*',
    ru: 'ноч*|вечер*|полноч*|поздно|темнот*',
  },
  day: { en: 'daytime|daylight|afternoon|noon, by|during .. day', ka: 'დღისით|შუადღ*', ru: 'днем' },
  tomorrow: {
    en: 'tomorrow|weekend|days|day',
    ka: 'ხვალ*|დღე|დღის|დღეში|დღიანი',
    ru: 'завтра*|выходны*|день|дня|дней',
  },
  severalDays: {
    en: '2|3|4|5|two|three|four|five|few days, a|one week',
    ka: '2|3|4|5|ორ|ორი|სამ|სამი|ოთხი|რამდენიმე დღე|დღეში|დღით',
    ru: '2|3|4|5|два|три|четыре|пять|несколько дня|дней, неделю',
  },
  dayTrip: {
    en: 'day trip|trips, excursion*|outside',
    ka: 'ექსკურსი*|ქალაქგარეთ|ერთდღიან*',
    ru: 'съездить|экскурси*|окрестност*, за город',
  },
  indoors: { en: 'rain*|museum*|indoor*', ka: 'წვიმ*|მუზეუმ*', ru: 'дожд*|музе*' },
  safestAreas: {
    en: 'safest + area*|neighbo*|district*|part|parts|place|places, where|area|neighbourhood|neighborhood|district .. stay|live',
    ka: 'ყველაზე უსაფრთხო, სად|უბანში .. დავრჩე|გავჩერდე|დავბინავდე|ვიცხოვრო',
    ru: 'самый|самые|самом безопасн* район*|мест*, где|районе .. остановиться|жить|поселиться',
  },
  worstAreas: {
    en: 'avoid + area*|neighbo*|district*|parts|places|spots|streets|where, not|never|shouldnt .. go, most dangerous, dangerous|worst|bad areas|parts',
    ka: 'მოვერიდო|ავარიდო, არ .. წავიდე, სახიფათო|საშიში უბნებ*',
    ru: 'избегать, опасные районы|места, не .. ходить|пойти|идти',
  },
  openNow: {
    en: '24|24h|open',
    ka: '24|სადღეღამისო|ღია|ღიაა|მორიგე',
    ru: '24|круглосуточн*|открыт*|дежурн*',
  },
  distance: {
    en: 'how far, how .. get to, directions',
    ka: 'რა მანძილ*, შორს*, როგორ მივიდე|მოვხვდე|ჩავიდე',
    ru: 'далеко, сколько идти, как дойти|добраться|доехать|пройти',
  },
  whereIs: { en: 'where is|are, wheres', ka: 'სად არის, სადაა', ru: 'где находится' },
  price: {
    en: 'how much, price*|cost*|fare|fares|expensive|cheap*',
    ka: 'ღირს|ეღირება|ფას*|ძვირ*|რამდენ*|დამიჯდება',
    ru: 'сколько|цена|цены|стоит|стоимост*|дорого|тариф*',
  },
  country: { en: 'georgia|country', ka: 'საქართველო*|ქვეყან*', ru: 'грузия|грузии|грузию|стране|страна' },
  followUp: { en: '^ and, what|how about, safe|get|go|see there', ka: '^ და, იქ', ru: '^ а|и, там|туда' },
  time: { en: 'what time is it, local time', ka: 'რომელი საათია', ru: 'который час, сколько .. времени $' },
  unsupported: {
    en: 'weather|forecast|humid|temperature|food|visa|visas|wifi|tipping|plug|socket|restaurant*|supermarket*|khinkali|khachapuri|vegan|recipe|ticket|tickets, tap water, will it rain, exchange rate, i|we|to tip, trains, night|overnight|by train',
    ka: 'ამინდ*|ვიზა|რესტორ*|სუპერმარკეტ*|ხინკალ*|ხინკლ*|ხაჭაპურ*|ბილეთ*|ონკან*, მატარებლით, ღამის მატარებ*',
    ru: 'погод*|виза|визу|чаевы*|розетк*|ресторан*|супермаркет*|хинкали|хачапури|билет*|крана, ночной поезд, на|ночном поезде',
  },
} satisfies Record<string, LocalizedText>;

export type Subject = keyof typeof SUBJECT_WORDS;
