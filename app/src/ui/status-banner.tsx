import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { createStyleHook, spacing, useTheme } from './theme';
import { type Tone, TONE_COLORS } from './tone';
import { Touchable } from './touchable';

// A banner does not scroll, so at larger sizes it would leave no room for the tab's content.
const MAX_FONT_SCALE = 1.3;

export interface StatusBannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** A control that replaces the chevron. */
  action?: ReactNode;
  onPress(): void;
}

/** A strip above the tab bar for something that is running. */
export function StatusBanner({
  tone,
  icon,
  title,
  detail,
  action,
  onPress,
}: StatusBannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Icon glyph={icon} color={foreground} />
        <View style={styles.texts}>
          <Text variant="label" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {detail}
            </Text>
          )}
        </View>
        {!action && <Icon glyph={ChevronRight} size={20} color={foreground} />}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.rule },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
