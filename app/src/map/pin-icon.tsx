import { PIN_RADIUS, type PinSymbol } from '@travel-safety/domain/map/scene/pins';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MARKER_INK, PIN_ARTWORK } from './pin-artwork';

const PIN_SIZE = 2 * PIN_RADIUS;

/** The SVG elements of a pin, centred on the origin. */
export const PinShape = memo(function PinShape({ symbol }: { symbol: PinSymbol }): ReactElement {
  const { color, glyph } = PIN_ARTWORK[symbol];
  return (
    <>
      <Circle r={PIN_RADIUS - 1} fill={color} stroke={MARKER_INK} strokeWidth={1.5} />
      <Path d={glyph} fill={MARKER_INK} fillRule="evenodd" />
    </>
  );
});

/** A pin outside the map, as in a chip or a list. Decorative. */
export function PinIcon({ symbol, size = PIN_SIZE }: { symbol: PinSymbol; size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-PIN_RADIUS} ${-PIN_RADIUS} ${PIN_SIZE} ${PIN_SIZE}`}>
        <PinShape symbol={symbol} />
      </Svg>
    </View>
  );
}
