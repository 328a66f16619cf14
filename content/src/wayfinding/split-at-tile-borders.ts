import { interpolatePoint, type Point, type Segment } from '@travel-safety/domain/map/planar';
import { listLineSegments } from '@travel-safety/domain/wayfinding/pack/grid';
import { removeRepeatedPoints } from './split-at-junctions';

interface TilePiece {
  column: number;
  row: number;
  points: Point[];
}

/** Lists the multiples of `tileSize` strictly between `from` and `to`. */
function listBorders(from: number, to: number, tileSize: number): { border: number; fraction: number }[] {
  const borders = [];
  const firstBorder = (Math.floor(Math.min(from, to) / tileSize) + 1) * tileSize;
  for (let border = firstBorder; border < Math.max(from, to); border += tileSize) {
    borders.push({ border, fraction: (border - from) / (to - from) });
  }
  return borders;
}

function listBorderPoints({ start, end }: Segment, tileSize: number, isGradeSeparated: boolean): Point[] {
  // Pieces that share an end point are joined. Bridges are cut at odd coordinates and other lines at even ones,
  // so a bridge that passes over a street on a tile border is not joined to it.
  const roundAlongBorder = (value: number): number => 2 * Math.floor(value / 2) + (isGradeSeparated ? 1 : 0);
  const columnCuts = listBorders(start.x, end.x, tileSize).map(({ border, fraction }) => ({
    fraction,
    x: border,
    y: roundAlongBorder(interpolatePoint(start, end, fraction).y),
  }));
  const rowCuts = listBorders(start.y, end.y, tileSize).map(({ border, fraction }) => ({
    fraction,
    x: roundAlongBorder(interpolatePoint(start, end, fraction).x),
    y: border,
  }));
  return [...columnCuts, ...rowCuts].sort((first, second) => first.fraction - second.fraction);
}

export function splitAtTileBorders(
  points: Point[],
  tileSize: number,
  isGradeSeparated: boolean,
): TilePiece[] {
  const cutPoints = points.slice(0, 1);
  for (const segment of listLineSegments(points)) {
    cutPoints.push(...listBorderPoints(segment, tileSize, isGradeSeparated), segment.end);
  }

  const pieces: TilePiece[] = [];
  for (const { start, end } of listLineSegments(removeRepeatedPoints(cutPoints))) {
    const midpoint = interpolatePoint(start, end, 0.5);
    const column = Math.floor(midpoint.x / tileSize);
    const row = Math.floor(midpoint.y / tileSize);
    const piece = pieces.at(-1);
    if (piece?.column === column && piece.row === row) piece.points.push(end);
    else pieces.push({ column, row, points: [start, end] });
  }
  return pieces;
}
