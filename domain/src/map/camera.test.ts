import { expect, test } from 'vitest';
import { fitCamera, toPosition, toScreenPoint, zoomCameraAt } from './camera';
import { isInBox } from './planar';

const viewport = { lat: 41.7, lng: 44.8, zoom: 14, width: 390, height: 700 };

test('zooming keeps the position under her finger', () => {
  const finger = { x: 40, y: 600 };
  const zoomed = { ...viewport, ...zoomCameraAt(viewport, finger, 1) };
  expect(zoomed.zoom).toBe(15);
  expect(toScreenPoint(zoomed, toPosition(viewport, finger))).toEqual({
    x: expect.closeTo(40),
    y: expect.closeTo(600),
  });
});

test('a fitted route lies between the insets', () => {
  const route = [
    { lat: 41.69, lng: 44.8 },
    { lat: 41.73, lng: 44.79 },
  ];
  const fitted = { ...viewport, ...fitCamera(route, viewport, { top: 100, bottom: 300 }) };
  const freeBox = { minX: 0, maxX: 390, minY: 100, maxY: 400 };
  expect(route.map((position) => isInBox(toScreenPoint(fitted, position), freeBox))).toEqual([true, true]);
});
