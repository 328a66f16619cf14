import { haveSameRecipients } from '@travel-safety/domain/check-in/recipients';
import type { TrustedContact } from '@travel-safety/domain/contacts/trusted-contact';
import { useState } from 'react';
import { checkInContactMessages } from '../../i18n/check-in-contacts';
import { useMessages } from '../../i18n/language-context';
import { showToast } from '../../ui/toast';
import { useAppContext } from '../app-context';
import { createCheckInStore } from './check-in-store';
import { usePinGuard } from './use-pin-guard';
import { getRunningCheckIn } from './view-store';

interface ContactSync {
  isSyncing: boolean;
  /** Resolves to whether `contacts` may be saved on the phone. Shows the reason when they may not. */
  syncContacts(contacts: TrustedContact[], submitLabel: string): Promise<boolean>;
}

/** Gives a running check-in its new contacts first, so that the saved list never promises an alert the server would not send. */
export function useContactSync(): ContactSync {
  const t = useMessages(checkInContactMessages);
  const context = useAppContext();
  const runWithPin = usePinGuard();
  const [isSyncing, setSyncing] = useState(false);

  return {
    isSyncing,
    async syncContacts(contacts, submitLabel) {
      const checkIn = getRunningCheckIn(context);
      if (!checkIn || haveSameRecipients(contacts, checkIn.contacts)) return true;
      const { replaceContacts } = context.getStore(createCheckInStore).getState();
      setSyncing(true);
      const result = await runWithPin(submitLabel, (pin) => replaceContacts(contacts, pin));
      setSyncing(false);
      if (!result) return false;
      if (!result.ok) showToast(result.code === 'rate_limited' ? t.rateLimited : t.unconfirmed, 'error');
      else if (contacts.length > 0) showToast(t.updated, 'success');
      return result.ok;
    },
  };
}
