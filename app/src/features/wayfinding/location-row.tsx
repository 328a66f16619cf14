import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { TitleRow } from '../../ui/title-row';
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
  const isLargeText = useIsLargeText();
  const symbolView = <View style={styles.symbol}>{symbol}</View>;
  return (
    <Touchable testID={testID} onPress={() => onPress()} style={isLargeText ? styles.column : styles.row}>
      {isLargeText ? (
        <TitleRow>
          {symbolView}
          {trailing}
        </TitleRow>
      ) : (
        symbolView
      )}
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <Text variant="bodyStrong">{title}</Text>
        {detail !== '' && (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        )}
        {children}
      </View>
      {!isLargeText && trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  symbol: { minWidth: spacing.xxl, alignItems: 'center' },
  column: { gap: spacing.xs, padding: spacing.md },
  fill: { flex: 1 },
  texts: { alignItems: 'flex-start', gap: 2 },
});
