import type { Zone } from '@travel-safety/domain/content/zone';
import type { LabelKind } from '@travel-safety/domain/map/scene/label-text';
import type { ScenePin } from '@travel-safety/domain/map/scene/pins';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import { getZoneScore, hasLittleInformation } from '@travel-safety/domain/map/score';
import type { Period } from '@travel-safety/domain/time/period';
import { type MapPalette, SCORE_COLORS } from '../ui/map-theme';

// The cartography that both map views share.

export const AREA_COLORS = {
  sea: 'water',
  land: 'land',
  park: 'park',
  beach: 'beach',
  water: 'water',
} as const;

export type AreaLayerId = keyof typeof AREA_COLORS;

// Both in drawing order. The minor lines go under the roads.
export const MINOR_LINE_LAYER_IDS = ['river', 'border', 'railway', 'path'] as const;
export const ROAD_LAYER_IDS = ['street', 'collector', 'mainRoad', 'highway'] as const;

const WIDTH_ZOOMS = [6, 10, 12, 14, 16, 18];

// Widths in dp at each of WIDTH_ZOOMS.
const LINE_STYLES = {
  river: { color: 'water', casing: 'water', widths: [0.6, 1.2, 1.6, 2.2, 4, 8] },
  border: { color: 'border', casing: 'border', widths: [1, 1.2, 1, 0.8, 0.8, 0.8] },
  path: { color: 'path', casing: 'path', widths: [1, 1, 1, 1, 1, 1.5] },
  railway: { color: 'railway', casing: 'railway', widths: [0.5, 0.7, 0.7, 0.8, 1.2, 1.6] },
  street: { color: 'street', casing: 'streetCasing', widths: [0, 0, 0.2, 1.2, 4, 13] },
  collector: { color: 'street', casing: 'streetCasing', widths: [0, 0.6, 1, 2.4, 6.5, 17] },
  mainRoad: { color: 'mainRoad', casing: 'mainRoadCasing', widths: [0.3, 0.9, 1.7, 3.8, 9, 22] },
  highway: { color: 'highway', casing: 'highwayCasing', widths: [0.8, 1.6, 2.4, 4.6, 10, 24] },
} as const;

export type LineLayerId = keyof typeof LINE_STYLES;

export interface LineStyle {
  color: string;
  /** The edge of a road. It is also the colour of a road drawn as a single line. */
  casingColor: string;
  width: number;
}

export function getLineStyle(layerId: LineLayerId, zoom: number, palette: MapPalette): LineStyle {
  const { color, casing, widths } = LINE_STYLES[layerId];
  const index = Math.max(
    1,
    WIDTH_ZOOMS.findIndex((stop) => stop >= zoom),
  );
  const [lowZoom = 0, highZoom = 0] = WIDTH_ZOOMS.slice(index - 1);
  const [lowWidth = 0, highWidth = 0] = widths.slice(index - 1);
  const width = lowWidth + ((highWidth - lowWidth) * (zoom - lowZoom)) / (highZoom - lowZoom);
  return { color: palette[color], casingColor: palette[casing], width };
}

export function getBackgroundColor(scene: Scene, palette: MapPalette): string {
  return scene.hasMapData ? palette.abroad : palette.land;
}

export function addOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export interface ZoneStyle {
  fill: string;
  edge: string;
  edgeWidth: number;
  /** A wider, fainter stroke inside the edge. */
  band?: string;
  badge: { text: string; fill: string; ink: string; outline: string };
}

/** A zone with little information is paler and has a hollow badge, so that it never looks confirmed safe. */
export function getZoneStyle(zone: Zone, period: Period, palette: MapPalette): ZoneStyle {
  const score = getZoneScore(zone, period);
  const { tint, opacity, edge } = palette.zones[score];
  const text = String(score);
  return hasLittleInformation(zone)
    ? {
        fill: addOpacity(tint, opacity / 2),
        edge: addOpacity(edge, 0.7),
        edgeWidth: 0.7 * palette.zoneEdgeWidth,
        badge: { text, fill: palette.halo, ink: palette.text, outline: edge },
      }
    : {
        fill: addOpacity(tint, opacity),
        edge,
        edgeWidth: palette.zoneEdgeWidth,
        band: palette.hasZoneBand ? addOpacity(edge, 0.14) : undefined,
        badge: { text, ...SCORE_COLORS[score], outline: palette.halo },
      };
}

/** Edges get thinner as the map zooms out, so that a town of small zones does not become a mesh of lines. */
export function getZoneEdgeScale(zoom: number): number {
  return Math.min(1.5, Math.max(0.5, (zoom - 10) / 4));
}

/** The outline is a soft band, because the line on the ground is not exact. */
export function getOccupiedStyle(
  zoom: number,
  palette: MapPalette,
): { fill: string; outline: string; width: number } {
  return {
    fill: palette.occupiedFill,
    outline: addOpacity(palette.occupied, 0.35),
    width: Math.max(1.5, zoom - 5),
  };
}

export function getLabelColor(kind: LabelKind, palette: MapPalette): string {
  if (kind === 'water') return palette.waterText;
  if (kind === 'occupied') return palette.occupied;
  return kind === 'zone' || kind === 'city' || kind === 'town' ? palette.text : palette.mutedText;
}

/** Returns the count of the other places in a cluster, or `null` for a single pin. */
export function getClusterText({ places }: ScenePin): string | null {
  return places.length > 1 ? `+${places.length - 1}` : null;
}
