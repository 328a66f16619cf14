import { createScreenTransform, getViewportBox, type Size } from '../camera';
import type { Shape } from '../pack/tile-codec';
import type { LayerId } from '../pack/tile-sets';
import { type Box, getPointDistance, interpolatePoint, type Point, toPoints } from '../planar';
import type { LabelContext } from './label-layout';
import { abbreviateStreetName, type LabelKind, measureLabel, shortenFirstName } from './label-text';
import type { SceneLayers } from './tile-source';

const LINE_LABEL_RULES: { layerId: LayerId; kind: LabelKind; minZoom: number }[] = [
  { layerId: 'highway', kind: 'street', minZoom: 13 },
  { layerId: 'mainRoad', kind: 'street', minZoom: 13 },
  { layerId: 'river', kind: 'water', minZoom: 10 },
  { layerId: 'collector', kind: 'street', minZoom: 14 },
  { layerId: 'street', kind: 'street', minZoom: 14.5 },
  { layerId: 'path', kind: 'street', minZoom: 17 },
];

const MIN_FULL_NAME_ZOOM = 17;

// All in screen pixels.
const MIN_LINE_LENGTH = 50;
const ANCHOR_SPACING = 40;
const MIN_REPEAT_DISTANCE = 260;
const MAX_BEND_DEPTH = 6;

// Bounds the work in a dense town. The longest lines of a layer are tried first.
const MAX_LINE_COUNT = 36;
// A label may overhang the ends of a short street by this ratio.
const MAX_OVERHANG_RATIO = 1.15;

interface LineText extends Size {
  text: string;
}

// After a pan, most of the lines in view are the same.
const cachedTextByShape = new WeakMap<Shape, LineText & { variant: string }>();

function getLineText(shape: Shape, kind: LabelKind, { viewport, lang, getName }: LabelContext): LineText {
  const isShortened = viewport.zoom < MIN_FULL_NAME_ZOOM;
  const variant = `${lang}:${isShortened}`;
  const cachedText = cachedTextByShape.get(shape);
  if (cachedText?.variant === variant) return cachedText;
  const name = abbreviateStreetName(getName(shape.nameIndex));
  const text = isShortened ? shortenFirstName(name) : name;
  const lineText = { variant, text, ...measureLabel(kind, [text]) };
  cachedTextByShape.set(shape, lineText);
  return lineText;
}

/** A quick test, because no point of a line is further from its start than its length. */
function canReachBox({ coordinates, length }: Shape, box: Box): boolean {
  const x = coordinates[0] as number;
  const y = coordinates[1] as number;
  return Math.max(box.minX - x, x - box.maxX, box.minY - y, y - box.maxY) <= length;
}

/** Returns the part of a line from its first segment that may cross `box` to its last, or nothing. */
function trimLine(coordinates: number[], { minX, minY, maxX, maxY }: Box): number[] {
  let startIndex = coordinates.length;
  let endIndex = 0;
  for (let index = 0; index + 3 < coordinates.length; index += 2) {
    const startX = coordinates[index] as number;
    const endX = coordinates[index + 2] as number;
    if ((startX < minX && endX < minX) || (startX > maxX && endX > maxX)) continue;
    const startY = coordinates[index + 1] as number;
    const endY = coordinates[index + 3] as number;
    if ((startY < minY && endY < minY) || (startY > maxY && endY > maxY)) continue;
    startIndex = Math.min(startIndex, index);
    endIndex = index + 4;
  }
  return coordinates.slice(startIndex, endIndex);
}

function getPointAlong(line: Point[], offsets: number[], offset: number): Point {
  let index = 1;
  while (index < line.length - 1 && (offsets[index] as number) < offset) index++;
  const startOffset = offsets[index - 1] as number;
  const segmentLength = (offsets[index] as number) - startOffset;
  return interpolatePoint(
    line[index - 1] as Point,
    line[index] as Point,
    (offset - startOffset) / segmentLength,
  );
}

/** Lists the centre and angle of each nearly straight run of `runLength` on `line`, from its middle outwards. */
function listStraightRuns(
  line: Point[],
  runLength: number,
  isUsable: (middle: Point) => boolean,
): (Point & { angle: number })[] {
  let lineLength = 0;
  const offsets = line.map(
    (point, index) => (lineLength += getPointDistance(point, line[index - 1] ?? point)),
  );
  if (runLength > lineLength * MAX_OVERHANG_RATIO) return [];
  const halfRun = Math.min(runLength, lineLength) / 2;
  const runs: (Point & { angle: number })[] = [];
  for (
    let shift = 0;
    Math.abs(shift) <= lineLength / 2 - halfRun;
    shift = shift > 0 ? -shift : ANCHOR_SPACING - shift
  ) {
    const offset = lineLength / 2 + shift;
    const middle = getPointAlong(line, offsets, offset);
    if (!isUsable(middle)) continue;
    const start = getPointAlong(line, offsets, offset - halfRun);
    const end = getPointAlong(line, offsets, offset + halfRun);
    const chordMiddle = interpolatePoint(start, end, 0.5);
    const isStraight =
      getPointDistance(middle, chordMiddle) < MAX_BEND_DEPTH && getPointDistance(start, end) > 1.94 * halfRun;
    if (!isStraight) continue;
    const angle = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
    runs.push({ ...interpolatePoint(middle, chordMiddle, 0.4), angle });
  }
  return runs;
}

/** Places the names of streets and rivers along their lines. */
export function addLineLabels(context: LabelContext, layers: SceneLayers): void {
  const { layout, viewport } = context;
  const centresByText = new Map<string, Point[]>();

  function addLineLabel(line: Point[], kind: LabelKind, { text, width, height }: LineText): void {
    const centres = centresByText.get(text) ?? [];
    centresByText.set(text, centres);
    const isUsable = (point: Point): boolean =>
      centres.every((centre) => getPointDistance(centre, point) > MIN_REPEAT_DISTANCE) &&
      layout.isPointFree(point);
    for (const run of listStraightRuns(line, width, isUsable)) {
      const key = `${kind}:${text}:${centres.length}`;
      if (isUsable(run) && layout.addLabel({ key, kind, lines: [text], width, height, ...run }))
        centres.push(run);
    }
  }

  for (const { layerId, kind, minZoom } of LINE_LABEL_RULES) {
    const layer = layers[layerId];
    if (!layer || viewport.zoom < minZoom) continue;
    const scale = 2 ** (viewport.zoom - layer.unitZoom);
    const toScreen = createScreenTransform(viewport, layer.unitZoom);
    const box = getViewportBox(viewport, 0, layer.unitZoom);
    const minLength = MIN_LINE_LENGTH / scale;
    const shapes = layer.batches
      .flatMap((batch) => batch.filter((shape) => shape.length >= minLength && canReachBox(shape, box)))
      .sort((first, second) => second.length - first.length);
    let lineCount = 0;
    for (const shape of shapes) {
      const coordinates = trimLine(shape.coordinates, box);
      if (coordinates.length === 0) continue;
      if (++lineCount > MAX_LINE_COUNT) break;
      const lineText = getLineText(shape, kind, context);
      if (lineText.width > shape.length * scale * MAX_OVERHANG_RATIO) continue;
      addLineLabel(toPoints(coordinates).map(toScreen), kind, lineText);
    }
  }
}
