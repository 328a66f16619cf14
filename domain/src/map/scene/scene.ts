import type { OccupiedArea } from '../../content/occupied-area';
import type { Zone } from '../../content/zone';
import type { Lang } from '../../language';
import type { Atlas } from '../atlas';
import { getViewportBox, type Viewport } from '../camera';
import { decodeName } from '../pack/name-codec';
import { doBoxesOverlap } from '../planar';
import { type LabelBox, LabelLayout, type SceneLabel } from './label-layout';
import { addLineLabels } from './line-labels';
import { type Outline, OUTLINE_UNIT_ZOOM } from './outline';
import { buildPins, CLUSTER_BADGE, PIN_RADIUS, type PinRequest, type ScenePin } from './pins';
import { addPinLabels, addSeaLabel, addSettlementLabels } from './point-labels';
import type { SceneLayers } from './tile-source';
import { addOccupiedLabels, addZoneLabels } from './area-labels';

// Text is the slowest part of a redraw, so labels reach only this many screen pixels beyond the viewport.
const LABEL_MARGIN = 24;

export interface SceneRequest extends PinRequest {
  lang: Lang;
  /** The parts of the screen that controls cover. No label is placed there. */
  coveredBoxes?: readonly LabelBox[];
}

/** Everything that a map view draws for one viewport. It holds for both periods, so the toggle rebuilds nothing. */
export interface Scene {
  viewport: Viewport;
  margin: number;
  /** When false there is no land layer, and the whole background is land. */
  hasMapData: boolean;
  layers: SceneLayers;
  zones: Outline<Zone>[];
  occupiedAreas: Outline<OccupiedArea>[];
  /** Most important first. */
  pins: ScenePin[];
  /** Most important first. No label overlaps another label or a pin. */
  labels: SceneLabel[];
}

function buildLabels(
  scene: Omit<Scene, 'labels'>,
  { mapPack }: Atlas,
  { lang, coveredBoxes = [] }: SceneRequest,
): SceneLabel[] {
  const { viewport, layers, pins } = scene;
  const layout = new LabelLayout({
    minX: -LABEL_MARGIN,
    minY: -LABEL_MARGIN,
    maxX: viewport.width + LABEL_MARGIN,
    maxY: viewport.height + LABEL_MARGIN,
  });
  for (const box of coveredBoxes) layout.reserveBox(box);
  for (const { x, y, places } of pins) {
    layout.reserveBox({ x, y, width: 2 * PIN_RADIUS, height: 2 * PIN_RADIUS });
    if (places.length > 1)
      layout.reserveBox({ ...CLUSTER_BADGE, x: x + CLUSTER_BADGE.x, y: y + CLUSTER_BADGE.y });
  }

  const packedNames = mapPack[`${lang}Names`];
  const getName = (nameIndex: number): string => decodeName(packedNames[nameIndex] as string, lang);
  const context = { layout, viewport, lang, getName };
  addSettlementLabels(context, 'city', layers.city);
  addOccupiedLabels(context, scene.occupiedAreas);
  addSettlementLabels(context, 'town', layers.town);
  addZoneLabels(context, scene.zones);
  addLineLabels(context, layers);
  addPinLabels(context, pins);
  // Zones name the neighbourhoods themselves.
  if (scene.zones.length === 0) addSettlementLabels(context, 'district', layers.district);
  addSettlementLabels(context, 'village', layers.village);
  if (scene.hasMapData) addSeaLabel(context);
  return layout.labels;
}

export function buildScene(atlas: Atlas, request: SceneRequest): Scene {
  const { viewport, margin } = request;
  const box = getViewportBox(viewport, margin, OUTLINE_UNIT_ZOOM);
  const scene = {
    viewport,
    margin,
    hasMapData: atlas.mapPack.manifest !== null,
    layers: atlas.tiles.getLayers(viewport, margin),
    zones: atlas.zoneOutlines.filter((outline) => doBoxesOverlap(outline.box, box)),
    occupiedAreas: atlas.occupiedOutlines.filter((outline) => doBoxesOverlap(outline.box, box)),
    pins: buildPins(atlas.placeGroups, request),
  };
  return { ...scene, labels: buildLabels(scene, atlas, request) };
}
