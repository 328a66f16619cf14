import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonMessages } from '../../i18n/common';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createChatStore } from '../../state/guardian/chat-store';
import { createQuotaStore } from '../../state/guardian/quota-store';
import { useConfirm } from '../../ui/confirm-dialog';
import { ContourLines } from '../../ui/contour-lines';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createStyleHook, spacing } from '../../ui/theme';

/** Lower than the other tabs' header: it does not scroll, and the keyboard takes half the screen. */
export const ChatHeader = memo(function ChatHeader({ isUnlimited }: { isUnlimited: boolean }): ReactElement {
  const t = useMessages(guardianMessages);
  const { tabs } = useMessages(commonMessages);
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const confirm = useConfirm();
  const questionsLeft = useAppStore(createQuotaStore, (quota) => quota.questionsLeft);
  const canClear = useAppStore(createChatStore, (chat) => chat.exchanges.length > 0 && !chat.pendingId);
  const clearHistory = useAppStore(createChatStore, (chat) => chat.clearHistory);

  async function confirmClear(): Promise<void> {
    if (await confirm({ title: t.clearTitle, body: t.clearBody, confirmLabel: t.clear, isDestructive: true }))
      clearHistory();
  }

  return (
    <View style={[styles.header, { paddingTop: topInset + spacing.sm }]}>
      <ContourLines />
      <View style={styles.texts}>
        <Text role="heading" variant="title" color="onHeader">
          {tabs.guardian}
        </Text>
        <Text variant="detail" color="onHeaderMuted">
          {isUnlimited ? t.unlimited : t.questionsLeft(questionsLeft)}
        </Text>
      </View>
      {canClear && <IconButton icon={Trash} label={t.clear} color="onHeader" onPress={confirmClear} />}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  texts: { flex: 1 },
}));
