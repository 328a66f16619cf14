import type { PinSymbol } from '@travel-safety/domain/map/scene/pins';

// The drawn view renders these paths, and `npm run assets:generate` rasterises them for Google's markers.

export const MARKER_INK = '#FFFFFF';
export const MARKER_SLATE = '#1C3547';
export const POSITION_COLOR = '#1A73E8';

/** Each glyph is centred on the origin, about 14 dp wide, and filled by the even-odd rule. */
export const PIN_ARTWORK: Record<PinSymbol, { color: string; glyph: string }> = {
  police: {
    color: '#24579E',
    glyph: 'M0-6.8l5.5 2v4.2c0 3.5-2.3 5.9-5.5 7.3c-3.2-1.4-5.5-3.8-5.5-7.3v-4.2z',
  },
  hospital: { color: '#96306C', glyph: 'M-5-5.5h2.8v4.2h4.4v-4.2h2.8v11h-2.8v-4.2h-4.4v4.2h-2.8z' },
  clinic24: { color: '#96306C', glyph: 'M-2-6h4v4h4v4h-4v4h-4v-4h-4v-4h4z' },
  pharmacy: {
    color: '#0E7778',
    glyph:
      'M-5.3 0.7l6-6a3.25 3.25 0 0 1 4.6 4.6l-6 6a3.25 3.25 0 0 1 -4.6-4.6zM-1.2-1.2l2.4 2.4l3-3a1.7 1.7 0 0 0 -2.4-2.4z',
  },
  atm: {
    color: '#56646E',
    glyph:
      'M-6.5-4.2h13v8.4h-13zM0-2.3a2.3 2.3 0 1 0 0 4.6a2.3 2.3 0 1 0 0-4.6zM-5.1-0.7h1.4v1.4h-1.4zM3.7-0.7h1.4v1.4h-1.4z',
  },
  toilet: {
    color: '#66579F',
    glyph:
      'M-3.3-6.8a1.6 1.6 0 1 0 0 3.2a1.6 1.6 0 1 0 0-3.2zM-4.5-2.8h2.4l1.8 6h-1.8v3.3h-2.4v-3.3h-1.8zM3.5-6.8a1.6 1.6 0 1 0 0 3.2a1.6 1.6 0 1 0 0-3.2zM1.3-2.8h4.4v5h-1v4.3h-2.4v-4.3h-1z',
  },
  metro: { color: '#33424D', glyph: 'M-5.5 5v-10h2.7l2.8 5l2.8-5h2.7v10h-2.4v-5.8l-3.1 5.2l-3.1-5.2v5.8z' },
  landmark: {
    color: '#85582F',
    glyph:
      'M0-7.2l6.3 3.6v1.2h-12.6v-1.2zM-5-1.4h2v4.5h-2zM-1-1.4h2v4.5h-2zM3-1.4h2v4.5h-2zM-6.3 4h12.6v1.7h-12.6z',
  },
  ownPlace: {
    color: '#1F4E6B',
    glyph: 'M0-7.2l2.1 4.4l4.9 0.7l-3.5 3.4l0.8 4.8l-4.3-2.3l-4.3 2.3l0.8-4.8l-3.5-3.4l4.9-0.7z',
  },
};

/** A drop whose tip is at the bottom centre of its box. */
export const SELECTION_ARTWORK = {
  width: 32,
  height: 42,
  outline: 'M16 40.5C11 32 2.5 25 2.5 15.5a13.5 13.5 0 0 1 27 0C29.5 25 21 32 16 40.5z',
  glyph: 'M16 10.5a5 5 0 1 0 0 10a5 5 0 1 0 0-10z',
};
