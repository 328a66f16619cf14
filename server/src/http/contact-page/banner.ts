import { html } from 'ghtml';

const CONTOUR_PATH = 'M-30-4C-28-22-8-30 10-24S38-8 30 10 8 20-4 25-32 14-30-4Z';
const CONTOUR_SCALES = [1, 1.8, 2.7, 3.7, 4.8, 6, 7.3];

export interface Banner {
  tone: 'alert' | 'safe' | 'neutral';
  badge: string;
  title: string;
  summary: string;
}

export function renderBanner({ tone, badge, title, summary }: Banner): string {
  const contours = CONTOUR_SCALES.map(
    (scale) =>
      html`<path
        d="${CONTOUR_PATH}"
        transform="rotate(${scale * 4}) scale(${scale})"
        stroke-width="${1 / scale}"
      />`,
  );
  return html`<header class="banner">
    <svg viewBox="-270 -30 320 260" aria-hidden="true">!${contours}</svg>
    <span class="badge ${tone}">${badge}</span>
    <h1>${title}</h1>
    <p>${summary}</p>
  </header>`;
}
