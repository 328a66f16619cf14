import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useEffect } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { useMessages } from '../../i18n/language-context';
import { pinMessages } from '../../i18n/pin';
import { useAppStore } from '../../state/app-context';
import { createPinStore } from '../../state/check-in/pin-store';
import { createContactsStore } from '../../state/contacts-store';
import { AfterFirstFocus } from '../../ui/after-first-focus';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { PreviewRow } from './preview-row';

function PinStatusRefresh(): null {
  const refreshStatus = useAppStore(createPinStore, (state) => state.refreshStatus);
  useEffect(() => void refreshStatus(), [refreshStatus]);
  return null;
}

export function CheckInSection(): ReactElement {
  const t = useMessages(pinMessages);
  const setup = useMessages(checkInSetupMessages);
  const hasPin = useAppStore(createPinStore, (state) => state.hasPin);
  const hasContacts = useAppStore(createContactsStore, (state) => state.contacts.length > 0);

  return (
    <Section title={setup.title}>
      <AfterFirstFocus>
        <PinStatusRefresh />
      </AfterFirstFocus>
      <ListCard>
        <ListRow
          icon={LockKeyhole}
          title={t.title}
          detail={hasPin ? t.isOn : t.isOff}
          onPress={() => router.push('/check-in-pin')}
        />
        {hasContacts && <PreviewRow />}
      </ListCard>
    </Section>
  );
}
