import { aboutMessages } from '@travel-safety/app/src/i18n/about';
import { commonMessages } from '@travel-safety/app/src/i18n/common';
import { embassyMessages } from '@travel-safety/app/src/i18n/embassy';
import { fakeCallMessages } from '@travel-safety/app/src/i18n/fake-call';
import { fareTripMessages } from '@travel-safety/app/src/i18n/fare-trip';
import { fareMessages } from '@travel-safety/app/src/i18n/fares';
import { guideMessages } from '@travel-safety/app/src/i18n/guides';
import { helpMessages } from '@travel-safety/app/src/i18n/help';
import { mapMessages } from '@travel-safety/app/src/i18n/map';
import { readingMessages } from '@travel-safety/app/src/i18n/reading';
import { searchMessages } from '@travel-safety/app/src/i18n/search';
import { walkMessages } from '@travel-safety/app/src/i18n/walk';
import { wayBackMessages } from '@travel-safety/app/src/i18n/way-back';
import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import type { Lang } from '@travel-safety/domain/language';
import { fillField, pressControl, type Scenario } from './screen-state';

const STAY = { lat: 41.7095, lng: 44.803, label: '12' };
const ABOVE_MESTIA = { lat: 43.09, lng: 42.75 };
const SHATILI = { lat: 42.6587, lng: 45.1574 };

/** The screens that show bundled content: the map, wayfinding, help and guides. */
export function buildContentScenario(lang: Lang): Scenario {
  const fakeCall = fakeCallMessages[lang];
  const fares = fareMessages[lang];
  const guides = guideMessages[lang];
  const help = helpMessages[lang];
  const map = mapMessages[lang];
  const reading = readingMessages[lang];
  const walk = walkMessages[lang];
  const wayBack = wayBackMessages[lang];
  const clinic = pack.places.find(({ category, phone }) => category === 'clinic24' && phone);
  const police = pack.places.find(({ name }) => name.en.startsWith('Mtatsminda Police'));
  const [scam] = pack.scams;
  const [advice] = pack.advice;
  const [phrase] = pack.phrases;
  const closeSheet = pressControl(commonMessages[lang].close);
  const mapDataStates = [
    {
      name: 'fare-mountain-trip',
      path: '/fares',
      steps: [
        pressControl(fareTripMessages[lang].destination),
        fillField(searchMessages[lang].field, 'Omalo'),
        ({ page }) => page.getByTestId('search-result').first().click(),
        fillField(fares.quote, '900'),
      ],
      expectedText: fares.aboveCityRate,
    },
    {
      name: 'map-near-russian-border',
      device: { position: SHATILI },
      path: '/',
      expectedText: reading.russianBorderTitle,
    },
    {
      name: 'map-russian-border-reading',
      steps: [({ page }) => page.getByTestId('here-reading').click()],
      expectedText: reading.russianBorderBody,
      tearDown: closeSheet,
    },
  ];
  return {
    options: {
      stored: { stay: STAY, 'settings.nationality': 'GB' },
      serverOptions: { startTime: '2027-01-08T23:00:00+04:00' },
    },
    states: [
      { name: 'map', path: '/', expectedText: map.youAreHere },
      { name: 'map-legend', steps: [pressControl(map.legend)], expectedText: map.nightHours },
      { name: 'map-reading', path: '/?zoneId=tbilisi-sololaki', expectedText: reading.showBasis },
      { name: 'map-score-basis', steps: [pressControl(reading.showBasis)], expectedText: reading.hideBasis },
      { name: 'map-place', path: `/?placeId=${clinic.id}`, expectedText: clinic.careNote[lang] },
      {
        name: 'map-occupied',
        path: '/?lat=43&lng=41.02',
        expectedText: reading.occupiedTitle.inside,
        tearDown: closeSheet,
      },
      {
        name: 'search-results',
        path: '/search',
        steps: [fillField(searchMessages[lang].field, 'Mtatsminda Police')],
        expectedText: police.name[lang],
      },
      { name: 'where-am-i', path: '/where-am-i', expectedText: '41.69340, 44.80150' },
      { name: 'walk-to-help', path: '/walk-to-help', expectedText: walk.editorPlaces },
      {
        name: 'walk',
        path: `/walk/${police.id}`,
        steps: [({ page }) => page.getByTestId('walk-summary').waitFor()],
        expectedText: police.name[lang],
      },
      { name: 'way-back', path: '/way-back', expectedText: wayBack.forget },
      { name: 'stay', path: '/stay', expectedText: wayBack.label },
      { name: 'taxi-card', path: '/taxi-card', expectedText: 'წამიყვანოთ' },
      { name: 'help', path: '/help', expectedText: help.whoCanHelp },
      {
        name: 'emergency-numbers',
        path: '/emergency-numbers',
        expectedText: pack.emergencyNumbers[1].detail[lang],
      },
      { name: 'clinics', path: '/clinics', expectedText: help.ambulance },
      { name: 'embassy', path: '/embassy', expectedText: embassyMessages[lang].missions },
      {
        name: 'embassy-card',
        path: '/taxi-card?countryCode=US&cityId=tbilisi',
        expectedText: 'მეგობრობის გამზირი',
      },
      { name: 'phrases', path: '/phrases', expectedText: phrase.ka },
      { name: 'phrase', path: `/phrases/${phrase.id}`, expectedText: phrase.ka },
      { name: 'guides', path: '/guides', expectedText: guides.beforeYouGo },
      { name: 'scams', path: `/scams?category=${scam.category}`, expectedText: scam.title[lang] },
      { name: 'scam', path: `/scams/${scam.id}`, expectedText: guides.happeningNow },
      { name: 'advice', path: `/advice/${advice.id}`, expectedText: advice.points[0][lang] },
      { name: 'transport-apps', path: '/transport-apps', expectedText: guides.transportStatuses.works },
      {
        name: 'fare-too-high',
        path: '/fares',
        steps: [fillField(fares.distance, '20'), fillField(fares.quote, '150')],
        expectedText: fares.tooHigh,
      },
      { name: 'about', path: '/about', expectedText: aboutMessages[lang].limitsTitle },
      ...(mapPack.manifest ? mapDataStates : []),
      {
        name: 'walk-to-help-remote',
        device: { position: ABOVE_MESTIA },
        path: '/walk-to-help',
        expectedText: walk.remoteTitle,
      },
      { name: 'fake-call-form', path: '/fake-call', expectedText: fakeCall.intro },
      {
        name: 'fake-call-ringing',
        steps: [pressControl(fakeCall.formatDelay(0), 'radio'), pressControl(fakeCall.start)],
        expectedText: fakeCall.call.decline,
      },
      {
        name: 'fake-call-answered',
        steps: [pressControl(fakeCall.call.answer)],
        expectedText: fakeCall.call.speaker,
      },
    ],
  };
}
