import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorRole, createStyleHook, typography } from './theme';

type TextVariant = keyof typeof typography;

// Large type grows less than body type, as in both platforms' own scales; otherwise one word outgrows the screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.25, title: 1.5 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createStyleHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
