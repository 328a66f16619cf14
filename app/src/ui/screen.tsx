import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedArea } from './large-text';
import { LargeHeader, type LargeHeaderProps, NavigationHeader } from './screen-header';
import { createStyleHook, sizes, spacing } from './theme';
import { useBottomInset } from './use-bottom-inset';

interface ScreenProps extends Omit<LargeHeaderProps, 'isExpanded'> {
  /** `stack` has a fixed header with Back. `tab` and `intro` have a large header that scrolls. */
  kind?: 'stack' | 'tab' | 'intro';
  /** The main action, fixed at the bottom beside the SOS button. */
  footer?: ReactNode;
  /** Set to false when `children` is a list with its own scrolling; give that list `scrollContentStyles`. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  kind = 'stack',
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const largeHeader = kind !== 'stack' && <LargeHeader {...headerProps} isExpanded={kind === 'intro'} />;

  return (
    <View style={[styles.screen, kind !== 'tab' && { paddingBottom: bottomInset }]}>
      <View style={[styles.statusBar, { height: topInset }]} />
      {kind === 'stack' && <NavigationHeader {...headerProps} />}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          // On iOS, a bounce would open a gap between the status bar and the large header.
          bounces={kind === 'stack'}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContainer}
        >
          {largeHeader}
          <View style={[scrollContentStyles.content, !footer && scrollContentStyles.sosClearance]}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.screen}>
          {largeHeader}
          {children}
        </View>
      )}
      {footer && (
        <View style={styles.footer}>
          <FixedArea>{footer}</FixedArea>
        </View>
      )}
    </View>
  );
}

export const scrollContentStyles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  sosClearance: { paddingBottom: sizes.sosClearance },
});

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  scrollContainer: { flexGrow: 1 },
  footer: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.sosClearance,
    padding: spacing.lg,
    paddingRight: sizes.sosClearance,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
