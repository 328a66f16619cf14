import KDBush from 'kdbush';
import type { PlaceCategory } from '../../content/place-category';
import type { MapPlace } from '../places';
import type { Box, Point } from '../planar';
import { projectPoint } from '../projection';

/** In world pixels at zoom 0. */
export interface PlacePoint extends Point {
  place: MapPlace;
}

export interface PlaceGroup {
  category: PlaceCategory;
  /** The zoom from which the group is shown when no filter is set. */
  minZoom: number;
  /** Returns the places in `box`, most important first. */
  searchPlaces(box: Box): PlacePoint[];
}

type Origin = 'editor' | 'mapData';

// Most important first: a cluster shows the symbol of its first member.
const GROUP_RULES: [category: PlaceCategory, origin: Origin, minZoom: number][] = [
  ['police', 'editor', 12.5],
  ['clinic24', 'editor', 12],
  ['hospital', 'editor', 12.5],
  ['metro', 'editor', 13.5],
  ['metro', 'mapData', 13.5],
  ['landmark', 'editor', 0],
  ['police', 'mapData', 13.5],
  ['hospital', 'mapData', 14],
  ['pharmacy', 'editor', 14],
  ['pharmacy', 'mapData', 15.5],
  ['atm', 'editor', 15],
  ['toilet', 'editor', 15],
  ['landmark', 'mapData', 15.5],
  ['atm', 'mapData', 16],
  ['toilet', 'mapData', 16],
];

const DEFAULT_RANK = 3;

function indexPlaces(places: MapPlace[]): PlaceGroup['searchPlaces'] {
  const points = places
    .sort((first, second) => (first.sight?.rank ?? DEFAULT_RANK) - (second.sight?.rank ?? DEFAULT_RANK))
    .map((place): PlacePoint => {
      const { x, y } = projectPoint(place, 0);
      return { x, y, place };
    });
  const index = new KDBush(points.length);
  for (const { x, y } of points) index.add(x, y);
  index.finish();
  return (box) => {
    const matches: PlacePoint[] = [];
    // A typed array sorts numbers natively, without a comparator call for each pair.
    new Uint32Array(index.range(box.minX, box.minY, box.maxX, box.maxY))
      .sort()
      .forEach((pointIndex) => matches.push(points[pointIndex] as PlacePoint));
    return matches;
  };
}

/** Each group builds its index on its first search. */
export function groupPlaces(places: MapPlace[]): PlaceGroup[] {
  const placesByOrigin: Record<Origin, Partial<Record<PlaceCategory, MapPlace[]>>> = {
    editor: {},
    mapData: {},
  };
  for (const place of places) {
    (placesByOrigin[place.mapDataAsOf === undefined ? 'editor' : 'mapData'][place.category] ??= []).push(
      place,
    );
  }
  return GROUP_RULES.map(([category, origin, minZoom]) => {
    const members = placesByOrigin[origin][category] ?? [];
    let search: PlaceGroup['searchPlaces'] | undefined;
    return {
      category,
      minZoom,
      searchPlaces: (box) => (search ??= indexPlaces(members))(box),
    };
  });
}
