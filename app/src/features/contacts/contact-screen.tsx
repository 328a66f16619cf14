import { removeContact } from '@travel-safety/domain/contacts/contact-list';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { checkInContactMessages } from '../../i18n/check-in-contacts';
import { commonMessages } from '../../i18n/common';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { useContactSync } from '../../state/check-in/use-contact-sync';
import { useRunningCheckIn } from '../../state/check-in/view-store';
import { createContactsStore } from '../../state/contacts-store';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm-dialog';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { ContactFields } from './contact-fields';
import { useContactForm } from './use-contact-form';

/** Edits the contact with `contactId`, or adds a contact when there is none with that id. */
export function ContactScreen({ contactId }: { contactId: string }): ReactElement {
  const t = useMessages(contactMessages);
  const common = useMessages(commonMessages);
  const { contacts, deleteContact } = useAppStore(createContactsStore, (state) => state);
  const contact = contacts.find(({ id }) => id === contactId);
  const form = useContactForm(contact);
  const releaseDiscardGuard = useDiscardGuard(form.isDirty);
  const confirm = useConfirm();
  const navigation = useNavigation();
  const checkInTexts = useMessages(checkInContactMessages);
  const checkIn = useRunningCheckIn();
  const { isSyncing, syncContacts } = useContactSync();

  function closeScreen(): void {
    releaseDiscardGuard();
    // She can leave while the server is being updated.
    if (navigation.isFocused()) navigateBack();
  }

  async function handleSave(): Promise<void> {
    if (await form.saveDraft()) closeScreen();
  }

  function describeDeletion(): string {
    const sentences = [t.deleteBody];
    if (checkIn && contacts.length === 1) sentences.push(checkInTexts.deleteLast);
    if (checkIn && checkIn.state !== 'active') sentences.push(checkInTexts.deleteAfterAlert);
    return sentences.join(' ');
  }

  async function handleDelete(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t.deleteTitle(name),
      body: describeDeletion(),
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed || !(await syncContacts(removeContact(contacts, contactId), common.delete))) return;
    deleteContact(contactId);
    closeScreen();
  }

  return (
    <Screen
      title={contact ? t.edit : t.add}
      footer={<Button label={common.save} isBusy={form.isSaving} onPress={handleSave} />}
    >
      <ContactFields form={form} />
      {contact && (
        <Button
          variant="plain"
          label={t.deleteContact}
          isBusy={isSyncing}
          onPress={() => handleDelete(contact.name)}
        />
      )}
    </Screen>
  );
}
