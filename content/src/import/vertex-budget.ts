/** Vertices per layer. They hold the phone bundle under its size limit however much OpenStreetMap grows. */
export const VERTEX_BUDGETS = {
  streets: 220_000,
  roads: 110_000,
  railways: 12_000,
  rivers: 65_000,
  water: 90_000,
  parks: 25_000,
};

const TOLERANCE_STEPS_M = [5, 10, 20, 40, 80];

/** Returns the longest prefix of `items` that has at most `budget` vertices. */
export function takeItemsWithinBudget<Item>(
  items: Item[],
  budget: number,
  countVertices: (item: Item) => number,
): Item[] {
  let vertexCount = 0;
  return items.filter((item) => (vertexCount += countVertices(item)) <= budget);
}

/** For layers that must stay complete: returns the lines at the finest tolerance that fits, or else the coarsest. */
export function simplifyToBudget<Line extends { geometry: { coordinates: unknown[] } }>(
  budget: number,
  buildLines: (toleranceM: number) => Line[],
): Line[] {
  let lines: Line[] = [];
  for (const toleranceM of TOLERANCE_STEPS_M) {
    lines = buildLines(toleranceM).filter(({ geometry }) => geometry.coordinates.length >= 2);
    if (lines.reduce((count, { geometry }) => count + geometry.coordinates.length, 0) <= budget) break;
  }
  return lines;
}
