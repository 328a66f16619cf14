import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useContext, useLayoutEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/language-context';
import { IconButton } from './icon-button';
import { FixedArea } from './large-text';
import { Text } from './text';
import { createStyleHook, radii, sizes, spacing } from './theme';
import { useAnnouncement } from './use-announcement';
import { useBottomInset } from './use-bottom-inset';
import { useHardwareBack } from './use-hardware-back';

/** Each sheet calls this function when it opens, and the returned function when it closes. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

interface SheetProps {
  title: string;
  onClose(): void;
  /** The actions. They stay visible while `children` scroll. */
  footer: ReactNode;
  /** Only the SOS sheet sets this to false, because it replaces the SOS button. */
  hasSosClearance?: boolean;
  children?: ReactNode;
}

/** A modal bottom sheet that fills its parent. It is not a native modal, which would cover the SOS button. */
export function Sheet({
  title,
  onClose,
  footer,
  hasSosClearance = true,
  children,
}: SheetProps): ReactElement {
  const t = useMessages(commonMessages);
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const registerSheet = useContext(RegisterSheetContext);
  useLayoutEffect(() => registerSheet?.(), [registerSheet]);
  useAnnouncement(title);
  useHardwareBack(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop: topInset }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <View style={[styles.sheet, { paddingBottom: bottomInset }]} onAccessibilityEscape={onClose}>
        <View style={styles.header}>
          <FixedArea>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
          </FixedArea>
          <IconButton icon={X} label={t.close} color="textMuted" onPress={onClose} />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={[styles.footer, hasSosClearance && styles.sosClearance]}>
          <FixedArea>{footer}</FixedArea>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: spacing.lg },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  sosClearance: { minHeight: sizes.sosClearance, paddingRight: sizes.sosClearance },
}));
