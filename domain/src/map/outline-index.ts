import Flatbush from 'flatbush';
import { getDistanceFromLine } from 'geolib';
import type { Polygon } from '../content/geography';
import type { LatLng } from '../geo/coordinates';
import { getSegmentDistance, isInRing, listRingSegments, type Segment } from './planar';
import { getMetresPerPixel, projectPoint, unprojectPoint } from './projection';

// Over a few kilometres, planar and spherical distances differ by far less than this ratio.
const PLANAR_ERROR_RATIO = 1.01;

export interface OutlineMatch<Area> {
  area: Area;
  /** Whole metres to the outline. */
  distanceM: number;
}

interface OutlineSegment extends Segment {
  areaIndex: number;
}

/** A spatial index of the segments of the outlines of `areas`. */
export class OutlineIndex<Area extends { polygon: Polygon }> {
  private readonly segments: OutlineSegment[];
  private readonly index: Flatbush;

  constructor(private readonly areas: Area[]) {
    this.segments = areas.flatMap(({ polygon }, areaIndex) =>
      listRingSegments(polygon.map(([lat, lng]) => projectPoint({ lat, lng }, 0))).map(({ start, end }) => ({
        start,
        end,
        areaIndex,
      })),
    );
    this.index = new Flatbush(this.segments.length);
    for (const { start, end } of this.segments) {
      this.index.add(
        Math.min(start.x, end.x),
        Math.min(start.y, end.y),
        Math.max(start.x, end.x),
        Math.max(start.y, end.y),
      );
    }
    this.index.finish();
  }

  /** Visits only the segments that one ray crosses, so it suits outlines with thousands of vertices. */
  findContaining(position: LatLng): Area | undefined {
    const point = projectPoint(position, 0);
    const segments = this.searchSegments(point.x, point.y, Infinity, point.y);
    return this.areas.find((_, index) =>
      isInRing(
        point,
        segments.filter(({ areaIndex }) => areaIndex === index),
      ),
    );
  }

  /** Returns the area with the nearest outline within `maxDistanceM`. The earlier area wins a tie. */
  findNearest(position: LatLng, maxDistanceM: number): OutlineMatch<Area> | undefined {
    const point = projectPoint(position, 0);
    const metresPerUnit = getMetresPerPixel(position.lat, 0);
    const radius = (maxDistanceM * PLANAR_ERROR_RATIO) / metresPerUnit;
    const segments = this.searchSegments(
      point.x - radius,
      point.y - radius,
      point.x + radius,
      point.y + radius,
    );

    // The cheap planar distance selects the few segments that geolib then measures.
    const planarDistancesM = segments.map((segment) => getSegmentDistance(point, segment) * metresPerUnit);
    const planarLimitM = Math.min(...planarDistancesM) * PLANAR_ERROR_RATIO + 1;
    const [nearest] = segments
      .filter((_, index) => (planarDistancesM[index] as number) <= planarLimitM)
      .map(({ start, end, areaIndex }) => ({
        areaIndex,
        distanceM: getDistanceFromLine(position, unprojectPoint(start, 0), unprojectPoint(end, 0)),
      }))
      .sort((first, second) => first.distanceM - second.distanceM || first.areaIndex - second.areaIndex);
    if (!nearest || nearest.distanceM > maxDistanceM) return undefined;
    return { area: this.areas[nearest.areaIndex] as Area, distanceM: nearest.distanceM };
  }

  private searchSegments(minX: number, minY: number, maxX: number, maxY: number): OutlineSegment[] {
    return this.index.search(minX, minY, maxX, maxY).map((index) => this.segments[index] as OutlineSegment);
  }
}
