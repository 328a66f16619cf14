import { toScreenPoint } from '@travel-safety/domain/map/camera';
import { getPointDistance } from '@travel-safety/domain/map/planar';
import { projectPoint } from '@travel-safety/domain/map/projection';
import { expect, test } from 'vitest';
import { getDrawingFrame, toDrawingPoint } from './drawing-frame';
import { buildSvgPath } from './svg-path';

const VIEWPORT = { lat: 41.7, lng: 44.8, zoom: 14.5, width: 390, height: 700 };
const POSITION = { lat: 41.6934, lng: 44.8015 };

test('a position keeps its drawing point after a pan', () => {
  const [before, after] = [VIEWPORT, { ...VIEWPORT, lat: 41.6971, lng: 44.8053 }].map((viewport) =>
    toDrawingPoint(getDrawingFrame(viewport), toScreenPoint(viewport, POSITION)),
  );
  expect(after).toEqual(before);
});

test("the frame's offset puts the start of a path on its screen point", () => {
  const unitZoom = 17;
  const frame = getDrawingFrame(VIEWPORT);
  const { x, y } = projectPoint(POSITION, unitZoom);
  const path = buildSvgPath([[{ coordinates: [x, y, x + 10, y] }]], unitZoom, frame, false);
  const start = { x: path.x + frame.offset.x, y: path.y + frame.offset.y };
  expect(getPointDistance(start, toScreenPoint(VIEWPORT, POSITION))).toBeLessThan(0.01);
});
