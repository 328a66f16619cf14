import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyleHook, spacing } from './theme';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="label" color="textMuted" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {children}
      {footnote !== undefined && (
        <Text variant="detail" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colors.rule },
}));
