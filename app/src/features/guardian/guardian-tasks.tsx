import { useEffect } from 'react';
import { useAppStore } from '../../state/app-context';
import { createChatStore } from '../../state/guardian/chat-store';
import { createQuotaStore } from '../../state/guardian/quota-store';
import { createNetworkStore } from '../../state/network-store';
import { useAnnouncement } from '../../ui/use-announcement';

/** The screen's side effects, which must not run while its tab is only preloaded. */
export function GuardianTasks(): null {
  const refreshQuota = useAppStore(createQuotaStore, (quota) => quota.refreshQuota);
  const isOnline = useAppStore(createNetworkStore, (network) => network.isOnline);
  const latestReplyText = useAppStore(createChatStore, (chat) => chat.exchanges.at(-1)?.reply?.text);
  useAnnouncement(latestReplyText);

  useEffect(() => {
    if (isOnline) void refreshQuota();
  }, [isOnline, refreshQuota]);

  return null;
}
