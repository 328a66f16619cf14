import type { Lang } from '@travel-safety/domain/language';
import type { TestApp } from '../open-app';

export interface Display {
  width: 320 | 430;
  colorScheme: 'light' | 'dark';
  fontScale: 1 | 2;
}

const HEIGHTS = { 320: 568, 430: 932 };
const SETTLED_FRAME_COUNT = 2;

/** Leaves the least room for text. */
export const SMALLEST_DISPLAY: Display = { width: 320, colorScheme: 'light', fontScale: 2 };

/** One for each language, because changing the display costs more than inspecting it. */
const COVERING_DISPLAYS: Record<Lang, Display> = {
  en: { width: 320, colorScheme: 'light', fontScale: 1 },
  ka: SMALLEST_DISPLAY,
  ru: { width: 430, colorScheme: 'dark', fontScale: 1 },
};

const ALL_DISPLAYS = (['light', 'dark'] as const).flatMap((colorScheme) =>
  ([1, 2] as const).flatMap((fontScale) =>
    ([320, 430] as const).map((width) => ({ width, colorScheme, fontScale })),
  ),
);

export function listDisplays(lang: Lang): Display[] {
  return process.env.ALL_DISPLAYS ? ALL_DISPLAYS : [COVERING_DISPLAYS[lang]];
}

export function formatDisplay({ width, colorScheme, fontScale }: Display) {
  return `${width}-${colorScheme}-${fontScale * 100}`;
}

/** Changes the display in place, and waits until the layout has settled. */
export async function applyDisplay({ page, setDevice }: TestApp, { width, colorScheme, fontScale }: Display) {
  await Promise.all([
    page.setViewportSize({ width, height: HEIGHTS[width] }),
    page.emulateMedia({ colorScheme }),
    setDevice({ fontScale }),
  ]);
  await page.evaluate(async (settledFrameCount) => {
    await document.fonts.ready;
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, { childList: true, attributes: true, subtree: true });
    while (unchangedFrameCount++ < settledFrameCount) {
      // react-native-web reports onLayout from a timer that the frame starts.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    }
    observer.disconnect();
  }, SETTLED_FRAME_COUNT);
}
