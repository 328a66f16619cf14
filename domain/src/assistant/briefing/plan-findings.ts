import { getDistance } from 'geolib';
import type { Place } from '../../content/place';
import type { LatLng } from '../../geo/coordinates';
import type { Lang } from '../../language';
import { getDaytimeDarkness } from '../../map/darkness';
import type { NamedLocation } from '../locations/named-locations';
import { createMapAction, createScreenAction } from './actions';
import { explainMissingPosition, getOccupiedWarning, listSpecificLocations } from './area-findings';
import { createFindings, type Findings, formatList, type Inquiry } from './inquiry';
import { placeMessages } from './messages/places';
import { sortByDistance } from './nearest-findings';

type Sight = Place & Required<Pick<Place, 'sight'>>;

const MAX_STOP_COUNT = 4;
const TOWN_RADIUS_M = 12_000;
const LOCAL_RADIUS_M = 35_000;
const DAY_TRIP_RADIUS_M = 100_000;
/** One step of `rank` outweighs this much distance. */
const RANK_WEIGHT_M = 4000;
const MIN_EVENING_SCORE = 3;

function isSuitable({ atlas }: Inquiry, place: Sight, isAfterDark: boolean): boolean {
  const reading = atlas.readArea(place, 'night');
  if (reading.occupied || place.travelWarning) return false;
  if (!isAfterDark) return true;
  return (
    !place.sight.isDaylightOnly &&
    place.sight.kind !== 'museum' &&
    reading.kind !== 'unrated' &&
    reading.score >= MIN_EVENING_SCORE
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

function formatStop({ name, sight }: Sight, lang: Lang, isLocal: boolean): string {
  const t = placeMessages[lang];
  const notes = [isLocal && t.access[sight.access], sight.isDaylightOnly && t.daylightOnly].filter(Boolean);
  return notes.length > 0 ? `${name[lang]} — ${notes.join(', ')}` : name[lang];
}

export function findPlanFacts(inquiry: Inquiry): Findings {
  const { lang, subjects, period, now } = inquiry;
  const t = placeMessages[lang];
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
  const sights = listCandidates(inquiry, origin, location, isDayTrip).filter((place) =>
    isSuitable(inquiry, place, isAfterDark),
  );
  const museums = subjects.has('indoors')
    ? sights.filter(({ sight }) => sight.kind === 'museum' && !sight.isDaylightOnly)
    : [];
  const stops = orderStops((museums.length > 0 ? museums : sights).slice(0, MAX_STOP_COUNT), origin);
  const warning = getOccupiedWarning(inquiry, origin);
  if (stops.length === 0) return createFindings([isAfterDark ? t.noEveningSights : t.noSights, warning]);
  return createFindings(
    [
      formatList(
        isDayTrip ? t.dayTrips : t.plan(location?.name[lang]),
        stops.map((stop) => formatStop(stop, lang, !isDayTrip && location?.kind !== 'region')),
      ),
      warning,
      t.planAdvice,
    ],
    [
      ...stops.slice(0, 3).map((stop) => createMapAction('place', stop, lang)),
      createScreenAction('check-in', lang),
    ],
  );
}
