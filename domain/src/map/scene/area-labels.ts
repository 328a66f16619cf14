import type { OccupiedArea } from '../../content/occupied-area';
import type { Zone } from '../../content/zone';
import type { LocalizedText } from '../../language';
import { createScreenTransform, getViewportBox } from '../camera';
import { type Box, isInBox, isInRing, type Point } from '../planar';
import { describeLabel, type LabelContext } from './label-layout';
import { wrapLabel } from './label-text';
import { type Outline, OUTLINE_UNIT_ZOOM } from './outline';

export const SCORE_BADGE_SIZE = 20;

const MIN_BADGE_ZOOM = 11;
const MIN_OCCUPIED_NAME_ZOOM = 7.5;
const NARROW_LINE_LENGTH = 12;
// A label is centred at least this many screen pixels inside the viewport.
const EDGE_CLEARANCE = 16;

const DO_NOT_TRAVEL: LocalizedText = { en: 'Do not travel', ka: 'არ გაემგზავროთ', ru: 'Не ездите сюда' };

// Points in a box, as fractions of its width and height, in order of preference.
// prettier-ignore
const CANDIDATE_FRACTIONS = [
  [0.5, 0.5], [0.5, 0.62], [0.5, 0.38], [0.62, 0.5], [0.38, 0.5],
  [0.67, 0.67], [0.33, 0.33], [0.67, 0.33], [0.33, 0.67],
  [0.5, 0.8], [0.5, 0.2], [0.8, 0.5], [0.2, 0.5],
  [0.2, 0.28], [0.8, 0.28], [0.2, 0.75], [0.8, 0.75],
].map(([x, y]) => ({ x, y }) as Point);

function intersectBoxes(first: Box, second: Box): Box {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

function listBoxPoints({ minX, minY, maxX, maxY }: Box): Point[] {
  return CANDIDATE_FRACTIONS.map(({ x, y }) => ({
    x: minX + x * (maxX - minX),
    y: minY + y * (maxY - minY),
  }));
}

/**
 * Lists points of `visibleBox` for a label. Some may lie outside the area. Those that do not depend on the viewport
 * come first, so a pan seldom moves the label on the ground.
 */
function listCandidates(anchor: Point, areaBox: Box, visibleBox: Box): Point[] {
  const fixedPoints = [anchor, ...listBoxPoints(areaBox)];
  const visiblePoints = fixedPoints.filter((point) => isInBox(point, visibleBox));
  return visiblePoints.length === fixedPoints.length
    ? fixedPoints
    : [...visiblePoints, ...listBoxPoints(visibleBox)];
}

export function addOccupiedLabels(
  { layout, viewport, lang }: LabelContext,
  outlines: Outline<OccupiedArea>[],
): void {
  const toScreen = createScreenTransform(viewport, OUTLINE_UNIT_ZOOM);
  const viewportBox = getViewportBox(viewport, -EDGE_CLEARANCE, OUTLINE_UNIT_ZOOM);
  for (const { area, box, anchor, segments } of outlines) {
    const nameLines = viewport.zoom >= MIN_OCCUPIED_NAME_ZOOM ? wrapLabel(area.name[lang]) : [];
    const label = describeLabel('occupied', area.id, [...nameLines, DO_NOT_TRAVEL[lang]]);
    const centre = listCandidates(anchor, box, intersectBoxes(box, viewportBox)).find(
      (candidate) => layout.isBoxFree({ ...label, ...toScreen(candidate) }) && isInRing(candidate, segments),
    );
    if (centre) layout.addLabelAt([toScreen(centre)], label);
  }
}

/**
 * Labels each zone with its score badge, and also with its name where that fits. The label goes in the visible part of
 * the zone, so the score stays on screen at street zoom.
 */
export function addZoneLabels({ layout, viewport, lang }: LabelContext, outlines: Outline<Zone>[]): void {
  if (viewport.zoom < MIN_BADGE_ZOOM) return;
  const toScreen = createScreenTransform(viewport, OUTLINE_UNIT_ZOOM);
  const scale = 2 ** (viewport.zoom - OUTLINE_UNIT_ZOOM);
  const viewportBox = getViewportBox(viewport, -EDGE_CLEARANCE, OUTLINE_UNIT_ZOOM);

  for (const { area: zone, box, anchor, segments } of outlines) {
    const visibleBox = intersectBoxes(box, viewportBox);
    const width = visibleBox.maxX - visibleBox.minX;
    const height = visibleBox.maxY - visibleBox.minY;
    if (Math.min(width, height) * scale < 1.2 * SCORE_BADGE_SIZE) continue;

    const candidates = listCandidates(anchor, box, visibleBox);
    const addLabel = (lines: string[]): boolean => {
      const label = { ...describeLabel('zone', zone.id, lines), zone };
      label.width = Math.max(label.width, SCORE_BADGE_SIZE);
      label.height += SCORE_BADGE_SIZE;
      if (label.width > width * scale) return false;
      return candidates.some((candidate) => {
        // The badge itself is on the candidate, so it cannot be read as the score of the next zone.
        const { x, y: badgeY } = toScreen(candidate);
        const y = badgeY + (label.height - SCORE_BADGE_SIZE) / 2;
        const isOnScreen =
          x > label.width / 2 &&
          x < viewport.width - label.width / 2 &&
          y < viewport.height - label.height / 2;
        // The test against the ring is the slowest, so it comes last.
        return (
          isOnScreen &&
          layout.isBoxFree({ x, y, width: label.width, height: label.height }) &&
          isInRing(candidate, segments) &&
          layout.addLabelAt([{ x, y }], label)
        );
      });
    };

    const name = zone.name[lang];
    const isNamed =
      Math.sqrt(width * height) * scale >= 4 * SCORE_BADGE_SIZE &&
      (addLabel(wrapLabel(name)) || addLabel(wrapLabel(name, NARROW_LINE_LENGTH)));
    if (!isNamed) addLabel([]);
  }
}
