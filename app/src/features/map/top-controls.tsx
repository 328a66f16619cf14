import type { PlaceCategory } from '@travel-safety/domain/content/place-category';
import type { Period } from '@travel-safety/domain/time/period';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedArea } from '../../ui/large-text';
import { createStyleHook, sizes, spacing, useTheme } from '../../ui/theme';
import { CategoryChips } from './category-chips';
import { PeriodToggle } from './period-toggle';

/** Excludes the status bar. */
export const TOP_CONTROLS_HEIGHT = spacing.sm + 2 * sizes.touchTarget;

function FocusedStatusBar(): ReactElement | null {
  const { isDark } = useTheme();
  return useIsFocused() ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}

/** The map runs under the status bar, unlike the dark header of every other screen. */
const MapStatusBar = memo(function MapStatusBar(): ReactElement {
  const styles = useStyles();
  const { top: height } = useSafeAreaInsets();
  return (
    <View style={[styles.statusBarBackdrop, { height }]}>
      <FocusedStatusBar />
    </View>
  );
});

interface TopControlsProps {
  searchEntry?: ReactNode;
  period: Period;
  categories: PlaceCategory[];
  onPeriodChange(period: Period): void;
  onCategoriesChange(categories: PlaceCategory[]): void;
}

export const TopControls = memo(function TopControls({
  searchEntry,
  period,
  categories,
  onPeriodChange,
  onCategoriesChange,
}: TopControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <MapStatusBar />
      <View style={styles.topRow}>
        {searchEntry !== undefined && <View style={styles.search}>{searchEntry}</View>}
        <FixedArea>
          <PeriodToggle period={period} onChange={onPeriodChange} />
        </FixedArea>
      </View>
      <FixedArea>
        <CategoryChips selectedCategories={categories} onChange={onCategoriesChange} />
      </FixedArea>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  controls: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  statusBarBackdrop: { backgroundColor: colors.background, opacity: 0.8 },
  topRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  search: { flex: 1 },
}));
