import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { useIsLargeText } from './large-text';
import { Text } from './text';
import { createStyleHook, radii, spacing } from './theme';
import { Touchable } from './touchable';

interface ActionTileProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  tone: 'danger' | 'primary';
  onPress(): void;
}

/** An oversized button for an urgent action. */
export function ActionTile({ icon, title, detail, tone, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = tone === 'danger' ? 'onDanger' : 'onPrimary';
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, styles[tone]]}>
      {!isLargeText && <Icon glyph={icon} size={30} color={color} />}
      <View style={styles.texts}>
        <Text variant="title" color={color}>
          {title}
        </Text>
        <Text variant="detail" color={color}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 88,
    padding: spacing.lg,
    borderRadius: radii.md,
  },
  danger: { backgroundColor: colors.danger },
  primary: { backgroundColor: colors.primary },
  texts: { flex: 1 },
}));
