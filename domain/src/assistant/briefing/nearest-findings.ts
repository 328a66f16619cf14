import { getDistance } from 'geolib';
import type { PlaceCategory } from '../../content/place-category';
import type { LatLng } from '../../geo/coordinates';
import { formatOpeningHours } from '../../map/opening-hours';
import { CATEGORY_NAMES, type MapPlace } from '../../map/places';
import { EMERGENCY_NUMBER } from '../../sos/emergency-number';
import { formatDistance } from '../../text/format';
import { formatHeading, getSafeBearing } from '../../wayfinding/bearing';
import { planStraightWalk } from '../../wayfinding/walk';
import { createDialAction, createMapAction } from './actions';
import { explainMissingPosition, getBorderWarning, listSpecificLocations } from './area-findings';
import { createFindings, type Findings, formatList, type Inquiry } from './inquiry';
import { placeMessages } from './messages/places';

const LISTED_PLACE_COUNT = 3;
const MAX_CLOSE_DISTANCE_M = 5000;
const MAX_METRO_DISTANCE_M = 20_000;
const HELP_CATEGORIES = ['police', 'hospital', 'pharmacy'] as const;
/** The length of a degree of longitude in Georgia, in degrees of latitude. */
const LONGITUDE_SCALE = 0.743;

/** Sorts by squared planar distance, which is much cheaper than a geodesic for thousands of places. */
export function sortByDistance<Item extends LatLng>(items: Item[], origin: LatLng): Item[] {
  return items
    .map((item) => ({
      item,
      distance: (item.lat - origin.lat) ** 2 + ((item.lng - origin.lng) * LONGITUDE_SCALE) ** 2,
    }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ item }) => item);
}

function mergeClinicCategory(category: PlaceCategory): Exclude<PlaceCategory, 'clinic24'> {
  return category === 'clinic24' ? 'hospital' : category;
}

function needsOpenPlace({ period, subjects }: Inquiry): boolean {
  return period === 'night' || subjects.has('openNow');
}

function listNearest(inquiry: Inquiry, category: PlaceCategory, origin: LatLng): MapPlace[] {
  const { atlas, content } = inquiry;
  // The map data's hospitals include dental and cosmetic clinics, so only the editor's are named.
  const candidates = category === 'hospital' || category === 'landmark' ? content.places : atlas.places;
  const places = sortByDistance(
    candidates.filter((place) => mergeClinicCategory(place.category) === category && !place.terminal),
    origin,
  );
  const alwaysOpen = needsOpenPlace(inquiry) && places.find(({ hours }) => hours === '24/7');
  const preferred =
    alwaysOpen && getDistance(origin, alwaysOpen) <= MAX_CLOSE_DISTANCE_M * 2 ? [alwaysOpen] : [];
  const listed = [...new Set([...preferred, ...places.slice(0, LISTED_PLACE_COUNT)])].slice(
    0,
    LISTED_PLACE_COUNT,
  );
  return sortByDistance(listed, origin)
    .filter(
      (place, index) =>
        index === 0 || place === preferred[0] || getDistance(origin, place) <= MAX_CLOSE_DISTANCE_M,
    )
    .filter((place) => getSafeBearing(atlas, origin, place) !== null);
}

function formatWay({ atlas, lang }: Inquiry, origin: LatLng, place: MapPlace): string {
  const distance = formatDistance(getDistance(origin, place), lang);
  const walk = planStraightWalk(atlas, origin, place);
  return walk.kind === 'straight'
    ? `${distance} ${formatHeading(walk.headingDegrees, lang)}`
    : `${distance}. ${placeMessages[lang].refusals[walk.reason]}`;
}

function formatPlace(inquiry: Inquiry, place: MapPlace, origin: LatLng): string {
  const { lang } = inquiry;
  const details = [
    formatWay(inquiry, origin, place),
    place.address?.[lang],
    // A care note states the hours itself, and which services they apply to.
    place.careNote?.[lang] ?? (place.hours && formatOpeningHours(place.hours, lang)),
    place.category === 'pharmacy' &&
      !place.hours &&
      needsOpenPlace(inquiry) &&
      placeMessages[lang].hoursUnknown,
  ];
  return `${place.name[lang]} — ${details.filter(Boolean).join(' · ')}`;
}

/** Answers "how far is X". Returns `null` when no location is named. */
export function findDistanceFacts(inquiry: Inquiry): Findings | null {
  const { lang, position } = inquiry;
  const locations = listSpecificLocations(inquiry);
  const destination = locations.at(-1);
  if (!destination) return null;
  const t = placeMessages[lang];
  const start = locations.length > 1 ? locations[0] : undefined;
  const origin = start?.position ?? position;
  const name = destination.name[lang];
  const walk = origin && planStraightWalk(inquiry.atlas, origin, destination.position);
  return createFindings(
    [
      origin
        ? t.distance(name, formatDistance(getDistance(origin, destination.position), lang), start?.name[lang])
        : t.onMap(name),
      walk?.kind === 'refused' && t.refusals[walk.reason],
      getBorderWarning(inquiry, destination.position),
    ],
    [
      destination.kind === 'place' && createMapAction('place', destination.place, lang),
      destination.kind === 'zone' && createMapAction('zone', destination.zone, lang),
    ],
  );
}

/** With `askedCategory` null, lists the nearest place of each help category. */
export function findNearestFacts(inquiry: Inquiry, askedCategory: PlaceCategory | null): Findings {
  const { lang, position, atlas, period } = inquiry;
  const t = placeMessages[lang];
  if (!askedCategory && inquiry.subjects.has('unsupported')) return createFindings([t.categories]);
  const reading = position && atlas.readArea(position, period);
  // Her own position is more exact than the name of the city that she is in.
  const location = listSpecificLocations(inquiry).find(
    (named) =>
      !('zones' in named && reading && reading.kind !== 'unrated' && named.zones.includes(reading.zone)),
  );
  const origin = location?.position ?? position;
  if (!origin) return explainMissingPosition(inquiry);

  const category = askedCategory && mergeClinicCategory(askedCategory);
  const places = category
    ? listNearest(inquiry, category, origin)
    : HELP_CATEGORIES.flatMap((each) => listNearest(inquiry, each, origin).slice(0, 1));
  if (category === 'metro' && places.every((place) => getDistance(origin, place) > MAX_METRO_DISTANCE_M))
    return createFindings([t.noMetro]);
  const lines = places.map(
    (place) =>
      (category || place.name[lang].includes(CATEGORY_NAMES[place.category][lang])
        ? ''
        : `${CATEGORY_NAMES[place.category][lang]}: `) + formatPlace(inquiry, place, origin),
  );
  const isUrgent = category === 'police' || category === 'hospital';
  const hasBlockedLine = places.some((place) => planStraightWalk(atlas, origin, place).kind === 'refused');
  return createFindings(
    [
      places.every((place) => getDistance(origin, place) > MAX_CLOSE_DISTANCE_M) && t.noneClose,
      lines.length > 0 &&
        formatList(t.heading(category ? t.nearest[category] : t.helpPoints, location?.name[lang]), lines),
      hasBlockedLine && t.longerByRoad,
      getBorderWarning(inquiry, origin),
      isUrgent && t.emergency,
      category === 'pharmacy' && t.checkHours,
      !category && t.categories,
    ],
    [
      isUrgent && createDialAction(EMERGENCY_NUMBER),
      ...places.map((place) => createMapAction('place', place, lang)),
    ],
  );
}
