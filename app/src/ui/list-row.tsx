import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { type ColorRole, spacing } from './theme';
import { Touchable } from './touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  iconColor?: ColorRole;
  /** Replaces the chevron. It must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor = 'primary',
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon glyph={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant={detail === undefined ? 'body' : 'bodyStrong'}>{title}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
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
