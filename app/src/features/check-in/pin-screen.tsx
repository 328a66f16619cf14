import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { pinMessages } from '../../i18n/pin';
import { useAppStore } from '../../state/app-context';
import { createPinStore } from '../../state/check-in/pin-store';
import { usePinGuard } from '../../state/check-in/use-pin-guard';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { usePinPrompt } from '../../ui/pin-prompt';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { ToggleRow } from '../../ui/toggle-row';
import { StatusPanel } from './hero-panel';

export function PinScreen(): ReactElement {
  const t = useMessages(pinMessages);
  const common = useMessages(commonMessages);
  const { hasPin, setPin } = useAppStore(createPinStore, (state) => state);
  const promptForPin = usePinPrompt();
  const runWithPin = usePinGuard();
  const [includesDuressPin, setIncludesDuressPin] = useState(false);
  const [isSaving, setSaving] = useState(false);

  /** Asks for a PIN twice. Resolves to `null` when she closes the pad. */
  async function choosePin(title: string, repeatTitle: string, reservedPin?: string): Promise<string | null> {
    const chosenPin = await promptForPin({
      title,
      submitLabel: t.next,
      validatePin: async (pin) => (pin === reservedPin ? t.sameAsPin : undefined),
    });
    if (chosenPin === null) return null;
    return promptForPin({
      title: repeatTitle,
      submitLabel: t.next,
      validatePin: async (pin) => (pin === chosenPin ? undefined : t.mismatch),
    });
  }

  async function savePins(newPin: string | null, newDuressPin?: string): Promise<void> {
    // Left on, the switch would show that a duress PIN exists.
    setIncludesDuressPin(false);
    setSaving(true);
    const submitLabel = newPin === null ? t.remove : common.save;
    const result = await runWithPin(
      submitLabel,
      (pin) => setPin({ pin, newPin, newDuressPin }),
      t.enterCurrentPin,
    );
    setSaving(false);
    if (result?.ok) showToast(newPin === null ? t.removed : t.saved, 'success');
    else if (result) showToast(t.unconfirmed, 'error');
  }

  async function changePins(): Promise<void> {
    const newPin = await choosePin(t.newPin, t.repeatPin);
    if (newPin === null) return;
    const newDuressPin = includesDuressPin
      ? await choosePin(t.newDuressPin, t.repeatDuressPin, newPin)
      : undefined;
    if (newDuressPin !== null) await savePins(newPin, newDuressPin);
  }

  return (
    <Screen
      title={t.title}
      footer={<Button label={hasPin ? t.change : t.set} isBusy={isSaving} onPress={changePins} />}
    >
      <StatusPanel icon={LockKeyhole} title={hasPin ? t.onTitle : t.offTitle} caption={t.guardBody} />
      <ListCard>
        <ToggleRow
          role="switch"
          title={t.duressToggle}
          detail={t.duressBody}
          isChecked={includesDuressPin}
          onChange={setIncludesDuressPin}
        />
      </ListCard>
      <Text variant="detail" color="textMuted">
        {t.duressFootnote}
      </Text>
      <Notice tone="info" icon={KeyRound} title={t.forgottenTitle} body={t.forgottenBody} />
      {hasPin && (
        <Button variant="plain" label={t.remove} isDisabled={isSaving} onPress={() => savePins(null)} />
      )}
    </Screen>
  );
}
