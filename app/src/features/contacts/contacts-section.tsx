import { MAX_CONTACT_COUNT } from '@travel-safety/domain/contacts/trusted-contact';
import { formatPhone } from '@travel-safety/domain/help/format-phone';
import { LANGUAGE_NAMES } from '@travel-safety/domain/language';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createContactsStore } from '../../state/contacts-store';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function ContactsSection(): ReactElement {
  const t = useMessages(contactMessages);
  const contacts = useAppStore(createContactsStore, (state) => state.contacts);
  const isFull = contacts.length >= MAX_CONTACT_COUNT;
  return (
    <Section title={t.title} footnote={isFull ? `${t.purpose} ${t.limitReached}` : t.purpose}>
      <ListCard>
        {contacts.map(({ id, name, phoneE164, lang, isPrimary }) => (
          <ListRow
            key={id}
            icon={UserRound}
            title={isPrimary ? `${name} · ${t.primaryBadge}` : name}
            detail={`${formatPhone(phoneE164)} · ${LANGUAGE_NAMES[lang]}`}
            onPress={() => router.push(`/contacts/${id}`)}
          />
        ))}
        {!isFull && (
          <ListRow icon={UserRoundPlus} title={t.add} onPress={() => router.push('/contacts/new')} />
        )}
      </ListCard>
    </Section>
  );
}
