import type { Zone } from '../../content/zone';
import type { Size } from '../camera';
import type { Box, Point } from '../planar';
import type { LabelKind } from './label-text';
import type { PinSymbol } from './pins';

const CELL_SIZE = 4;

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
  /** Set on a pin's label. */
  symbol?: PinSymbol;
}

/** Covers a rotated label with a row of upright boxes. */
function listCollisionBoxes(label: SceneLabel): LabelBox[] {
  if (label.angle === 0) return [label];
  const { x, y, width, height } = label;
  const radians = (label.angle * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  const partCount = Math.ceil(width / height);
  // The bounding box of one rotated part.
  const boxWidth = Math.abs((cosine * width) / partCount) + Math.abs(sine * height);
  const boxHeight = Math.abs((sine * width) / partCount) + Math.abs(cosine * height);
  return Array.from({ length: partCount }, (_, index) => {
    const offset = ((index + 0.5) / partCount - 0.5) * width;
    return { x: x + cosine * offset, y: y + sine * offset, width: boxWidth, height: boxHeight };
  });
}

/** Accepts labels in order of importance, and rejects any that would overlap an earlier one or a reserved box. */
export class LabelLayout {
  readonly labels: SceneLabel[] = [];
  private readonly keys = new Set<string>();
  private readonly columnCount: number;
  private readonly occupiedCells: Uint8Array;

  /** `bounds` is in screen points. A label must lie wholly inside it. */
  constructor(readonly bounds: Box) {
    this.columnCount = Math.ceil((bounds.maxX - bounds.minX) / CELL_SIZE) + 1;
    const rowCount = Math.ceil((bounds.maxY - bounds.minY) / CELL_SIZE) + 1;
    this.occupiedCells = new Uint8Array(this.columnCount * rowCount);
  }

  /** Returns whether `label` was accepted. */
  addLabel(label: SceneLabel): boolean {
    if (this.keys.has(label.key)) return false;
    const boxes = listCollisionBoxes(label);
    if (!boxes.every((box) => this.isFree(box))) return false;
    for (const box of boxes) this.reserveBox(box);
    this.keys.add(label.key);
    this.labels.push(label);
    return true;
  }

  /** Adds a horizontal label at the first of `centres` that is free, and returns whether there was one. */
  addLabelAt(centres: Point[], label: Omit<SceneLabel, 'x' | 'y' | 'angle'>): boolean {
    const centre = centres.find(({ x, y }) =>
      this.isFree({ x, y, width: label.width, height: label.height }),
    );
    return centre !== undefined && this.addLabel({ ...label, ...centre, angle: 0 });
  }

  reserveBox(box: LabelBox): void {
    const cells = this.toCellBox(box);
    const firstColumn = Math.max(0, cells.minX);
    const lastColumn = Math.min(this.columnCount - 1, cells.maxX);
    for (let row = Math.max(0, cells.minY); row <= cells.maxY; row++) {
      this.occupiedCells.fill(
        1,
        row * this.columnCount + firstColumn,
        row * this.columnCount + lastColumn + 1,
      );
    }
  }

  /** A cheap first test for the centre of a label. */
  isPointFree({ x, y }: Point): boolean {
    const { minX, minY, maxX } = this.bounds;
    if (x < minX || x > maxX || y < minY) return false;
    const row = Math.floor((y - minY) / CELL_SIZE);
    return this.occupiedCells[row * this.columnCount + Math.floor((x - minX) / CELL_SIZE)] === 0;
  }

  private isFree(box: LabelBox): boolean {
    const { minX, minY, maxX, maxY } = this.toCellBox(box);
    const { columnCount, occupiedCells } = this;
    if (minX < 0 || maxX >= columnCount) return false;
    for (let row = minY; row <= maxY; row++) {
      for (let cell = row * columnCount + minX, lastCell = cell + maxX - minX; cell <= lastCell; cell++) {
        // A row outside the bounds yields `undefined`, which also counts as occupied.
        if (occupiedCells[cell] !== 0) return false;
      }
    }
    return true;
  }

  private toCellBox({ x, y, width, height }: LabelBox): Box {
    const left = x - width / 2 - this.bounds.minX;
    const top = y - height / 2 - this.bounds.minY;
    return {
      minX: Math.floor(left / CELL_SIZE),
      minY: Math.floor(top / CELL_SIZE),
      maxX: Math.floor((left + width) / CELL_SIZE),
      maxY: Math.floor((top + height) / CELL_SIZE),
    };
  }
}
