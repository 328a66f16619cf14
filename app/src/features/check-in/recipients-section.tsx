import { formatPhone } from '@travel-safety/domain/help/format-phone';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement, useEffect } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createOptOutStore } from '../../state/check-in/opt-out-store';
import { createContactsStore } from '../../state/contacts-store';
import { createNetworkStore } from '../../state/network-store';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { PreviewRow } from './preview-row';

/** Looks up the saved contacts, of which there must be at least one, and warns of each opt-out. */
export function OptOutNotices(): ReactElement[] {
  const t = useMessages(checkInSetupMessages);
  const contactTexts = useMessages(contactMessages);
  const contacts = useAppStore(createContactsStore, (state) => state.contacts);
  const isOnline = useAppStore(createNetworkStore, (state) => state.isOnline);
  const { optedOutPhones, refreshOptOuts } = useAppStore(createOptOutStore, (state) => state);

  useEffect(() => {
    if (isOnline) void refreshOptOuts(contacts.map((contact) => contact.phoneE164));
  }, [contacts, isOnline, refreshOptOuts]);

  return contacts
    .filter((contact) => optedOutPhones.includes(contact.phoneE164))
    .map(({ id, name }) => (
      <Notice
        key={id}
        tone="warning"
        icon={BellOff}
        title={t.optedOutTitle(name)}
        body={t.optedOutBody}
        isAnnounced
      >
        <Button variant="secondary" label={contactTexts.add} onPress={() => router.push('/contacts/new')} />
      </Notice>
    ));
}

export const RecipientsSection = memo(function RecipientsSection(): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const contacts = useAppStore(createContactsStore, (state) => state.contacts);
  const optedOutPhones = useAppStore(createOptOutStore, (state) => state.optedOutPhones);
  return (
    <Section title={t.contactsTitle}>
      <ListCard>
        {contacts.map(({ id, name, phoneE164 }) => {
          const isOptedOut = optedOutPhones.includes(phoneE164);
          return (
            <ListRow
              key={id}
              icon={isOptedOut ? BellOff : UserRound}
              title={name}
              detail={isOptedOut ? t.statuses['opted-out'] : formatPhone(phoneE164)}
              onPress={() => router.push(`/contacts/${id}`)}
            />
          );
        })}
        <PreviewRow />
      </ListCard>
    </Section>
  );
});
