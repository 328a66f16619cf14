import { getDistance } from 'geolib';
import { getTimes } from 'suncalc';
import type { Zone } from '../../content/zone';
import { formatCoordinates, type LatLng } from '../../geo/coordinates';
import type { Lang } from '../../language';
import { getDaytimeDarkness } from '../../map/darkness';
import { isNearRussianBorder } from '../../map/russian-border';
import { getScoreWord, getZoneScore, hasLittleInformation } from '../../map/score';
import { formatDistance, formatGeorgiaTime } from '../../text/format';
import type { Period } from '../../time/period';
import type { NamedLocation } from '../locations/named-locations';
import { createMapAction, createScreenAction } from './actions';
import { findAdvicePoints } from './guide-findings';
import { createFindings, type Findings, formatList, type Inquiry, mergeFindings } from './inquiry';
import { areaMessages } from './messages/area';

const MAX_LISTED_ZONES = 4;
const SAME_TOWN_DISTANCE_M = 25_000;
const MAX_LOW_SCORE = 2;
const MAX_COMPARED_LOCATIONS = 2;

export function explainMissingPosition({ isAbroad, lang }: Inquiry): Findings {
  return createFindings([isAbroad ? areaMessages[lang].abroad : areaMessages[lang].noPosition]);
}

export function getBorderWarning({ atlas, period, lang }: Inquiry, position: LatLng): string | null {
  if (atlas.readArea(position, period).occupied) return areaMessages[lang].nearOccupied;
  return isNearRussianBorder(atlas, position) ? areaMessages[lang].nearRussia : null;
}

function formatZoneAndTown({ name, town }: Zone, lang: Lang): string {
  return name.en.includes(town.en) ? name[lang] : `${name[lang]}, ${town[lang]}`;
}

function formatScores(zone: Zone, firstPeriod: Period, lang: Lang): string {
  const t = areaMessages[lang];
  const formatScore = (period: Period, periodName = t.periods[period]): string =>
    t.score(periodName, getZoneScore(zone, period), getScoreWord(zone, period, lang).toLowerCase());
  if (zone.dayScore === zone.nightScore) return formatScore(firstPeriod, t.bothPeriods);
  return `${formatScore(firstPeriod)}, ${formatScore(firstPeriod === 'day' ? 'night' : 'day')}`;
}

/** With `currentLocation`, the scores are introduced as those of the place where she is. */
function describeZone(inquiry: Inquiry, zone: Zone, position: LatLng, currentLocation?: string): Findings {
  const { lang, period, now, subjects } = inquiry;
  const t = areaMessages[lang];
  const scores = formatScores(zone, period, lang);
  const isDistant = inquiry.position && getDistance(inquiry.position, position) > SAME_TOWN_DISTANCE_M;
  const darkness = period === 'day' && !subjects.has('day') && getDaytimeDarkness(position, now);
  return createFindings(
    [
      currentLocation
        ? `${t.here(currentLocation)} ${t.estimateHere(scores)}`
        : t.estimate(isDistant ? formatZoneAndTown(zone, lang) : zone.name[lang], scores),
      darkness && t.darkness[darkness],
      (period === 'night' || darkness) && zone.nightScore <= MAX_LOW_SCORE && t.avoidWalking,
      hasLittleInformation(zone) && t.littleInformation,
      getBorderWarning(inquiry, position),
      zone.notes[lang],
    ],
    [createMapAction('zone', zone, lang)],
  );
}

function describePosition(inquiry: Inquiry, position: LatLng, unratedText: string): Findings {
  const { atlas, period, lang } = inquiry;
  const reading = atlas.readArea(position, period);
  if (reading.kind === 'unrated') return createFindings([unratedText, getBorderWarning(inquiry, position)]);
  const caveat =
    reading.kind === 'approximate' && areaMessages[lang].approximate(formatDistance(reading.distanceM, lang));
  return mergeFindings(createFindings([caveat]), describeZone(inquiry, reading.zone, position));
}

function formatScoreRange(zones: Zone[], period: Period): string {
  const scores = zones.map((zone) => getZoneScore(zone, period));
  return [...new Set([Math.min(...scores), Math.max(...scores)])].join('–');
}

function describeZoneGroup(
  { lang, subjects, period: askedPeriod }: Inquiry,
  name: string,
  zones: Zone[],
): Findings {
  const t = areaMessages[lang];
  // Where to stay depends on the walk home.
  const period = subjects.has('safestAreas') ? 'night' : askedPeriod;
  const getScore = (zone: Zone): number => getZoneScore(zone, period);
  const knownZones = zones.filter((zone) => !hasLittleInformation(zone));
  const bestScore = Math.max(...knownZones.map(getScore));
  const highest = knownZones
    .filter((zone) => getScore(zone) === bestScore)
    .sort((left, right) => right.dayScore - left.dayScore)
    .slice(0, MAX_LISTED_ZONES);
  const lowest = knownZones
    .filter((zone) => getScore(zone) < bestScore)
    .sort((left, right) => getScore(left) - getScore(right))
    .slice(0, MAX_LISTED_ZONES);
  const joinNames = (listed: Zone[]): string => listed.map((zone) => zone.name[lang]).join('; ');
  return createFindings(
    [
      t.range(name, formatScoreRange(zones, 'day'), formatScoreRange(zones, 'night')),
      highest.length > 0 &&
        !subjects.has('worstAreas') &&
        t.highest(t.periods[period], bestScore, joinNames(highest)),
      lowest.length > 0 && t.lowest(t.periods[period], joinNames(lowest)),
      knownZones.length === 0 && t.littleInformation,
    ],
    (subjects.has('safestAreas') ? highest : lowest)
      .slice(0, 2)
      .map((zone) => createMapAction('zone', zone, lang)),
  );
}

function describeLocation(inquiry: Inquiry, location: NamedLocation): Findings {
  const t = areaMessages[inquiry.lang];
  const name = location.name[inquiry.lang];
  if ('zones' in location) return describeZoneGroup(inquiry, name, location.zones);
  if (location.kind === 'zone') return describeZone(inquiry, location.zone, location.position);
  const isInZone = inquiry.atlas.readArea(location.position, inquiry.period).kind === 'inside';
  const sight = location.kind === 'place' ? location.place.sight : undefined;
  // A question that mentions the mountains gets their article as well.
  const needsHikingAdvice = sight?.kind === 'hike' && !inquiry.subjects.has('mountains');
  return mergeFindings(
    createFindings([location.kind === 'mapped' && isInZone && t.surroundingZone(name)]),
    describePosition(inquiry, location.position, t.unrated(name)),
    createFindings([sight?.isDaylightOnly && t.daylightOnly]),
    needsHikingAdvice && findAdvicePoints(inquiry, 'hike alone'),
  );
}

/** Compares the zones of the city that she is in. Returns `null` elsewhere. */
function describeCurrentCity(inquiry: Inquiry, position: LatLng): Findings | null {
  const reading = inquiry.atlas.readArea(position, inquiry.period);
  if (reading.kind === 'unrated') return null;
  const { town } = reading.zone;
  const zones = inquiry.content.zones.filter((zone) => zone.town.en === town.en);
  return zones.length > 1 ? describeZoneGroup(inquiry, town[inquiry.lang], zones) : null;
}

/** Omits a city or region that only qualifies another name: "Vake, Tbilisi". */
export function listSpecificLocations({ locations, atlas, period }: Inquiry): NamedLocation[] {
  const namedZones = locations.flatMap((location) => {
    if ('zones' in location) return [];
    const reading = atlas.readArea(location.position, period);
    return reading.kind === 'unrated' ? [] : [reading.zone];
  });
  return locations.filter(
    (location) => !('zones' in location && location.zones.some((zone) => namedZones.includes(zone))),
  );
}

export function findAreaFacts(inquiry: Inquiry): Findings {
  const { position, subjects, lang } = inquiry;
  const locations = listSpecificLocations(inquiry).slice(0, MAX_COMPARED_LOCATIONS);
  if (locations.length > 0)
    return mergeFindings(...locations.map((location) => describeLocation(inquiry, location)));
  if (inquiry.hasUnknownPlace) return createFindings([areaMessages[lang].unknownPlace]);
  if (!position) return explainMissingPosition(inquiry);
  const isComparison = subjects.has('safestAreas') || subjects.has('worstAreas');
  const cityFindings = isComparison && describeCurrentCity(inquiry, position);
  if (cityFindings) return cityFindings;
  // Says whose score follows, because she may have named a place that we do not know.
  const reading = inquiry.atlas.readArea(position, inquiry.period);
  const description = subjects.has('whereAmI') ? inquiry.description : undefined;
  if (reading.kind === 'inside')
    return describeZone(
      inquiry,
      reading.zone,
      position,
      description ?? formatZoneAndTown(reading.zone, lang),
    );
  return mergeFindings(
    createFindings([description && areaMessages[lang].here(description)]),
    describePosition(inquiry, position, areaMessages[lang].unratedHere),
  );
}

export function findPositionFacts(inquiry: Inquiry): Findings {
  const { position, lang } = inquiry;
  return mergeFindings(
    findAreaFacts({ ...inquiry, locations: [], hasUnknownPlace: false }),
    createFindings([position && areaMessages[lang].coordinates(formatCoordinates(position))]),
  );
}

export function findSunsetFacts(inquiry: Inquiry): Findings {
  const { locations, now, lang } = inquiry;
  const position = locations[0]?.position ?? inquiry.position;
  const sunset = position && getTimes(now, position.lat, position.lng).sunset;
  return mergeFindings(
    createFindings([sunset && areaMessages[lang].sunset(formatGeorgiaTime(sunset, lang))]),
    findAreaFacts({ ...inquiry, period: 'night' }),
  );
}

export function findTonightFacts(inquiry: Inquiry): Findings {
  const { lang, position, locations } = inquiry;
  const t = areaMessages[lang];
  const area = findAreaFacts({ ...inquiry, period: 'night' });
  const rules = createFindings([formatList(t.tonight, t.nightRules)], [createScreenAction('check-in', lang)]);
  return position || locations.length > 0 ? mergeFindings(area, rules) : mergeFindings(rules, area);
}
