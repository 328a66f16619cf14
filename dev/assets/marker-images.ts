import {
  MARKER_INK,
  MARKER_SLATE,
  PIN_ARTWORK,
  POSITION_COLOR,
  SELECTION_ARTWORK,
} from '@travel-safety/app/src/map/pin-artwork';
import { PIN_RADIUS } from '@travel-safety/domain/map/scene/pins';
import sharp, { type Sharp } from 'sharp';

const SVG_DPI = 72;
const SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };

function wrapSvg(left: number, top: number, width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${left} ${top} ${width} ${height}">${content}</svg>`;
}

function drawDisc(radius: number, color: string, strokeWidth: number, content = ''): string {
  const disc = `<circle r="${radius}" fill="${color}" stroke="${MARKER_INK}" stroke-width="${strokeWidth}"/>`;
  return wrapSvg(-PIN_RADIUS, -PIN_RADIUS, 2 * PIN_RADIUS, 2 * PIN_RADIUS, disc + content);
}

function drawGlyph(glyph: string): string {
  return `<path d="${glyph}" fill="${MARKER_INK}" fill-rule="evenodd"/>`;
}

function drawSelection(): string {
  const { width, height, outline, glyph } = SELECTION_ARTWORK;
  const drop = `<path d="${outline}" fill="${MARKER_SLATE}" stroke="${MARKER_INK}" stroke-width="2" stroke-linejoin="round"/>`;
  return wrapSvg(0, 0, width, height, drop + drawGlyph(glyph));
}

/** Returns the images of the Google view's markers at three pixel densities, by repository path. */
export function renderMarkerImages(): Record<string, Sharp> {
  const markers = [
    ...Object.entries(PIN_ARTWORK).map(([name, { color, glyph }]) => ({
      name,
      svg: drawDisc(PIN_RADIUS - 1, color, 1.5, drawGlyph(glyph)),
    })),
    { name: 'position', svg: drawDisc(8.5, POSITION_COLOR, 3) },
    { name: 'selection', svg: drawSelection() },
  ];
  return Object.fromEntries(
    markers.flatMap(({ name, svg }) =>
      Object.entries(SCALE_SUFFIXES).map(([scale, suffix]) => [
        `app/assets/markers/${name}${suffix}.png`,
        sharp(Buffer.from(svg), { density: SVG_DPI * Number(scale) }),
      ]),
    ),
  );
}
