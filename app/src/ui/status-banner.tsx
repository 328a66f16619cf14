import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { FixedArea, useIsLargeText } from './large-text';
import { Text } from './text';
import { createStyleHook, spacing, useTheme } from './theme';
import { type Tone, TONE_COLORS } from './tone';
import { Touchable } from './touchable';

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
  // The screen that the banner opens repeats the detail.
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <FixedArea>
        <Touchable onPress={() => onPress()} style={styles.summary}>
          {!isLargeText && <Icon glyph={icon} color={foreground} />}
          <View style={styles.texts}>
            <Text variant="label" color={foreground}>
              {title}
            </Text>
            {detail !== undefined && !isLargeText && <Text variant="caption">{detail}</Text>}
          </View>
          {!action && <Icon glyph={ChevronRight} size={20} color={foreground} />}
        </Touchable>
        {action}
      </FixedArea>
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
