import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { IconButton } from '../../ui/icon-button';
import { FixedArea } from '../../ui/large-text';
import { Text } from '../../ui/text';
import { createStyleHook, sizes, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useHardwareBack } from '../../ui/use-hardware-back';

// Not a FixedArea: between the icon and Close, a long word still needs hyphenation.
const TITLE_MAX_FONT_SCALE = 1.3;

interface MapSheetProps {
  title: string;
  subtitle?: string;
  icon?: ReactElement;
  /** Fills the strip beside the SOS button, which the scrolling content never enters. */
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

function HardwareBack({ onBack }: { onBack(): void }): null {
  useHardwareBack(onBack);
  return null;
}

/** The layout of the Map's sheets. Unlike `Sheet` it is not modal: the map above it stays usable. */
export function MapSheet({ title, subtitle, icon, footer, onClose, children }: MapSheetProps): ReactElement {
  const t = useMessages(commonMessages);
  const styles = useStyles();
  // The Map stays mounted under other screens, whose Back it must not take.
  const isFocused = useIsFocused();
  useAnnouncement(title);
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);
  return (
    <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.sheet}>
      {isFocused && <HardwareBack onBack={onClose} />}
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {icon}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={title.length > 28 ? 'heading' : 'title'}
              maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="detail" color="textMuted" maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon={X} label={t.close} color="textMuted" onPress={onClose} style={styles.close} />
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <FixedArea>{footer}</FixedArea>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: { flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  close: { alignSelf: 'flex-start', marginRight: -spacing.md },
  footer: {
    minHeight: sizes.sosClearance,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: sizes.sosClearance,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
