import { pack } from '@travel-safety/content/pack';
import { createBriefingBuilder } from '@travel-safety/domain/assistant/briefing/briefing';
import { isEmergency } from '@travel-safety/domain/assistant/emergency';
import { createLocationFinder } from '@travel-safety/domain/assistant/locations/location-finder';
import { listNamedLocations } from '@travel-safety/domain/assistant/locations/named-locations';
import { tokenizeText } from '@travel-safety/domain/assistant/matching/tokenize';
import { SUGGESTED_QUESTIONS } from '@travel-safety/domain/assistant/suggestions';
import { LANGUAGES } from '@travel-safety/domain/language';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { EMPTY_MAP_PACK } from '@travel-safety/domain/map/empty-map-pack';
import { expect, test } from 'vitest';

const VERA = { lat: 41.7071, lng: 44.7861 };
const DAY = new Date('2027-01-08T14:00+04:00');
const NIGHT = new Date('2027-01-08T23:00+04:00');
const buildBriefing = createBriefingBuilder(pack, createAtlas(pack, EMPTY_MAP_PACK));
const findLocations = createLocationFinder(listNamedLocations(pack));

function getBriefing(text: string, question = {}, now = DAY) {
  const briefing = buildBriefing({ text, lang: 'en', history: [], ...question }, now);
  return { ...briefing, text: briefing.facts.join('\n').replaceAll('\u00a0', ' ') };
}

test.each([
  ['is Saburtallo safe', ['Saburtalo']],
  ['going to Kutasi', ['Kutaisi']],
  ['в Старом городе', ['Old Town (Kala)']],
  ['от Мцхеты до Местии', ['Mtskheta', 'Mestia']],
  ['რუსთავიდან რუსთაველზე', ['Rustavi', 'Rustaveli Ave']],
  ['vakeshi', ['Vake']],
  ['the airport in Kutaisi', ['Kutaisi Airport']],
  ['Kote Abkhazi street', ['Old Town (Kala)']],
  ['в Гагру', ['Abkhazia']],
  ['они знают места в горах', []],
  ['a very good morning', []],
])('%j names %j', (text, expected) => {
  expect(findLocations(tokenizeText(text)).map(({ name }) => name.en)).toEqual(expected);
});

test.each([
  ['50 lari for 7 km', '50 ₾ is too high. For 7 km by day, expect about 11.90 ₾'],
  ['20 lari for 7 km at night', '20 ₾ is not too high'],
  ['taxi from Kutaisi airport, he says 80', '80 ₾ is too high'],
  ['Does Uber work here?', 'not to operate in Georgia'],
  ['When does the metro close?', 'stops at midnight in Tbilisi'],
  ['Is it safe for a lesbian couple?', 'same-sex relationship is no crime'],
  ['Can I bring codeine?', 'codeine is illegal'],
  ['Are the dogs dangerous?', 'has rabies'],
  ['Where should I not go at night?', 'Take most care at night here: Narikala'],
  ['Where can I buy a sim card?', 'SIM'],
  ['can i call 112 without a sim', 'I do not know whether 112 connects without a SIM'],
  ['Can I go to Koruldi Lakes on my own?', 'Do not hike alone'],
  ['Any protests?', 'Parliament'],
  ['Do I need insurance?', '30,000'],
  ['Are marshrutkas safe?', 'Marshrutka minibuses'],
  ['My flight lands at 3am', 'Arrange your ride'],
  ['Where is the German embassy?', '+995 32 244 73 00'],
  ['How do I say leave me alone?', 'თავი დამანებე'],
  ['The driver wants 40 lari', '40 ₾ would usually cover about 30 km'],
  ['How much is a taxi to Yerevan?', 'I cannot measure the trip'],
  ['How do I get to Kutaisi?', 'from you in a straight line'],
  ['Are there protests today?', 'no live news'],
  ['Where can I go for a drink tonight?', 'no list of bars'],
  ['Which pharmacy is open now?', 'hours unknown'],
  ['Plan a day in Kutaisi', 'Gelati Monastery — place of worship · 5.6 km further · take a taxi'],
  ['What to see in Svaneti?', 'a hike, so do not go alone'],
  ['Plan a day around Narikala', 'daylight only · take extra care'],
  ['3 days in Tbilisi itinerary', 'good day trips'],
  ['The taxi driver says the meter is broken', 'only the agreed total counts'],
  ['I lost my passport', 'nearest police stations'],
  ['банкомат съел карту', 'Freeze the card'],
  ['ტელეფონი ტაქსიში დამრჩა', 'report the item to its support'],
  ["My luggage didn't arrive", 'baggage tag'],
  ['My wallet was stolen yesterday', 'written report'],
  ["I'm locked out", 'message your host'],
  ['My phone is about to die', 'battery saving'],
  ['I need the morning after pill', 'the sooner you take it'],
  ['Which metro station is closest?', 'nearest metro stations'],
  ['How do I say no thanks?', "I don't want to"],
  ['How does the broken meter trick work?', 'A known scam'],
  ['What is the safest way back after a late concert?', 'Your location: Vera'],
  ['ამაღამ გარეთ გასვლა საშიში ხომ არ იქნება', 'Your location: Vera'],
  ['დამეხმარე ხვალინდელი დღის დაგეგმვაში', 'Here is what I would see'],
  ['How much is a taxi in Batumi?', 'for 3 km and'],
  ['How much is a taxi to the airport and back?', 'For 36 km'],
  ['I have a toothache', 'nearest pharmacies'],
  ['Men keep staring, is that normal?', 'staff or other women'],
])('%j gets the fact %j', (text, expected) => {
  expect(getBriefing(text, VERA).text).toContain(expected);
});

test.each([
  'номер спасателей',
  'телефон горноспасателей',
  'как позвонить в МЧС',
  'как вызвать пожарных',
  'как позвонить в скорую',
  'nomer spasateley',
  'number for mountain rescue',
  'how do I call mountain rescue',
  'how do i call an ambulance',
  'how can I contact the fire brigade',
  'სამაშველო სამსახურის ტელეფონი',
  'სასწრაფოს ტელეფონი',
  'როგორ გამოვიძახო სასწრაფო',
  'როგორ დავუკავშირდე მაშველებს',
])('%j gets 112 first', (text) => {
  expect(getBriefing(text).text).toMatch(/^Call 112 for police, ambulance, fire and rescue/);
});

test.each(['How do I say call an ambulance?', 'How do I call an ambulance in Georgian?'])(
  '%j gets the phrase',
  (text) => {
    expect(getBriefing(text).text).toContain('სასწრაფო გამოიძახეთ');
  },
);

test.each([
  'is it ok to sleep in the airport till morning',
  'should I wait at the airport until morning or take a taxi',
  'how much is luggage storage at the airport',
  'is the airport open 24 hours',
  'можно ли переночевать в аэропорту',
  'стоит ли ждать в аэропорту до утра',
  'შეიძლება აეროპორტში დილამდე დავიძინო',
  'აეროპორტში ღამის გათევა შეიძლება?',
])('%j is about the airport as a place', (text) => {
  expect(getBriefing(text, VERA).text).toMatch(/^I do not know the airport’s hours.*\nTbilisi Airport: our/);
});

test('at Kutaisi Airport, "the airport" is that one', () => {
  const { lat, lng } = pack.places.find(({ id }) => id === 'kutaisi-international-airport');
  expect(getBriefing('Is it safe to wait at the airport?', { lat, lng }).text).toMatch(/^Kutaisi Airport:/);
});

test('an unknown airport gets no score', () => {
  expect(getBriefing('Can I sleep in Istanbul airport?', VERA).text).not.toContain('of 5');
});

test.each([
  'airport to old town',
  'how much is a taxi from the airport, I just want to sleep',
  'как добраться из аэропорта',
  'мне нужно в аэропорт',
  'აეროპორტში როგორ მივიდე',
])('%j gets the airport fare', (text) => {
  expect(getBriefing(text, VERA).text).toContain('For 18 km');
});

test('a straight line never flags a fare', () => {
  const { text } = getBriefing('400 lari from Vake to Avlabari?');
  expect(text).toContain('I need the road distance');
  expect(text).not.toContain('is too high');
});

test.each(['Plan a day in Sukhumi', 'Taxi to Tskhinvali for 50 lari?', 'Nearest pharmacy in Gagra'])(
  '%j leads only to the warning article',
  (text) => {
    expect(getBriefing(text, VERA).actions).toMatchObject([{ target: 'occupied-territories' }]);
  },
);

test('an unknown place does not get the score of her position', () => {
  expect(getBriefing('Is Paris safe?', VERA).facts).toEqual([
    expect.stringContaining('I do not know the place'),
  ]);
});

test('in Batumi, "the old town" is Old Batumi', () => {
  expect(getBriefing('Is the old town safe?', { lat: 41.64, lng: 41.62 }).text).toMatch(/^Old Batumi:/);
});

test('without a position it says so', () => {
  expect(getBriefing('Is it safe here?').text).toContain('I do not know where you are');
});

test('abroad it says so', () => {
  expect(getBriefing('Nearest pharmacy', { lat: 51.5, lng: -0.1 }).text).toContain('outside Georgia');
});

test('a plan for after dark has no daylight-only sight', () => {
  const { actions } = getBriefing('What sights should I visit?', { lat: 41.6878, lng: 44.8088 }, NIGHT);
  const sights = pack.places.filter(({ id }) => actions.some(({ target }) => target === id));
  expect(sights.map(({ sight }) => sight.isDaylightOnly)).toEqual([false, false, false]);
});

test('a follow-up keeps the place of the previous question', () => {
  const history = [{ role: 'user', text: 'Is Gldani safe?' }];
  expect(getBriefing('and at night?', { ...VERA, history }).text).toMatch(/^Gldani: .* 3 of 5 at night/);
});

test.each(LANGUAGES)('every suggested question in %s is an ordinary question with an action', (lang) => {
  const unanswered = Object.values(SUGGESTED_QUESTIONS[lang]).filter(
    (text) => isEmergency(text) || getBriefing(text, { ...VERA, lang }).actions.length === 0,
  );
  expect(unanswered).toEqual([]);
});

test('her own zone is named once', () => {
  expect(getBriefing('Is it safe here?', VERA).facts[0]).toMatch(
    /^Your location: Vera, Tbilisi\. Our estimate/,
  );
});

test('equal day and night scores are stated once', () => {
  expect(getBriefing('Is Pankisi safe?').text).toContain('2 of 5 by day and at night');
});

test('the town of Gori gets no mountain advice', () => {
  expect(getBriefing('Is Gori safe?').actions).toMatchObject([{ kind: 'zone' }]);
});

test('a general question about scams in Georgian gets the list', () => {
  expect(getBriefing('რა თაღლითობებია აქ?', { lang: 'ka' }).actions).toHaveLength(4);
});

test('in an occupied territory she gets her coordinates', () => {
  expect(getBriefing('Where am I?', { lat: 43.003, lng: 41.02 }).text).toContain('43.00300, 41.02000');
});

test.each(['How much is the metro?', 'Is the night train safe?', 'Is street food safe?'])(
  '%j gets no unrelated facts',
  (text) => {
    expect(getBriefing(text, VERA).facts).toEqual([]);
  },
);

test('a follow-up about an unknown place does not get the previous score', () => {
  const history = [{ role: 'user', text: 'Is Gldani safe?' }];
  expect(getBriefing('What about Paris?', { history }).text).toMatch(/^I do not know the place/);
});

test('a plan for after dark does not lead to another town', () => {
  expect(getBriefing('What can I do tonight?', { lat: 42.11, lng: 43.04 }, NIGHT).actions).toEqual([]);
});
