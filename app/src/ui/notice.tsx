import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { useIsLargeText } from './large-text';
import { Text } from './text';
import { radii, spacing, useTheme } from './theme';
import { type Tone, TONE_COLORS } from './tone';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  body?: string;
  icon?: LucideIcon;
  /** Set when the notice reports the result of an action, so that a screen reader speaks it. */
  isAnnounced?: boolean;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function Notice({ tone, title, body, icon, isAnnounced, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? [title, body].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={isLargeText ? styles.column : styles.row}>
        <Icon glyph={icon ?? TONE_ICONS[tone]} color={foreground} />
        <View style={!isLargeText && styles.texts}>
          {title !== undefined && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          {body !== undefined && <Text variant="detail">{body}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.xs },
  texts: { flex: 1, justifyContent: 'center' },
});
