import { hyphenateText } from '@travel-safety/domain/text/hyphenate';
import { Children, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useIsLargeText, useMaxFontScale } from './large-text';
import { type ColorRole, createStyleHook, typography } from './theme';

type TextVariant = keyof typeof typography;

// Large type grows less than body type, as in both platforms' own scales; otherwise one word outgrows the screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.6, heading: 1.9 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

/** A line may be shorter than one word, which would otherwise break at any letter and without a hyphen. */
function buildHyphenatedProps(children: ReactNode): NativeTextProps {
  return {
    children: Children.map(children, (child) => (typeof child === 'string' ? hyphenateText(child) : child)),
    // Android ignores soft hyphens at the default frequency, `none`.
    android_hyphenationFrequency: 'normal',
    // Some speech engines pause at a soft hyphen.
    'aria-label': typeof children === 'string' ? children : undefined,
  };
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const maxFontScale = useMaxFontScale();
  const isHyphenated = useIsLargeText() && props.allowFontScaling !== false;
  const contentProps = isHyphenated ? buildHyphenatedProps(children) : { children };
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale ?? MAX_FONT_SCALES[variant]}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...contentProps}
      {...props}
    />
  );
});

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createStyleHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
