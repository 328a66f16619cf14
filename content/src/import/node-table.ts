import type { Position } from 'geojson';

export function concatenateSorted(idLists: Float64Array[]): Float64Array {
  const ids = new Float64Array(idLists.reduce((count, list) => count + list.length, 0));
  let offset = 0;
  for (const list of idLists) {
    ids.set(list, offset);
    offset += list.length;
  }
  return ids.sort();
}

/** Positions of a fixed set of node ids, at 24 bytes a node and outside the JavaScript heap. */
export class NodeTable {
  // Node ids exceed 32 bits.
  private readonly ids: Float64Array;
  private readonly lngs: Float64Array;
  private readonly lats: Float64Array;

  constructor(idLists: Float64Array[]) {
    this.ids = concatenateSorted(idLists);
    this.lngs = new Float64Array(this.ids.length).fill(NaN);
    this.lats = new Float64Array(this.ids.length).fill(NaN);
  }

  /** Ignores an `id` that is not in the table. */
  setPosition(id: number, position: Position): void {
    const index = this.findIndex(id);
    if (index < 0) return;
    [this.lngs[index], this.lats[index]] = position as [number, number];
  }

  /** Returns undefined for a node that the extract lacks. */
  getPosition(id: number): Position | undefined {
    const index = this.findIndex(id);
    const position = [this.lngs[index] ?? NaN, this.lats[index] ?? NaN];
    return position.some(Number.isNaN) ? undefined : position;
  }

  /** Leaves out the nodes that the extract lacks. */
  listPositions(ids: Float64Array): Position[] {
    return Array.from(ids, (id) => this.getPosition(id)).filter((position) => position !== undefined);
  }

  /** Binary search for the first occurrence of `id`; -1 if there is none. */
  private findIndex(id: number): number {
    let low = 0;
    let high = this.ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.ids[middle] as number) < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }
}
