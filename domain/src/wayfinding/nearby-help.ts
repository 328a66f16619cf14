import type { PlaceCategory } from '../content/place-category';
import type { Zone } from '../content/zone';
import type { LatLng } from '../geo/coordinates';
import type { Atlas } from '../map/atlas';
import type { MapPlace } from '../map/places';
import { getGeorgiaHour } from '../time/georgia-time';
import { MINUTE_MS } from '../time/units';
import { isAcrossBarrier } from './barriers';
import { findNearestSettlement, findRegionalLandmark, type Landmark, listNearbyPlaces } from './landmarks';
import { createWalkPlanner, getWalkingMinutes, type Guidance } from './walk';
import { selectWalkingProfile } from './walking-costs';

const NEARBY_RADIUS_M = 2000;
const DISTANT_RADIUS_M = 30_000;
// Bounds the route searches for one group where a river or a railway makes every walk long.
const MAX_CANDIDATE_COUNT = 6;
// The Tbilisi metro runs from 06:00 to midnight.
const METRO_OPENING_HOUR = 6;

const HELP_GROUPS: PlaceCategory[][] = [['police'], ['hospital', 'clinic24'], ['pharmacy'], ['metro']];
const DISTANT_HELP_CATEGORIES: PlaceCategory[] = ['police', 'hospital', 'clinic24', 'pharmacy'];

export interface HelpOption {
  place: MapPlace;
  guidance: Guidance;
}

export interface NearbyHelp {
  /** The editor's nearest place of each kind, by walking distance. Straight lines follow routes. */
  editorOptions: HelpOption[];
  /** The same from the map data. */
  unconfirmedOptions: HelpOption[];
  nearestOption?: HelpOption;
  /** True when no help is known within NEARBY_RADIUS_M. The options are then the nearest of any kind. */
  isRemote: boolean;
  /** Set when `isRemote` and she is inside a zone, such as an airport, which she should not leave for a village. */
  currentZone?: Zone;
  /** Set when `isRemote` and she is in no zone: the nearest village, town or sight, where there may be people. */
  fallbackLandmark?: Landmark;
}

function isMetroOpen(instant: Date): boolean {
  return getGeorgiaHour(instant) >= METRO_OPENING_HOUR;
}

function isEditorPlace({ place }: { place: MapPlace }): boolean {
  return place.mapDataAsOf === undefined;
}

function compareOptions({ guidance: first }: HelpOption, { guidance: second }: HelpOption): number {
  return (
    Number(first.kind === 'straight') - Number(second.kind === 'straight') ||
    first.distanceM - second.distanceM
  );
}

/** Only the metro's hours are known well enough to tell. */
export function isClosedOnArrival(place: MapPlace, distanceM: number, now: Date): boolean {
  const arrival = new Date(now.getTime() + getWalkingMinutes(distanceM) * MINUTE_MS);
  return place.category === 'metro' && !isMetroOpen(arrival);
}

function findFallback(atlas: Atlas, origin: LatLng): Pick<NearbyHelp, 'currentZone' | 'fallbackLandmark'> {
  const reading = atlas.readArea(origin, 'day');
  if (reading.kind === 'inside') return { currentZone: reading.zone };
  const landmarks = [findNearestSettlement(atlas, origin), findRegionalLandmark(atlas, origin)];
  return {
    fallbackLandmark: landmarks.find(
      (landmark) => landmark && !isAcrossBarrier(atlas.tiles, origin, landmark),
    ),
  };
}

export function findNearbyHelp(atlas: Atlas, origin: LatLng, now: Date): NearbyHelp {
  const planWalk = createWalkPlanner(atlas, origin);
  const profile = selectWalkingProfile(origin, now);

  /** `candidates` are sorted by straight distance, which no walk can beat, so the search can stop early. */
  function selectNearest(candidates: { place: MapPlace; distanceM: number }[]): HelpOption[] {
    let nearest: HelpOption | undefined;
    for (const { place, distanceM } of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
      if (nearest?.guidance.kind === 'route' && nearest.guidance.distanceM <= distanceM) break;
      const guidance = planWalk(place, profile);
      if (guidance.kind === 'refused') continue;
      const option = { place, guidance };
      if (!nearest || compareOptions(option, nearest) < 0) nearest = option;
    }
    return nearest && !isClosedOnArrival(nearest.place, nearest.guidance.distanceM, now) ? [nearest] : [];
  }

  function listOptions(categories: PlaceCategory[], radiusM: number): HelpOption[] {
    const candidates = listNearbyPlaces(atlas, origin, categories, radiusM);
    return [
      ...selectNearest(candidates.filter(isEditorPlace)),
      ...selectNearest(candidates.filter((candidate) => !isEditorPlace(candidate))),
    ];
  }

  const groups = HELP_GROUPS.filter((categories) => isMetroOpen(now) || !categories.includes('metro'));
  const nearbyOptions = groups.flatMap((categories) => listOptions(categories, NEARBY_RADIUS_M));
  const isRemote = nearbyOptions.length === 0;
  const options = (isRemote ? listOptions(DISTANT_HELP_CATEGORIES, DISTANT_RADIUS_M) : nearbyOptions).sort(
    compareOptions,
  );
  return {
    editorOptions: options.filter(isEditorPlace),
    unconfirmedOptions: options.filter((option) => !isEditorPlace(option)),
    nearestOption: options[0],
    isRemote,
    ...(isRemote && findFallback(atlas, origin)),
  };
}
