import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme';

/** Padded content among the rows of a `ListCard`. */
export function CardBlock({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({ block: { gap: spacing.sm, padding: spacing.lg } });
