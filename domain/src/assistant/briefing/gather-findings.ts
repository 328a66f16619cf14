import { formatCoordinates } from '../../geo/coordinates';
import { formatGeorgiaTime } from '../../text/format';
import type { Topic } from '../topic';
import { createScreenAction } from './actions';
import { findAirportFacts, isAboutAirportItself } from './airport-findings';
import { findAreaFacts, findPositionFacts, findSunsetFacts, findTonightFacts } from './area-findings';
import { findEmbassyFacts } from './embassy-findings';
import { findFareFacts } from './fare-findings';
import {
  findAdviceFacts,
  findAdvicePoints,
  findNumberFacts,
  findTaxiSafetyFacts,
  findTransportAppFacts,
} from './guide-findings';
import { createFindings, type Findings, type Inquiry, mergeFindings } from './inquiry';
import { areaMessages } from './messages/area';
import { guideMessages } from './messages/guides';
import { findMishapFacts } from './mishap-findings';
import { findDistanceFacts, findNearestFacts } from './nearest-findings';
import { findPhraseFacts } from './phrase-findings';
import { findPlanFacts } from './plan-findings';
import { findMatchingScam, findScamFacts } from './scam-findings';
import type { Subject } from './subject-words';

type FindersBySubject = Partial<Record<Subject, (inquiry: Inquiry) => Findings>>;

function prependFact(fact: string, findings: Findings): Findings {
  return mergeFindings(createFindings([fact]), findings);
}

/** Subjects that decide the answer whatever the topic, in order of precedence. */
const SPECIFIC_SUBJECTS: FindersBySubject = {
  whereAmI: findPositionFacts,
  embassy: findEmbassyFacts,
  numbers: findNumberFacts,
  medicines: (inquiry) => findAdviceFacts(inquiry, 'medicines'),
  dogs: (inquiry) => findAdviceFacts(inquiry, 'stray-dogs'),
  protests: (inquiry) =>
    mergeFindings(
      findAdviceFacts(inquiry, 'protests'),
      createFindings([guideMessages[inquiry.lang].noLiveNews]),
    ),
  insurance: (inquiry) => findAdviceFacts(inquiry, 'insurance'),
  minorities: (inquiry) => findAdvicePoints(inquiry, 'LGBT'),
  transportHours: (inquiry) =>
    mergeFindings(
      findAdvicePoints(inquiry, 'count on public transport'),
      inquiry.period === 'night' && findTaxiSafetyFacts(inquiry),
    ),
  sunset: findSunsetFacts,
  scooters: (inquiry) => findTransportAppFacts(inquiry, 'scooter'),
  checkIn: ({ lang }) =>
    createFindings([guideMessages[lang].checkIn], [createScreenAction('check-in', lang)]),
  fakeCall: ({ lang }) =>
    createFindings([guideMessages[lang].fakeCall], [createScreenAction('fake-call', lang)]),
  shareLocation: ({ lang }) => createFindings([guideMessages[lang].shareLocation]),
  time: ({ lang, now }) => createFindings([guideMessages[lang].time(formatGeorgiaTime(now, lang))]),
};

/** Subjects that decide the answer to a general question about safety, in order of precedence. */
const ACTIVITY_SUBJECTS: FindersBySubject = {
  rideApps: (inquiry) => findTransportAppFacts(inquiry, 'ride'),
  arrival: (inquiry) => findAdviceFacts(inquiry, 'arriving-at-night'),
  simCard: (inquiry) =>
    prependFact(guideMessages[inquiry.lang].simAtAirport, findAdvicePoints(inquiry, 'SIM')),
  mountains: (inquiry) => findAdviceFacts(inquiry, 'mountains'),
  roads: (inquiry) => findAdviceFacts(inquiry, 'roads'),
  unsupported: () => createFindings([]),
  exchange: findScamFacts,
  invitation: findScamFacts,
  street: findScamFacts,
  taxi: findTaxiSafetyFacts,
};

function findBySubject(inquiry: Inquiry, finders: FindersBySubject): Findings | undefined {
  const subject = (Object.keys(finders) as Subject[]).find((each) => inquiry.subjects.has(each));
  return subject && finders[subject]?.(inquiry);
}

/** Replaces every other answer about a place in an occupied territory, so that nothing points into one. */
function findOccupiedFacts(inquiry: Inquiry, topic: Topic): Findings | undefined {
  const { locations, subjects, lang } = inquiry;
  const named = locations.find(({ kind }) => kind === 'occupied');
  if (!named && !subjects.has('occupied')) return undefined;
  // "Is Gori safe? It is close to South Ossetia."
  const isAboutOtherPlace = topic === 'area' && subjects.has('safety') && locations[0] !== named;
  return mergeFindings(
    isAboutOtherPlace && findAreaFacts({ ...inquiry, locations: locations.slice(0, 1) }),
    createFindings([named && areaMessages[lang].occupied(named.name[lang])]),
    findAdviceFacts(inquiry, 'occupied-territories'),
  );
}

function findInsideOccupiedFacts(inquiry: Inquiry): Findings | undefined {
  const { position, atlas, period, lang } = inquiry;
  if (!position || atlas.readArea(position, period).occupied?.kind !== 'inside') return undefined;
  const t = areaMessages[lang];
  return mergeFindings(
    createFindings([t.insideOccupied, t.coordinates(formatCoordinates(position))]),
    findEmbassyFacts(inquiry),
  );
}

function findEveningFacts(inquiry: Inquiry): Findings {
  const { subjects, lang } = inquiry;
  if (!subjects.has('outing') || subjects.has('safety') || subjects.has('worstAreas'))
    return findTonightFacts(inquiry);
  return subjects.has('bar')
    ? prependFact(guideMessages[lang].noVenues, findTonightFacts(inquiry))
    : findPlanFacts(inquiry);
}

function findGeneralFacts(inquiry: Inquiry, topic: Topic): Findings {
  const { subjects, locations, position } = inquiry;
  if (isAboutAirportItself(inquiry)) return findAirportFacts(inquiry);
  if (topic === 'other' && subjects.has('airport'))
    return prependFact(guideMessages[inquiry.lang].taxiSafety, findFareFacts(inquiry));
  if (topic !== 'other' && subjects.has('publicTransport') && locations.every(({ kind }) => kind === 'city'))
    return findAdvicePoints(inquiry, 'public transport');
  if (topic === 'tonight') return findEveningFacts(inquiry);
  if (topic === 'other' && subjects.has('price') && !subjects.has('goThere')) return createFindings([]);
  if (locations.length > 0 && (topic === 'area' || !subjects.has('alone'))) return findAreaFacts(inquiry);
  const isAboutHere =
    topic === 'area' && !subjects.has('country') && (position !== null || !subjects.has('alone'));
  if (isAboutHere || subjects.has('goThere')) return findAreaFacts(inquiry);
  if (topic === 'area' || subjects.has('alone')) return findAdviceFacts(inquiry, 'travelling-alone');
  return subjects.has('bar') && findMatchingScam(inquiry) ? findScamFacts(inquiry) : createFindings([]);
}

function isAboutTicketPrice({ subjects, locations }: Inquiry): boolean {
  const isAboutStation =
    subjects.has('distance') || subjects.has('busStation') || locations.some(({ kind }) => kind !== 'city');
  return subjects.has('price') && subjects.has('publicTransport') && !subjects.has('taxi') && !isAboutStation;
}

function findTopicFacts(inquiry: Inquiry, topic: Topic): Findings {
  const { subjects, category, locations } = inquiry;
  // We have no prices except those of taxis.
  if (isAboutTicketPrice(inquiry)) return createFindings([]);
  if (isAboutAirportItself(inquiry)) {
    if (subjects.has('terminalStay') && category === null) return findAirportFacts(inquiry);
    // The word "airport" alone is enough for the classifier to select `fare`.
    if (topic === 'fare') return findTopicFacts(inquiry, category ? 'nearest' : 'other');
  }
  if (topic === 'fare') {
    const isAboutApps = subjects.has('rideApps') && !subjects.has('price');
    return isAboutApps ? findTransportAppFacts(inquiry, 'ride') : findFareFacts(inquiry);
  }
  if (category === 'atm' && subjects.has('safety'))
    return mergeFindings(findScamFacts(inquiry), findNearestFacts(inquiry, category));
  const isAboutNamedPlace =
    (subjects.has('distance') || subjects.has('whereIs') || topic === 'nearest') &&
    !subjects.has('unsupported') &&
    !subjects.has('exchange') &&
    (category === null || (category === 'landmark' && locations.some(({ kind }) => kind === 'place')));
  const isAboutSafety = topic === 'area' && (subjects.has('safety') || !subjects.has('distance'));
  const distanceFindings = isAboutNamedPlace && !isAboutSafety && findDistanceFacts(inquiry);
  if (distanceFindings) return distanceFindings;
  if (topic === 'plan' && subjects.has('goThere') && locations.some((location) => !('zones' in location)))
    return findAreaFacts(inquiry);
  if (topic === 'plan' && !subjects.has('unsupported')) return findPlanFacts(inquiry);
  if (topic === 'nearest' && (category || !subjects.has('exchange')))
    return findNearestFacts(inquiry, category);
  const activityFindings = findBySubject(inquiry, ACTIVITY_SUBJECTS);
  if (!activityFindings) return findGeneralFacts(inquiry, topic);
  return mergeFindings(
    locations.length > 0 && subjects.has('safety') && topic !== 'other' && findAreaFacts(inquiry),
    activityFindings,
  );
}

function isPhraseRequest({ subjects }: Inquiry, topic: Topic): boolean {
  if (subjects.has('wording')) return topic === 'phrase' || topic === 'other';
  // "How do I call an ambulance?" resembles a request for a phrase, but needs 112.
  return topic === 'phrase' && (subjects.has('translation') || !subjects.has('numbers'));
}

export function gatherFindings(inquiry: Inquiry, topic: Topic): Findings {
  const { figures, subjects } = inquiry;
  if (isPhraseRequest(inquiry, topic)) return findPhraseFacts(inquiry);
  const occupiedFindings = findInsideOccupiedFacts(inquiry) ?? findOccupiedFacts(inquiry, topic);
  if (occupiedFindings) return occupiedFindings;
  const isAboutRide = topic === 'fare' || figures.km !== null || subjects.has('taxi');
  if (figures.quoteGel !== null && isAboutRide) return findFareFacts(inquiry);
  if (topic === 'scam' && subjects.has('fareDispute')) return findScamFacts(inquiry);
  if (topic === 'scam') return findMishapFacts(inquiry) ?? findScamFacts(inquiry);
  const isAboutService = topic === 'nearest' && inquiry.category !== null && inquiry.category !== 'metro';
  if (!isAboutService)
    return (
      findMishapFacts(inquiry) ?? findBySubject(inquiry, SPECIFIC_SUBJECTS) ?? findTopicFacts(inquiry, topic)
    );
  const { numbers, medicines } = SPECIFIC_SUBJECTS;
  // The place that she asks for may differ from the one that the mishap suggests.
  return mergeFindings(
    findMishapFacts(inquiry),
    findBySubject(inquiry, { numbers, medicines }) ?? findTopicFacts(inquiry, topic),
  );
}
