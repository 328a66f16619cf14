import { expect, test } from 'vitest';
import { removeContact, upsertContact } from './contact-list';

const nino = { id: 'nino', name: 'Nino', phoneE164: '+995555123456', lang: 'ka', isPrimary: true };
const mum = { id: 'mum', name: 'Mum', phoneE164: '+447700900123', lang: 'en', isPrimary: false };

const listPrimaryIds = (contacts) =>
  contacts.filter((contact) => contact.isPrimary).map((contact) => contact.id);

test('the first contact becomes primary', () => {
  expect(listPrimaryIds(upsertContact([], mum))).toEqual(['mum']);
});

test('a new primary contact replaces the previous one', () => {
  expect(listPrimaryIds(upsertContact([nino], { ...mum, isPrimary: true }))).toEqual(['mum']);
});

test('deleting the primary contact promotes the next one', () => {
  expect(listPrimaryIds(removeContact([nino, mum], 'nino'))).toEqual(['mum']);
});

test('editing a contact keeps its index', () => {
  const contacts = upsertContact([nino, mum], { ...nino, name: 'Nina' });
  expect(contacts.map((contact) => contact.name)).toEqual(['Nina', 'Mum']);
});
