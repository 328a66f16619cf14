export const PLACE_CATEGORIES = [
  'police',
  'hospital',
  'clinic24',
  'pharmacy',
  'atm',
  'toilet',
  'metro',
  'landmark',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];
