import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorRole, useTheme } from './theme';

interface IconProps {
  glyph: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control that contains it carries the label. */
export const Icon = memo(function Icon({ glyph: Glyph, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
});
