import { removeContact, upsertContact } from '@travel-safety/domain/contacts/contact-list';
import { type TrustedContact, trustedContactSchema } from '@travel-safety/domain/contacts/trusted-contact';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from './app-context';
import { defineStoredKey } from './device-store';

const CONTACTS_KEY = defineStoredKey({ name: 'contacts', version: 1, schema: trustedContactSchema.array() });

interface ContactsState {
  contacts: TrustedContact[];
  saveContact(contact: TrustedContact): void;
  deleteContact(id: string): void;
}

export function createContactsStore({ deviceStore }: AppContext): StoreApi<ContactsState> {
  return createStore<ContactsState>()((set, get) => {
    function storeContacts(contacts: TrustedContact[]): void {
      deviceStore.write(CONTACTS_KEY, contacts);
      set({ contacts });
    }

    return {
      contacts: deviceStore.read(CONTACTS_KEY) ?? [],
      saveContact: (contact) => storeContacts(upsertContact(get().contacts, contact)),
      deleteContact: (id) => storeContacts(removeContact(get().contacts, id)),
    };
  });
}
