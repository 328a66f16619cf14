import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { useIsLargeText } from './large-text';
import { Text } from './text';
import { type ColorRole, spacing } from './theme';
import { Touchable } from './touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  /** A short figure, shown at the end of the row, or below the detail in large text. */
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorRole;
  /** Replaces the chevron. It must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  iconColor = 'primary',
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text variant="label" color="textMuted">
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && <Icon glyph={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant={detail === undefined ? 'body' : 'bodyStrong'}>{title}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing ?? (onPress && <Icon glyph={ChevronRight} size={20} color="outline" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
