import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface LocationRowProps {
  testID?: string;
  /** A map pin or an icon. */
  symbol: ReactElement;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress(): void;
  /** Badges, shown below the detail. */
  children?: ReactNode;
}

export function LocationRow({
  testID,
  symbol,
  title,
  detail = '',
  trailing,
  onPress,
  children,
}: LocationRowProps): ReactElement {
  return (
    <Touchable testID={testID} onPress={() => onPress()} style={styles.row}>
      <View style={styles.symbol}>{symbol}</View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {detail !== '' && (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  symbol: { minWidth: spacing.xxl, alignItems: 'center' },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
