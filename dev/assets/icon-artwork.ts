// The artwork is a hill whose contour lines tighten into a shield that holds a map pin.
// Coordinates have their origin at the centre of the icon, which is 1024 units wide.

const PAPER_COLOR = '#F5F3ED';
const CONTOUR_COLOR = '#9CC9E4';
const PIN_COLOR = '#1C3547';
// From the summit outwards.
const TERRACE_COLORS = [
  '#3B7FA6',
  '#2E6C91',
  '#255B7C',
  '#1F4E6B',
  '#1D425A',
  '#1C394E',
  '#1A3143',
  '#172B3A',
];
const TERRACE_WIDTH = 58;
const VERTEX_COUNT = 360;

const SHIELD_PATH =
  'M-15 -283Q0 -292 15 -283C80 -245 150 -224 219 -217Q244 -214 244 -189V-25C244 135 150 247 16 307Q0 314 -16 307' +
  'C-150 247 -244 135 -244 -25V-189Q-244 -214 -219 -217C-150 -224 -80 -245 -15 -283Z';
const PIN_PATH =
  'M-11 172C-60 112 -122 40 -122 -38A122 122 0 1 1 122 -38C122 40 60 112 11 172Q0 185 -11 172Z';
const PIN_HOLE_PATH = 'M-48 -38A48 48 0 1 0 48 -38A48 48 0 1 0 -48 -38Z';

/** A smooth approximation of the shield's outline. `angle` is clockwise from the top. */
function getShieldRadius(angle: number): number {
  return (
    276 + 9 * Math.cos(angle) + 14 * Math.cos(2 * angle) - 19 * Math.cos(3 * angle) - 9 * Math.cos(4 * angle)
  );
}

function buildContourPath(level: number): string {
  const points = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (index / VERTEX_COUNT) * 2 * Math.PI;
    const distortion =
      0.17 * Math.sin(2 * angle + 0.5) +
      0.15 * Math.sin(3 * angle + level * 0.35) +
      0.09 * Math.cos(5 * angle - level * 0.45);
    const radius = getShieldRadius(angle) + TERRACE_WIDTH * (level + (level - 0.8) * distortion);
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

export function drawTerrain(): string {
  const terraces = TERRACE_COLORS.map(
    (color, index) =>
      `<path d="${buildContourPath(index + 1)}" fill="${color}" stroke="${CONTOUR_COLOR}" stroke-width="4" stroke-opacity="${0.6 - index * 0.06}"/>`,
  );
  return `<circle r="2000" fill="${TERRACE_COLORS.at(-1)}"/>${terraces.reverse().join('')}`;
}

/** The shield in one colour, with the pin cut out. */
export function drawSilhouette(color = '#FFFFFF'): string {
  return `<path d="${SHIELD_PATH}${PIN_PATH}${PIN_HOLE_PATH}" fill="${color}" fill-rule="evenodd"/>`;
}

export function drawShield(): string {
  return `<circle r="200" fill="${PIN_COLOR}"/>${drawSilhouette(PAPER_COLOR)}`;
}

/** The shield inside contour lines that fade into the splash screen's background. */
export function drawSplashMark(): string {
  const contours = [1, 2, 3, 4].map(
    (level) =>
      `<path d="${buildContourPath(level)}" fill="none" stroke="${CONTOUR_COLOR}" stroke-width="6" stroke-opacity="${0.75 - level * 0.15}"/>`,
  );
  return contours.join('') + drawShield();
}

export function drawFavicon(): string {
  return `<rect x="-400" y="-400" width="800" height="800" rx="170" fill="${PIN_COLOR}"/>${drawShield()}`;
}

/** `viewWidth` is the width of the square of artwork that the image shows. */
export function buildSvg(artwork: string, viewWidth: number): string {
  const viewBox = [-viewWidth / 2, -viewWidth / 2, viewWidth, viewWidth].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${artwork}</svg>`;
}
