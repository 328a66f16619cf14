import type { TrustedContact } from './trusted-contact';

/** A non-empty list has exactly one primary contact: `preferredId`, the existing one, or the first. */
function assignPrimary(contacts: TrustedContact[], preferredId?: string): TrustedContact[] {
  const primaryId = preferredId ?? (contacts.find((contact) => contact.isPrimary) ?? contacts[0])?.id;
  return contacts.map((contact) => ({ ...contact, isPrimary: contact.id === primaryId }));
}

export function upsertContact(contacts: TrustedContact[], saved: TrustedContact): TrustedContact[] {
  const updated = contacts.some((contact) => contact.id === saved.id)
    ? contacts.map((contact) => (contact.id === saved.id ? saved : contact))
    : [...contacts, saved];
  return assignPrimary(updated, saved.isPrimary ? saved.id : undefined);
}

export function removeContact(contacts: TrustedContact[], id: string): TrustedContact[] {
  return assignPrimary(contacts.filter((contact) => contact.id !== id));
}
