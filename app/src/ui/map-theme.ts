import type { Score } from '@travel-safety/domain/content/zone';
import { useTheme } from './theme';

/** The same in both themes. `ink` is the colour of a number on `fill`. */
export const SCORE_COLORS: Record<Score, { fill: string; ink: string }> = {
  1: { fill: '#C2261F', ink: '#FFFFFF' },
  2: { fill: '#EE8A34', ink: '#17232B' },
  3: { fill: '#F2CB45', ink: '#17232B' },
  4: { fill: '#8CC56B', ink: '#17232B' },
  5: { fill: '#1B7F4E', ink: '#FFFFFF' },
};

const lightPalette = {
  abroad: '#E1DFD7',
  land: '#F4F1E8',
  water: '#A6CADD',
  park: '#E7E6DC',
  parkStipple: '#5C6B5C99',
  beach: '#F0E3C0',
  border: '#7C878E',
  railway: '#8E979C',
  path: '#8F8873',
  street: '#FFFFFF',
  mainRoad: '#FFFFFF',
  highway: '#FFFFFF',
  hasRoadCasing: true,
  streetCasing: '#D2CCBB',
  mainRoadCasing: '#B5AE9B',
  highwayCasing: '#98907C',
  occupied: '#A81D17',
  occupiedFill: '#A81D171F',
  halo: '#FBFAF4',
  text: '#17232B',
  mutedText: '#45535C',
  waterText: '#1F5675',
  zones: {
    1: { tint: '#D9382E', opacity: 0.34, edge: '#A81D17' },
    2: { tint: '#EE8A34', opacity: 0.36, edge: '#CF6D1C' },
    3: { tint: '#F2CB45', opacity: 0.3, edge: '#C9A227' },
    4: { tint: '#8CC56B', opacity: 0.3, edge: '#6AA850' },
    5: { tint: '#1F9A5E', opacity: 0.36, edge: '#1B7F4E' },
  },
  zoneEdgeWidth: 0.8,
  hasZoneBand: false,
};

export type MapPalette = typeof lightPalette;

const darkPalette: MapPalette = {
  abroad: '#090F15',
  land: '#121D27',
  water: '#14466A',
  park: '#0F1B22',
  parkStipple: '#7F9C9A73',
  beach: '#252E35',
  border: '#6F808B',
  railway: '#566877',
  path: '#73889A',
  street: '#36434E',
  mainRoad: '#4A5966',
  highway: '#5A6B79',
  hasRoadCasing: false,
  streetCasing: '#414F5B',
  mainRoadCasing: '#4A5966',
  highwayCasing: '#6B7D8C',
  occupied: '#FF9F96',
  occupiedFill: '#FF33552B',
  halo: '#121D27',
  text: '#F4F6F5',
  mutedText: '#C5D2DC',
  waterText: '#9CC9E4',
  // Dark yellow is olive and dark orange is brown. So the fills only lean away from slate, and the edge carries the score.
  zones: {
    1: { tint: '#FF3355', opacity: 0.22, edge: '#FF6157' },
    2: { tint: '#FF7A70', opacity: 0.12, edge: '#FF8F3D' },
    3: { tint: '#C8DCF0', opacity: 0.06, edge: '#E8CB5C' },
    4: { tint: '#6FE0B0', opacity: 0.08, edge: '#94D175' },
    5: { tint: '#10D8A0', opacity: 0.16, edge: '#2FC48A' },
  },
  zoneEdgeWidth: 1,
  hasZoneBand: true,
};

export function useMapPalette(): MapPalette {
  return useTheme().isDark ? darkPalette : lightPalette;
}
