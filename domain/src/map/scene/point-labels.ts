import type { OccupiedArea } from '../../content/occupied-area';
import type { Zone } from '../../content/zone';
import type { Lang, LocalizedText } from '../../language';
import { createScreenTransform, toScreenPoint, type Viewport } from '../camera';
import { CATEGORY_NAMES } from '../places';
import { isInBox, isInRing, type Point } from '../planar';
import type { LabelLayout } from './label-layout';
import { type LabelKind, measureLabel, wrapLabel } from './label-text';
import { type Outline, OUTLINE_UNIT_ZOOM } from './outline';
import { PIN_RADIUS, type ScenePin } from './pins';
import type { SceneLayer } from './tile-source';

export interface LabelContext {
  layout: LabelLayout;
  viewport: Viewport;
  lang: Lang;
}

export const SCORE_BADGE_SIZE = 20;

const MIN_ZONE_BADGE_ZOOM = 11;
const NARROW_LINE_LENGTH = 12;
const MIN_PLACE_NAME_ZOOM = { editor: 15.2, mapData: 16.5 };
const MAX_SETTLEMENT_COUNT = 60;
const MAX_NAMED_PIN_COUNT = 50;

const SETTLEMENT_ZOOMS = {
  city: { min: 0, max: 11.5 },
  town: { min: 7.3, max: 13 },
  district: { min: 13, max: 16 },
  village: { min: 10.5, max: 17 },
};

const DO_NOT_TRAVEL: LocalizedText = { en: 'Do not travel', ka: 'არ გაემგზავროთ', ru: 'Не ездите сюда' };
const BLACK_SEA = { lat: 42.05, lng: 40.45, name: { en: 'Black Sea', ka: 'შავი ზღვა', ru: 'Чёрное море' } };

// Unit steps from an anchor, in order of preference.
const SIDE_STEPS: Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const CORNER_STEPS: Point[] = [
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
];

function offsetPoint(anchor: Point, steps: Point[], stepX: number, stepY: number): Point[] {
  return steps.map(({ x, y }) => ({ x: anchor.x + x * stepX, y: anchor.y + y * stepY }));
}

function describeLabel(
  kind: LabelKind,
  id: string,
  lines: string[],
): { key: string; kind: LabelKind; lines: string[]; width: number; height: number } {
  const { width, height } = measureLabel(kind, lines);
  return { key: `${kind}:${id}`, kind, lines, width, height };
}

export function addSeaLabel({ layout, viewport, lang }: LabelContext): void {
  layout.addLabelAt(
    [toScreenPoint(viewport, BLACK_SEA)],
    describeLabel('water', 'sea', [BLACK_SEA.name[lang]]),
  );
}

export function addOccupiedLabels(
  { layout, viewport, lang }: LabelContext,
  outlines: Outline<OccupiedArea>[],
): void {
  const toScreen = createScreenTransform(viewport, OUTLINE_UNIT_ZOOM);
  for (const { area, anchor } of outlines) {
    const nameLines = viewport.zoom >= 7.5 ? wrapLabel(area.name[lang]) : [];
    const label = describeLabel('occupied', area.id, [...nameLines, DO_NOT_TRAVEL[lang]]);
    const centre = toScreen(anchor);
    layout.addLabelAt([centre, ...offsetPoint(centre, SIDE_STEPS, 12, 12)], label);
  }
}

/** Labels each zone with its score badge, and also with its name where that fits. */
export function addZoneLabels({ layout, viewport, lang }: LabelContext, outlines: Outline<Zone>[]): void {
  if (viewport.zoom < MIN_ZONE_BADGE_ZOOM) return;
  const toScreen = createScreenTransform(viewport, OUTLINE_UNIT_ZOOM);
  const scale = 2 ** (viewport.zoom - OUTLINE_UNIT_ZOOM);
  for (const { area: zone, box, anchor, segments } of outlines) {
    const [width, height] = [box.maxX - box.minX, box.maxY - box.minY];
    const sizePx = Math.sqrt(width * height) * scale;
    if (sizePx < 1.5 * SCORE_BADGE_SIZE) continue;

    const centres = [
      anchor,
      ...offsetPoint(anchor, SIDE_STEPS, width / 8, height / 8),
      ...offsetPoint(anchor, CORNER_STEPS, width / 6, height / 6),
      ...offsetPoint(anchor, SIDE_STEPS, width / 4, height / 4),
    ]
      .filter((point) => isInRing(point, segments))
      .map(toScreen);
    const name = zone.name[lang];
    for (const lines of [wrapLabel(name), wrapLabel(name, NARROW_LINE_LENGTH), []]) {
      const label = describeLabel('zone', zone.id, lines);
      if (lines.length > 0 && sizePx < Math.max(label.width, 4 * SCORE_BADGE_SIZE)) continue;
      const size = {
        width: Math.max(label.width, SCORE_BADGE_SIZE),
        height: label.height + SCORE_BADGE_SIZE,
      };
      if (layout.addLabelAt(centres, { ...label, ...size, zone })) break;
    }
  }
}

export function addSettlementLabels(
  { layout, viewport }: LabelContext,
  kind: keyof typeof SETTLEMENT_ZOOMS,
  layer: SceneLayer | undefined,
  names: string[],
): void {
  if (!layer || viewport.zoom < SETTLEMENT_ZOOMS[kind].min || viewport.zoom >= SETTLEMENT_ZOOMS[kind].max)
    return;
  const toScreen = createScreenTransform(viewport, layer.unitZoom);
  // Only a city or a town is large enough to be named from beside a pin.
  const isMovable = kind === 'city' || kind === 'town';
  const maxLabelCount = layout.labels.length + MAX_SETTLEMENT_COUNT;
  // The most populous first.
  const settlements = layer.batches.flat().sort((first, second) => second.length - first.length);
  for (const { coordinates, nameIndex } of settlements) {
    if (layout.labels.length === maxLabelCount) return;
    const anchor = toScreen({ x: coordinates[0] as number, y: coordinates[1] as number });
    if (!(isMovable ? isInBox(anchor, layout.bounds) : layout.isPointFree(anchor))) continue;
    const name = names[nameIndex] as string;
    const label = describeLabel(kind, name, wrapLabel(name));
    const sides = offsetPoint(
      anchor,
      SIDE_STEPS,
      label.width / 2 + PIN_RADIUS + 8,
      label.height / 2 + PIN_RADIUS + 8,
    );
    layout.addLabelAt(isMovable ? [anchor, ...sides] : [anchor], label);
  }
}

function getPinName({ places: [place], extraPin }: ScenePin, zoom: number, lang: Lang): string | undefined {
  if (!place) return extraPin?.name;
  const minZoom =
    MIN_PLACE_NAME_ZOOM[place.mapDataAsOf === undefined || place.category === 'metro' ? 'editor' : 'mapData'];
  return zoom >= minZoom && place.name !== CATEGORY_NAMES[place.category] ? place.name[lang] : undefined;
}

export function addPinLabels({ layout, viewport, lang }: LabelContext, pins: ScenePin[]): void {
  for (const pin of pins.slice(0, MAX_NAMED_PIN_COUNT)) {
    const name = getPinName(pin, viewport.zoom, lang);
    if (!name) continue;
    const label = describeLabel('place', pin.id, wrapLabel(name));
    const sides = offsetPoint(
      pin,
      SIDE_STEPS,
      label.width / 2 + PIN_RADIUS + 4,
      label.height / 2 + PIN_RADIUS + 4,
    );
    layout.addLabelAt(sides, { ...label, symbol: pin.symbol });
  }
}
