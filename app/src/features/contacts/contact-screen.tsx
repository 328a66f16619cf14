import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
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

  function closeScreen(): void {
    releaseDiscardGuard();
    navigateBack();
  }

  function handleSave(): void {
    if (form.saveDraft()) closeScreen();
  }

  async function handleDelete(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t.deleteTitle(name),
      body: t.deleteBody,
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteContact(contactId);
    closeScreen();
  }

  return (
    <Screen title={contact ? t.edit : t.add} footer={<Button label={common.save} onPress={handleSave} />}>
      <ContactFields form={form} />
      {contact && (
        <Button variant="plain" label={t.deleteContact} onPress={() => handleDelete(contact.name)} />
      )}
    </Screen>
  );
}
