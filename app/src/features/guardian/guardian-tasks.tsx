import { isEmergency } from '@travel-safety/domain/assistant/emergency';
import { useEffect } from 'react';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createChatStore } from '../../state/guardian/chat-store';
import { createQuotaStore } from '../../state/guardian/quota-store';
import { createNetworkStore } from '../../state/network-store';
import { useAnnouncement } from '../../ui/use-announcement';

const INDEX_DELAY_MS = 500;

/** The screen's side effects, which must not run while its tab is only preloaded. */
export function GuardianTasks(): null {
  const t = useMessages(guardianMessages);
  const refreshQuota = useAppStore(createQuotaStore, (quota) => quota.refreshQuota);
  const isOnline = useAppStore(createNetworkStore, (network) => network.isOnline);
  const latestReplyText = useAppStore(createChatStore, (chat) => chat.exchanges.at(-1)?.reply?.text);
  useAnnouncement(latestReplyText);

  useEffect(() => {
    if (isOnline) void refreshQuota();
  }, [isOnline, refreshQuota]);

  useEffect(() => {
    // Builds the recognition index for her script after the tab is drawn and before she has typed.
    const timer = setTimeout(() => isEmergency(t.inDanger), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [t]);

  return null;
}
