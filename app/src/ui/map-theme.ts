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
  park: '#D2E0D2',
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
  halo: '#FBFAF4',
  text: '#17232B',
  mutedText: '#45535C',
  waterText: '#1F5675',
  zoneOpacity: 0.36,
  zoneTints: { 1: '#D9382E', 2: '#EE8A34', 3: '#F2CB45', 4: '#8CC56B', 5: '#1F9A5E' },
  zoneOutlines: { 1: '#A81D17', 2: '#C4661A', 3: '#B8931C', 4: '#5E9A45', 5: '#1B7F4E' },
};

export type MapPalette = typeof lightPalette;

const darkPalette: MapPalette = {
  abroad: '#0A0F13',
  land: '#151E24',
  water: '#17435F',
  park: '#182A27',
  beach: '#33332B',
  border: '#6F808B',
  railway: '#6F808B',
  path: '#8696A0',
  // Translucent, so that a road takes the hue of its zone.
  street: '#FFFFFF2E',
  mainRoad: '#FFFFFF45',
  highway: '#FFFFFF54',
  hasRoadCasing: false,
  streetCasing: '#525F66',
  mainRoadCasing: '#5F6D76',
  highwayCasing: '#7A878F',
  occupied: '#FF9F96',
  halo: '#141D23',
  text: '#F4F6F5',
  mutedText: '#D0D9DE',
  waterText: '#9CC9E4',
  zoneOpacity: 0.22,
  // More saturated, because a pale tint turns grey on dark ground.
  zoneTints: { 1: '#FF3B30', 2: '#FF6F14', 3: '#FFC400', 4: '#5CD463', 5: '#00C878' },
  zoneOutlines: { 1: '#F0665C', 2: '#EE8A34', 3: '#D9B840', 4: '#8CC56B', 5: '#45B981' },
};

export function useMapPalette(): MapPalette {
  return useTheme().isDark ? darkPalette : lightPalette;
}
