import type { Position } from 'geojson';

/** Joins lines that share an end point. Longer lines take less space and leave room for a label. */
export function joinLines(lines: Position[][]): Position[][] {
  const linesByEnd = new Map<string, Position[][]>();
  for (const line of lines) {
    for (const end of [String(line[0]), String(line.at(-1))])
      linesByEnd.set(end, [...(linesByEnd.get(end) ?? []), line]);
  }
  const unusedLines = new Set(lines);

  function extendChain(chain: Position[]): Position[] {
    for (;;) {
      const end = String(chain.at(-1));
      const next = linesByEnd.get(end)?.find((line) => unusedLines.has(line));
      if (!next) return chain;
      unusedLines.delete(next);
      chain.push(...(String(next[0]) === end ? next : next.toReversed()).slice(1));
    }
  }

  const chains: Position[][] = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    chains.push(extendChain(extendChain([...line]).reverse()));
  }
  return chains;
}
