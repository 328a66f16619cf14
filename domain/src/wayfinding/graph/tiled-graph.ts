import { getTileKey } from '../../map/pack/tile-sets';
import { getTileText } from '../../map/pack/tile-table';
import type { Point } from '../../map/planar';
import { decodeGraphTile, type PackedEdge, type PackedGraph } from '../pack/graph-codec';
import { getMetresPerUnit, getPointKey } from '../pack/grid';

export interface GraphNode extends Point {
  /** Incomplete while `hasUndecodedEdges` is true; read it through `listNodeEdges`. */
  edges: GraphEdge[];
  hasUndecodedEdges: boolean;
  /** The lowest cost at which the search `searchId` reached this node. Fields are much faster than a Map. */
  searchCost: number;
  searchId: number;
}

export interface GraphEdge {
  way: PackedEdge;
  start: GraphNode;
  end: GraphNode;
}

/** An undirected graph that decodes a tile when a query first reaches it, so no cost grows with the country. */
export class TiledGraph {
  private readonly edgesByTileKey = new Map<string, GraphEdge[]>();
  private readonly nodeByPointKey = new Map<number, GraphNode>();

  /** `getPackedGraph` is first called by the first query. */
  constructor(private readonly getPackedGraph: () => PackedGraph) {}

  /** Lists every edge within `radiusM` of `centre`, and some that are further. */
  listCandidateEdges(centre: Point, radiusM: number): GraphEdge[] {
    const unitsPerMetre = 1 / getMetresPerUnit(centre);
    return this.loadTiles(centre, radiusM * unitsPerMetre).flatMap((edges) =>
      edges.filter(({ start, way }) => {
        const reach = (radiusM + way.lengthM) * unitsPerMetre;
        return Math.abs(start.x - centre.x) <= reach && Math.abs(start.y - centre.y) <= reach;
      }),
    );
  }

  listNodeEdges(node: GraphNode): GraphEdge[] {
    if (node.hasUndecodedEdges) {
      this.loadTiles(node, 1);
      node.hasUndecodedEdges = false;
    }
    return node.edges;
  }

  private loadTiles({ x, y }: Point, radius: number): GraphEdge[][] {
    const graph = this.getPackedGraph();
    const { tileSize } = graph;
    const tiles: GraphEdge[][] = [];
    for (let row = Math.floor((y - radius) / tileSize); row * tileSize <= y + radius; row++) {
      for (let column = Math.floor((x - radius) / tileSize); column * tileSize <= x + radius; column++) {
        tiles.push(this.loadTile(graph, column, row));
      }
    }
    return tiles;
  }

  private loadTile({ tiles, tileSize }: PackedGraph, column: number, row: number): GraphEdge[] {
    const tileKey = getTileKey(column, row);
    const edges =
      this.edgesByTileKey.get(tileKey) ??
      decodeGraphTile(getTileText(tiles, column, row), { x: column * tileSize, y: row * tileSize }).map(
        (way) => this.addEdge(way, tileSize),
      );
    this.edgesByTileKey.set(tileKey, edges);
    return edges;
  }

  private addEdge(way: PackedEdge, tileSize: number): GraphEdge {
    const start = this.getOrAddNode(way.coordinates, 0, tileSize);
    const end = this.getOrAddNode(way.coordinates, way.coordinates.length - 2, tileSize);
    const edge = { way, start, end };
    start.edges.push(edge);
    end.edges.push(edge);
    return edge;
  }

  private getOrAddNode(coordinates: number[], offset: number, tileSize: number): GraphNode {
    const x = coordinates[offset] as number;
    const y = coordinates[offset + 1] as number;
    const key = getPointKey({ x, y });
    let node = this.nodeByPointKey.get(key);
    if (!node) {
      node = {
        x,
        y,
        edges: [],
        hasUndecodedEdges: x % tileSize === 0 || y % tileSize === 0,
        searchCost: Infinity,
        searchId: 0,
      };
      this.nodeByPointKey.set(key, node);
    }
    return node;
  }
}
