import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { getViewportBox } from '@travel-safety/domain/map/camera';
import type { Shape } from '@travel-safety/domain/map/pack/tile-codec';
import {
  type Box,
  doBoxesOverlap,
  getBoundingBox,
  getSignedArea,
  listRingSegments,
  toPoints,
} from '@travel-safety/domain/map/planar';
import { unprojectPoint } from '@travel-safety/domain/map/projection';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import type { LatLng as Coordinate } from 'react-native-maps';
import type { AreaLayerId, LineLayerId } from '../../map/map-style';

/** Every overlay is a native view, so their number is capped. */
export const MAX_OVERLAY_COUNT = 400;

// The background, the route and its casing, the position and its accuracy circle, and the selected point.
const FIXED_OVERLAY_COUNT = 6;
const MAX_ZONE_COUNT = 120;
const MAX_PIN_COUNT = 50;
const MAX_LABEL_COUNT = 36;

export const AREA_LAYER_IDS = ['sea', 'land', 'park', 'water'] as const;

// Most important first, each with the most overlays that it may take.
const LAYER_QUOTAS: [AreaLayerId | LineLayerId, number][] = [
  ['land', 30],
  ['sea', 20],
  ['water', 16],
  ['highway', 40],
  ['mainRoad', 80],
  ['river', 10],
  ['border', 8],
  ['collector', 60],
  ['park', 10],
  ['street', MAX_OVERLAY_COUNT],
  ['railway', 10],
  ['path', MAX_OVERLAY_COUNT],
];

export interface BaseOverlay {
  key: number;
  coordinates: Coordinate[];
  holes: Coordinate[][];
}

export interface OverlayPlan extends Pick<Scene, 'zones' | 'pins' | 'labels'> {
  baseOverlays: Partial<Record<AreaLayerId | LineLayerId, BaseOverlay[]>>;
}

interface Candidate {
  shape: Shape;
  holes: Shape[];
  box: Box;
  /** Created on first use, and then reused so that React leaves the native view alone. */
  overlay?: BaseOverlay;
}

const candidatesByBatch = new WeakMap<Shape[], Candidate[]>();
let nextOverlayKey = 0;

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

function listCandidates(batch: Shape[], isArea: boolean): Candidate[] {
  const cached = candidatesByBatch.get(batch);
  if (cached) return cached;
  const candidates: Candidate[] = [];
  for (const shape of batch) {
    const points = toPoints(shape.coordinates);
    if (isArea && getSignedArea(listRingSegments(points)) < 0) candidates.at(-1)?.holes.push(shape);
    else candidates.push({ shape, holes: [], box: getBoundingBox(points) });
  }
  candidatesByBatch.set(batch, candidates);
  return candidates;
}

function getDiagonal({ minX, minY, maxX, maxY }: Box): number {
  return Math.hypot(maxX - minX, maxY - minY);
}

/** Returns up to `maxCount` of the layer's shapes in view, the largest first. */
function selectOverlays(scene: Scene, layerId: AreaLayerId | LineLayerId, maxCount: number): BaseOverlay[] {
  const layer = scene.layers[layerId];
  if (!layer || maxCount <= 0) return [];
  const isArea = AREA_LAYER_IDS.some((areaLayerId) => areaLayerId === layerId);
  const viewBox = getViewportBox(scene.viewport, scene.margin, layer.unitZoom);
  const toCoordinates = ({ coordinates }: Shape): Coordinate[] =>
    toPoints(coordinates).map((point) => toCoordinate(unprojectPoint(point, layer.unitZoom)));
  return layer.batches
    .flatMap((batch) => listCandidates(batch, isArea).filter(({ box }) => doBoxesOverlap(box, viewBox)))
    .sort((first, second) => getDiagonal(second.box) - getDiagonal(first.box))
    .slice(0, maxCount)
    .map((candidate) => {
      candidate.overlay ??= {
        key: nextOverlayKey++,
        coordinates: toCoordinates(candidate.shape),
        holes: candidate.holes.map(toCoordinates),
      };
      return candidate.overlay;
    });
}

/** Chooses what Google's view draws of `scene`: zones, pins and labels first, then as much of the base map as fits. */
export function planOverlays(scene: Scene): OverlayPlan {
  const zones = scene.zones.slice(0, MAX_ZONE_COUNT);
  const pins = scene.pins.slice(0, MAX_PIN_COUNT);
  const labels = scene.labels.slice(0, MAX_LABEL_COUNT);
  const clusterBadgeCount = pins.filter(({ places }) => places.length > 1).length;
  let freeCount = MAX_OVERLAY_COUNT - FIXED_OVERLAY_COUNT - scene.occupiedAreas.length;
  freeCount -= zones.length + pins.length + clusterBadgeCount + labels.length;

  const baseOverlays: OverlayPlan['baseOverlays'] = {};
  for (const [layerId, quota] of LAYER_QUOTAS) {
    const overlays = selectOverlays(scene, layerId, Math.min(quota, freeCount));
    baseOverlays[layerId] = overlays;
    freeCount -= overlays.length;
  }
  return { zones, pins, labels, baseOverlays };
}
