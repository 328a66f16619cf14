import { hasRenewingSubscription } from '@travel-safety/domain/premium/entitlement';
import { useState } from 'react';
import type { ApiFailure } from '../../api/send-request';
import { accountMessages } from '../../i18n/account';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { createAccountStore } from '../../state/account/account-store';
import { useAppContext, useAppStore } from '../../state/app-context';
import { usePinGuard } from '../../state/check-in/use-pin-guard';
import { getRunningCheckIn } from '../../state/check-in/view-store';
import { createContributionStore } from '../../state/contributions/contribution-store';
import { createDraftStore } from '../../state/contributions/draft-store';
import { createEntitlementStore } from '../../state/entitlement-store';
import { useConfirm } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

export type AccountAction = 'signOut' | 'signOutOthers' | 'deleteAccount';

type AccountActions = Record<AccountAction, () => Promise<void>> & { runningAction: AccountAction | null };

/** Each action asks first, and reports its result in a toast. */
export function useAccountActions(): AccountActions {
  const t = useMessages(accountMessages);
  const common = useMessages(commonMessages);
  const context = useAppContext();
  const accounts = useAppStore(createAccountStore, (state) => state);
  const confirm = useConfirm();
  const runWithPin = usePinGuard();
  const [runningAction, setRunningAction] = useState<AccountAction | null>(null);

  /** `request` resolves to `null` when she closes the PIN pad. */
  async function runAction(
    action: AccountAction,
    request: Promise<{ ok: true } | ApiFailure<string> | null>,
  ): Promise<void> {
    setRunningAction(action);
    const result = await request;
    setRunningAction(null);
    if (!result) return;
    if (result.ok) return showToast(t.done[action], 'success');
    if (result.code !== 'check_in_running') return showToast(t.unconfirmed, 'error');
    showToast(action === 'signOut' ? t.endCheckInFirst : t.otherCheckInRunning, 'error');
  }

  function hasUnsentWork(): boolean {
    const { entries } = context.getStore(createContributionStore).getState();
    const { draftByRoute } = context.getStore(createDraftStore).getState();
    return Object.keys(draftByRoute).length > 0 || entries.some(({ syncState }) => syncState !== 'synced');
  }

  function describeDeletion(): string {
    const checkIn = getRunningCheckIn(context);
    const { entitlement } = context.getStore(createEntitlementStore).getState();
    const paragraphs = [t.deleteBody];
    if (checkIn) paragraphs.push(checkIn.state === 'active' ? t.deleteStopsCheckIn : t.deleteAfterAlert);
    if (hasRenewingSubscription(entitlement)) paragraphs.push(t.deleteKeepsSubscription);
    if (entitlement?.active) paragraphs.push(t.deleteKeepsPurchases);
    return paragraphs.join('\n\n');
  }

  return {
    runningAction,

    async signOut() {
      if (getRunningCheckIn(context)) return showToast(t.endCheckInFirst, 'error');
      const isDestructive = hasUnsentWork();
      const body = isDestructive ? `${t.signOutLosesChanges}\n\n${t.signOutBody}` : t.signOutBody;
      const isConfirmed = await confirm({
        title: t.signOutTitle,
        body,
        confirmLabel: t.signOut,
        isDestructive,
      });
      if (isConfirmed) await runAction('signOut', accounts.signOut());
    },

    async signOutOthers() {
      const isConfirmed = await confirm({
        title: t.signOutOthers,
        body: t.signOutOthersBody,
        confirmLabel: t.signOut,
      });
      if (isConfirmed) await runAction('signOutOthers', accounts.signOutOthers());
    },

    async deleteAccount() {
      const body = describeDeletion();
      const isConfirmed = await confirm({
        title: t.deleteTitle,
        body,
        confirmLabel: common.delete,
        isDestructive: true,
      });
      if (isConfirmed) await runAction('deleteAccount', runWithPin(common.delete, accounts.deleteAccount));
    },
  };
}
