import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { pinMessages } from '../../i18n/pin';
import { useAppStore } from '../../state/app-context';
import { createCheckInStore } from '../../state/check-in/check-in-store';
import { createPinStore } from '../../state/check-in/pin-store';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

export function ForgottenPinButton(): ReactElement {
  const t = useMessages(pinMessages);
  const resetPin = useAppStore(createPinStore, (state) => state.resetPin);
  const syncCheckIn = useAppStore(createCheckInStore, (state) => state.syncCheckIn);
  const confirm = useConfirm();

  async function handlePress(): Promise<void> {
    if (!(await confirm({ title: t.forgot, body: t.resetBody, confirmLabel: t.remove, isDestructive: true })))
      return;
    const result = await resetPin();
    if (result.ok) showToast(t.removed, 'success');
    else showToast(t.unconfirmed, 'error');
    await syncCheckIn();
  }

  return <Button variant="plain" label={t.forgot} onPress={handlePress} />;
}
