import type { Lang } from '../../language';
import { createScreenTransform, getViewportBox, toScreenPoint } from '../camera';
import type { Shape } from '../pack/tile-codec';
import { CATEGORY_NAMES } from '../places';
import { isInBox, type Point } from '../planar';
import { describeLabel, type LabelContext } from './label-layout';
import { wrapLabel } from './label-text';
import { PIN_RADIUS, type ScenePin } from './pins';
import type { SceneLayer } from './tile-source';

const MIN_PLACE_NAME_ZOOM = { editor: 15.2, mapData: 16.5 };
const MAX_SETTLEMENT_COUNT = 40;
const MAX_NAMED_PIN_COUNT = 50;

const SETTLEMENT_ZOOMS = {
  city: { min: 0, max: 11.5 },
  town: { min: 7.3, max: 13 },
  district: { min: 13, max: 16 },
  village: { min: 10.5, max: 17 },
};

const BLACK_SEA = { lat: 42.05, lng: 40.45, name: { en: 'Black Sea', ka: 'შავი ზღვა', ru: 'Чёрное море' } };

// Unit steps from an anchor, in order of preference.
const SIDE_STEPS: Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

function listSidePoints(anchor: Point, stepX: number, stepY: number): Point[] {
  return SIDE_STEPS.map(({ x, y }) => ({ x: anchor.x + x * stepX, y: anchor.y + y * stepY }));
}

export function addSeaLabel({ layout, viewport, lang }: LabelContext): void {
  layout.addLabelAt(
    [toScreenPoint(viewport, BLACK_SEA)],
    describeLabel('water', 'sea', [BLACK_SEA.name[lang]]),
  );
}

function getStartPoint({ coordinates }: Shape): Point {
  return { x: coordinates[0] as number, y: coordinates[1] as number };
}

export function addSettlementLabels(
  { layout, viewport, getName }: LabelContext,
  kind: keyof typeof SETTLEMENT_ZOOMS,
  layer: SceneLayer | undefined,
): void {
  if (!layer || viewport.zoom < SETTLEMENT_ZOOMS[kind].min || viewport.zoom >= SETTLEMENT_ZOOMS[kind].max)
    return;
  const toScreen = createScreenTransform(viewport, layer.unitZoom);
  // Only a city or a town is large enough to be named from beside a pin.
  const isMovable = kind === 'city' || kind === 'town';
  const maxLabelCount = layout.labels.length + MAX_SETTLEMENT_COUNT;
  const box = getViewportBox(viewport, 0, layer.unitZoom);
  // The most populous first.
  const settlements = layer.batches
    .flatMap((batch) => batch.filter((shape) => isInBox(getStartPoint(shape), box)))
    .sort((first, second) => second.length - first.length);
  for (const settlement of settlements) {
    if (layout.labels.length === maxLabelCount) return;
    const anchor = toScreen(getStartPoint(settlement));
    if (!isMovable && !layout.isPointFree(anchor)) continue;
    const name = getName(settlement.nameIndex);
    const label = describeLabel(kind, name, wrapLabel(name));
    if (layout.addLabelAt([anchor], label) || !isMovable) continue;
    const sides = listSidePoints(
      anchor,

      label.width / 2 + PIN_RADIUS + 8,
      label.height / 2 + PIN_RADIUS + 8,
    );
    layout.addLabelAt(sides, label);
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
    if (!name || !isInBox(pin, layout.bounds)) continue;
    const label = describeLabel('place', pin.id, wrapLabel(name));
    const sides = listSidePoints(
      pin,

      label.width / 2 + PIN_RADIUS + 4,
      label.height / 2 + PIN_RADIUS + 4,
    );
    layout.addLabelAt(sides, label);
  }
}
