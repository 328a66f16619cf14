import type { Zone } from '../../content/zone';
import type { Lang } from '../../language';
import type { Size, Viewport } from '../camera';
import type { Box, Point } from '../planar';
import { type LabelKind, measureLabel } from './label-text';

// Reserved boxes are indexed by the horizontal bands of this height that they touch.
const BAND_HEIGHT = 32;
const LABEL_GAP = 3;

/** A box centred on a screen point. */
export interface LabelBox extends Point, Size {}

export interface SceneLabel extends LabelBox {
  key: string;
  kind: LabelKind;
  lines: string[];
  /** Degrees clockwise, from -90 to 90. */
  angle: number;
  /** Set on a zone's label, whose box starts with the score badge. */
  zone?: Zone;
}

type UnplacedLabel = Omit<SceneLabel, 'x' | 'y' | 'angle'>;

export interface LabelContext {
  layout: LabelLayout;
  viewport: Viewport;
  lang: Lang;
  /** Returns the name of a shape in `lang`. */
  getName(nameIndex: number): string;
}

export function describeLabel(kind: LabelKind, id: string, lines: string[]): UnplacedLabel {
  const { width, height } = measureLabel(kind, lines);
  return { key: `${kind}:${id}`, kind, lines, width, height };
}

/** Covers a rotated label with a row of upright boxes. */
function listCollisionBoxes(label: SceneLabel): LabelBox[] {
  if (label.angle === 0) return [label];
  const { x, y, width, height } = label;
  const radians = (label.angle * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  // A diagonal label needs the most parts, and a horizontal or vertical one needs only one.
  const partCount = 1 + Math.floor((2 * Math.abs(sine * cosine) * width) / height);
  // The bounding box of one rotated part.
  const boxWidth = Math.abs((cosine * width) / partCount) + Math.abs(sine * height);
  const boxHeight = Math.abs((sine * width) / partCount) + Math.abs(cosine * height);
  const boxes: LabelBox[] = [];
  for (let index = 0; index < partCount; index++) {
    const offset = ((index + 0.5) / partCount - 0.5) * width;
    boxes.push({ x: x + cosine * offset, y: y + sine * offset, width: boxWidth, height: boxHeight });
  }
  return boxes;
}

/** Accepts labels in order of importance, and rejects any that would overlap an earlier one or a reserved box. */
export class LabelLayout {
  readonly labels: SceneLabel[] = [];
  private readonly keys = new Set<string>();
  private readonly boxesByBand: Box[][] = [];

  /** `bounds` is in screen points. A label must lie wholly inside it. */
  constructor(readonly bounds: Box) {}

  /** Returns whether `label` was accepted. */
  addLabel(label: SceneLabel): boolean {
    if (this.keys.has(label.key)) return false;
    const boxes = listCollisionBoxes(label);
    if (!boxes.every((box) => this.isBoxFree(box))) return false;
    for (const box of boxes) this.reserveBox(box);
    this.keys.add(label.key);
    this.labels.push(label);
    return true;
  }

  /** Adds a horizontal label at the first of `centres` that is free, and returns whether there was one. */
  addLabelAt(centres: Point[], label: UnplacedLabel): boolean {
    const centre = centres.find(({ x, y }) =>
      this.isBoxFree({ x, y, width: label.width, height: label.height }),
    );
    return centre !== undefined && this.addLabel({ ...label, ...centre, angle: 0 });
  }

  reserveBox({ x, y, width, height }: LabelBox): void {
    const radiusX = width / 2 + LABEL_GAP;
    const radiusY = height / 2 + LABEL_GAP;
    const box = { minX: x - radiusX, minY: y - radiusY, maxX: x + radiusX, maxY: y + radiusY };
    const lastBand = this.getBandIndex(box.maxY);
    for (let band = Math.max(0, this.getBandIndex(box.minY)); band <= lastBand; band++) {
      (this.boxesByBand[band] ??= []).push(box);
    }
  }

  /** A cheap first test for the centre of a label. */
  isPointFree({ x, y }: Point): boolean {
    return this.isBoxFree({ x, y, width: 0, height: 0 });
  }

  isBoxFree({ x, y, width, height }: LabelBox): boolean {
    const minX = x - width / 2;
    const minY = y - height / 2;
    const maxX = minX + width;
    const maxY = minY + height;
    const { bounds } = this;
    if (minX < bounds.minX || minY < bounds.minY || maxX > bounds.maxX || maxY > bounds.maxY) return false;
    const isOverlapping = (box: Box): boolean =>
      box.minX < maxX && box.maxX > minX && box.minY < maxY && box.maxY > minY;
    const lastBand = this.getBandIndex(maxY);
    for (let band = this.getBandIndex(minY); band <= lastBand; band++) {
      if (this.boxesByBand[band]?.some(isOverlapping)) return false;
    }
    return true;
  }

  private getBandIndex(y: number): number {
    return Math.floor((y - this.bounds.minY) / BAND_HEIGHT);
  }
}
