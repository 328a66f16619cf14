import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface SlateLinkProps extends AccessibilityProps {
  icon: LucideIcon;
  label: string;
  route: string;
  style?: StyleProp<ViewStyle>;
}

/** An outlined button for a slate header or panel. */
export function SlateLink({
  icon,
  label,
  route,
  style,
  ...accessibilityProps
}: SlateLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push(route)} style={[styles.link, style]} {...accessibilityProps}>
      <Icon glyph={icon} size={18} color="onHeader" />
      <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.header,
  },
  label: { flexShrink: 1 },
}));
