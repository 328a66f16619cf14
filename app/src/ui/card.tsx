import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from './theme';

export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

/** A card of rows with a rule between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  rule: { height: 1, backgroundColor: colors.rule },
}));
