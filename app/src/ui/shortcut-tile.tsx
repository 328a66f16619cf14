import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { useIsLargeText } from './large-text';
import { Text } from './text';
import { createStyleHook, radii, spacing } from './theme';
import { Touchable } from './touchable';

interface ShortcutTileProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** Takes a whole row of the grid. */
  isWide?: boolean;
  onPress(): void;
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

export function ShortcutTile({ icon, title, detail, isWide, onPress }: ShortcutTileProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.tile, isLargeText ? styles.fullWidth : isWide && styles.fullRow]}
    >
      <View style={styles.symbol}>
        <Icon glyph={icon} size={24} color="onPrimary" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fullWidth: { flexBasis: '100%' },
  fullRow: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', minHeight: 80 },
  symbol: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
  texts: { flexShrink: 1 },
}));
