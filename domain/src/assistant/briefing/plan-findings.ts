import { getDistance } from 'geolib';
import type { Place } from '../../content/place';
import type { LatLng } from '../../geo/coordinates';
import type { Lang } from '../../language';
import { getDaytimeDarkness } from '../../map/darkness';
import { getScoreWord } from '../../map/score';
import { formatDistance } from '../../text/format';
import type { NamedLocation } from '../locations/named-locations';
import { createMapAction, createScreenAction } from './actions';
import { explainMissingPosition, getBorderWarning, listSpecificLocations } from './area-findings';
import { createFindings, type Findings, formatList, type Inquiry, mergeFindings } from './inquiry';
import { planMessages } from './messages/plan';
import { sortByDistance } from './nearest-findings';

type Sight = Place & Required<Pick<Place, 'sight'>>;

const MAX_STOP_COUNT = 4;
const TOWN_RADIUS_M = 12_000;
const LOCAL_RADIUS_M = 35_000;
const DAY_TRIP_RADIUS_M = 100_000;
/** One step of `rank` outweighs this much distance. */
const RANK_WEIGHT_M = 4000;
/** A sight with a lower score gets a caution by day and is omitted after dark. */
const MIN_ORDINARY_SCORE = 3;
const MAX_WALK_DISTANCE_M = 1200;

function isSuitable({ atlas }: Inquiry, place: Sight, isAfterDark: boolean): boolean {
  const reading = atlas.readArea(place, 'night');
  if (reading.occupied || place.travelWarning) return false;
  if (!isAfterDark) return true;
  return (
    !place.sight.isDaylightOnly &&
    place.sight.kind !== 'museum' &&
    reading.kind !== 'unrated' &&
    reading.score >= MIN_ORDINARY_SCORE
  );
}

function listCandidates(
  { content }: Inquiry,
  origin: LatLng,
  location: NamedLocation | undefined,
  isDayTrip: boolean,
): Sight[] {
  const sights = content.places.filter((place): place is Sight => place.sight !== undefined);
  const [minM, maxM] = isDayTrip ? [TOWN_RADIUS_M, DAY_TRIP_RADIUS_M] : [0, LOCAL_RADIUS_M];
  return sights
    .map((place) => ({ place, distanceM: getDistance(origin, place) }))
    .filter(({ place, distanceM }) =>
      location?.kind === 'region'
        ? place.sight.region === location.name.en
        : distanceM >= minM && distanceM <= maxM,
    )
    .map(({ place, distanceM }) => ({
      place,
      cost:
        distanceM === 0
          ? 0
          : distanceM +
            place.sight.rank * RANK_WEIGHT_M * (isDayTrip || location?.kind === 'region' ? 25 : 1),
    }))
    .sort((left, right) => left.cost - right.cost)
    .map(({ place }) => place);
}

/** Orders `stops` so that each is the nearest to the previous one. */
function orderStops(stops: Sight[], origin: LatLng): Sight[] {
  const [nearest, ...others] = sortByDistance(stops, origin);
  return nearest ? [nearest, ...orderStops(others, nearest)] : [];
}

/** Describes the way to a stop from `start`, which is the previous stop unless `isFirst`. */
function listTravelNotes(start: LatLng, stop: Sight, isFirst: boolean, lang: Lang): string[] {
  const t = planMessages[lang];
  const distanceM = getDistance(start, stop);
  if (distanceM === 0) return [];
  const distance = (isFirst ? t.fromStart : t.fromPrevious)(formatDistance(distanceM, lang));
  // A short straight line can cross a river or climb a hill, so the editor's `access` counts too.
  if (distanceM <= MAX_WALK_DISTANCE_M && stop.sight.access === 'walk') return [distance];
  return [distance, stop.sight.access === 'day-trip' ? t.halfDay : t.takeTaxi];
}

function formatStop({ atlas, lang }: Inquiry, stop: Sight, travelNotes: string[]): string {
  const t = planMessages[lang];
  const name = stop.name[lang];
  const kindName = t.kinds[stop.sight.kind];
  const reading = atlas.readArea(stop, 'day');
  const hasLowScore = reading.kind === 'inside' && reading.score < MIN_ORDINARY_SCORE;
  const notes = [
    !name.toLowerCase().includes(kindName) && kindName,
    ...travelNotes,
    stop.sight.isDaylightOnly && t.daylightOnly,
    hasLowScore && getScoreWord(reading.zone, 'day', lang).toLowerCase(),
  ].filter(Boolean);
  return notes.length > 0 ? `${name} — ${notes.join(' · ')}` : name;
}

function planOneDay(inquiry: Inquiry): Findings {
  const { lang, subjects, period, now } = inquiry;
  const t = planMessages[lang];
  const locations = listSpecificLocations(inquiry);
  // In "a day trip from Tbilisi to Mtskheta" the city is only the start.
  const location = locations.find(({ kind }) => kind !== 'city') ?? locations.at(-1);
  const origin = location?.position ?? inquiry.position;
  if (inquiry.hasUnknownPlace) return createFindings([t.noSights]);
  if (!origin) return explainMissingPosition(inquiry);

  const isDark = period === 'night' || getDaytimeDarkness(origin, now) === 'alreadyDark';
  const isAfterDark =
    subjects.has('night') || (isDark && !location && !subjects.has('tomorrow') && !subjects.has('dayTrip'));
  const isDayTrip = subjects.has('dayTrip') && (!location || location.kind === 'city');
  const sights = listCandidates(inquiry, origin, location, isDayTrip)
    .filter((place) => isSuitable(inquiry, place, isAfterDark))
    // The guides advise against roads between towns at night.
    .filter((place) => !isAfterDark || getDistance(origin, place) <= TOWN_RADIUS_M);
  const museums = subjects.has('indoors')
    ? sights.filter(({ sight }) => sight.kind === 'museum' && !sight.isDaylightOnly)
    : [];
  const stops = orderStops((museums.length > 0 ? museums : sights).slice(0, MAX_STOP_COUNT), origin);
  const warning = getBorderWarning(inquiry, origin);
  if (stops.length === 0) return createFindings([isAfterDark ? t.noEveningSights : t.noSights, warning]);
  const lines = stops.map((stop, index) => {
    const previous = isDayTrip ? undefined : stops[index - 1];
    // A region has no centre to start from, and a town's centre is too vague for a short walk.
    const isFirstLegKnown =
      !location || (location.kind !== 'region' && (isDayTrip || stop.sight.access !== 'walk'));
    const start = previous ?? (isFirstLegKnown ? origin : stop);
    return formatStop(inquiry, stop, listTravelNotes(start, stop, !previous, lang));
  });
  return createFindings(
    [formatList(isDayTrip ? t.dayTrips : t.heading(location?.name[lang]), lines), warning, t.advice],
    [
      ...stops.slice(0, 3).map((stop) => createMapAction('place', stop, lang)),
      createScreenAction('check-in', lang),
    ],
  );
}

export function findPlanFacts(inquiry: Inquiry): Findings {
  const { subjects, lang } = inquiry;
  const firstDay = planOneDay(inquiry);
  if (!subjects.has('severalDays')) return firstDay;
  const dayTrips = planOneDay({ ...inquiry, subjects: new Set([...subjects, 'dayTrip']) });
  if (dayTrips.actions.length === 0) return firstDay;
  // Both plans end with the same advice.
  const facts = firstDay.facts.filter((fact) => fact !== planMessages[lang].advice);
  return mergeFindings({ ...firstDay, facts }, dayTrips);
}
