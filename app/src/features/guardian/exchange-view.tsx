import { useIsFocused } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import type { Exchange } from '../../state/guardian/chat-history';
import { createChatStore } from '../../state/guardian/chat-store';
import { createNetworkStore } from '../../state/network-store';
import { Button } from '../../ui/button';
import { useIsLargeText } from '../../ui/large-text';
import { Notice } from '../../ui/notice';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { EmergencyCard } from './emergency-card';
import { ReplyCard } from './reply-card';
import { useSubmitMessage } from './use-submit-message';

const MAX_LINES_ABOVE_EMERGENCY = 3;

function FailureNotice({ exchange }: { exchange: Exchange }): ReactElement {
  const t = useMessages(guardianMessages);
  const { retry } = useMessages(commonMessages);
  const submitMessage = useSubmitMessage();
  const isOnline = useAppStore(createNetworkStore, (network) => network.isOnline);
  const isRateLimited = useAppStore(createChatStore, (chat) => chat.isRateLimited);
  const isLatest = useAppStore(createChatStore, (chat) => chat.exchanges.at(-1) === exchange);
  const isFocused = useIsFocused();
  const onlineCause = isRateLimited ? t.failures.rateLimited : t.failures.other;
  const cause = isOnline ? onlineCause : t.failures.offline;
  return (
    <Notice
      tone="warning"
      title={isLatest ? t.unavailable : t.unanswered}
      body={isLatest ? cause : undefined}
      isAnnounced={isLatest && isFocused}
    >
      <Button
        label={retry}
        variant="secondary"
        icon={RotateCw}
        onPress={() => submitMessage(exchange.text)}
      />
    </Notice>
  );
}

export const ExchangeView = memo(function ExchangeView({ exchange }: { exchange: Exchange }): ReactElement {
  const t = useMessages(guardianMessages);
  const styles = useStyles();
  const isPending = useAppStore(createChatStore, (chat) => chat.pendingId === exchange.id);
  const { text, reply } = exchange;
  // In large text her own message would push Call 112 out of view.
  const isQuestionHidden = useIsLargeText() && reply?.isEmergency;
  return (
    <View style={styles.exchange}>
      {!isQuestionHidden && (
        <View style={styles.question}>
          <Text
            selectable
            color="onPrimary"
            numberOfLines={reply?.isEmergency ? MAX_LINES_ABOVE_EMERGENCY : undefined}
          >
            {text}
          </Text>
        </View>
      )}
      {reply?.isEmergency && <EmergencyCard guidance={reply.text} />}
      {reply && !reply.isEmergency && <ReplyCard exchange={exchange} reply={reply} />}
      {!reply && !isPending && <FailureNotice exchange={exchange} />}
      {!reply && isPending && (
        <View style={styles.waiting}>
          <Spinner />
          <Text color="textMuted" style={styles.waitingText}>
            {t.waiting}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  exchange: { gap: spacing.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.primary,
  },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  waitingText: { flex: 1 },
}));
