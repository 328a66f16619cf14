import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

// With less than this window width per unit of font scale, a long Georgian word no longer fits beside an icon.
const MIN_REGULAR_WIDTH = 280;
const FIXED_AREA_MAX_FONT_SCALE = 1.3;

const LargeTextContext = createContext(false);
const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Subscribes to the window once, so that each Text does not. */
export function LargeTextProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return <LargeTextContext value={width / fontScale < MIN_REGULAR_WIDTH}>{children}</LargeTextContext>;
}

/** Whether text is so large for this window that rows must stack and give up their decorative icons. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}

/** For what must fit on screen without scrolling: limits the font scale, and keeps the regular layout. */
export function FixedArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
      <LargeTextContext value={false}>{children}</LargeTextContext>
    </MaxFontScaleContext>
  );
}

export function useMaxFontScale(): number | undefined {
  return useContext(MaxFontScaleContext);
}
