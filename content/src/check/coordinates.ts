import type { Region } from '@travel-safety/domain/content/region';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';

type Bounds = [south: number, west: number, north: number, east: number];

// By region, because in western Georgia a swapped position often still lies inside the country's bounding box.
const REGION_BOUNDS: Record<Region, Bounds> = {
  Tbilisi: [41.6, 44.55, 41.9, 45.05],
  Adjara: [41.4, 41.5, 41.95, 42.65],
  Guria: [41.75, 41.65, 42.2, 42.7],
  Imereti: [41.75, 42.1, 42.65, 43.8],
  Kakheti: [41, 44.95, 42.6, 46.8],
  'Kvemo Kartli': [41.1, 43.7, 41.95, 45.4],
  'Mtskheta-Mtianeti': [41.7, 44.15, 42.8, 45.4],
  'Racha-Lechkhumi and Kvemo Svaneti': [42.3, 42.3, 43.05, 43.95],
  'Samegrelo-Zemo Svaneti': [42, 41.45, 43.3, 43.2],
  'Samtskhe-Javakheti': [41.05, 42.45, 42, 44.05],
  'Shida Kartli': [41.7, 43.35, 42.7, 44.65],
};
const ABKHAZIA_BOUNDS: Bounds[] = [
  [42.35, 39.8, 43.7, 41.55],
  [42.35, 41.55, 43.3, 42.2],
];
const GEORGIA_BOUNDS = [...Object.values(REGION_BOUNDS), ...ABKHAZIA_BOUNDS];

function isInBounds({ lat, lng }: LatLng, boundsList: Bounds[]): boolean {
  return boundsList.some(
    ([south, west, north, east]) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

/** Checks a position against `region`, or against the whole country when the record names none. */
export function describeCoordinateError({ lat, lng }: LatLng, region?: Region): string | undefined {
  const boundsList = region ? [REGION_BOUNDS[region]] : GEORGIA_BOUNDS;
  if (isInBounds({ lat, lng }, boundsList)) return undefined;
  return isInBounds({ lat: lng, lng: lat }, boundsList)
    ? `latitude ${lat} and longitude ${lng} are swapped`
    : `latitude ${lat}, longitude ${lng} is outside ${region ?? 'Georgia'}`;
}
