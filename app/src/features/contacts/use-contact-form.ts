import { upsertContact } from '@travel-safety/domain/contacts/contact-list';
import { MAX_CONTACT_COUNT, type TrustedContact } from '@travel-safety/domain/contacts/trusted-contact';
import { parsePersonName } from '@travel-safety/domain/input/person-name';
import { parsePhone } from '@travel-safety/domain/input/phone';
import type { Lang } from '@travel-safety/domain/language';
import { useState } from 'react';
import { commonMessages } from '../../i18n/common';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { useAppContext, useAppStore } from '../../state/app-context';
import { useContactSync } from '../../state/check-in/use-contact-sync';
import { createContactsStore } from '../../state/contacts-store';
import { createSettingsStore } from '../../state/settings-store';
import { hideToast, showToast } from '../../ui/toast';

interface ContactDraft {
  id: string;
  name: string;
  phone: string;
  lang: Lang;
  isPrimary: boolean;
  travellerName: string;
  hasConsent: boolean;
}

type FieldErrors = Partial<Record<keyof ContactDraft, string>>;

export interface ContactForm {
  draft: ContactDraft;
  /** Empty until the first attempt to save. */
  errors: FieldErrors;
  isDirty: boolean;
  isSaving: boolean;
  canChangePrimary: boolean;
  updateDraft(changes: Partial<ContactDraft>): void;
  /** Resolves to false, and shows why, when a field is invalid or a running check-in was not updated. */
  saveDraft(): Promise<boolean>;
}

export function useContactForm(existingContact?: TrustedContact): ContactForm {
  const t = useMessages(contactMessages);
  const common = useMessages(commonMessages);
  const { isSyncing, syncContacts } = useContactSync();
  const { random } = useAppContext();
  const settings = useAppStore(createSettingsStore, (state) => state);
  const { contacts, saveContact } = useAppStore(createContactsStore, (state) => state);
  const [initialDraft] = useState<ContactDraft>(() => ({
    id: existingContact?.id ?? random.createUuid(),
    name: existingContact?.name ?? '',
    phone: existingContact?.phoneE164 ?? '',
    lang: existingContact?.lang ?? settings.lang,
    isPrimary: existingContact?.isPrimary ?? false,
    travellerName: settings.travellerName ?? '',
    hasConsent: existingContact !== undefined,
  }));
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setSubmitted] = useState(false);

  const name = parsePersonName(draft.name);
  const phone = parsePhone(draft.phone);
  const travellerName = parsePersonName(draft.travellerName);
  const otherContacts = contacts.filter((contact) => contact.id !== draft.id);

  function getPhoneError(): string | undefined {
    if (!phone.ok) return t.phoneErrors[phone.reason];
    const duplicate = otherContacts.find((contact) => contact.phoneE164 === phone.value);
    if (duplicate) return t.duplicatePhone(duplicate.name);
    return otherContacts.length >= MAX_CONTACT_COUNT ? t.limitReached : undefined;
  }

  const errors: FieldErrors = {
    name: name.ok ? undefined : t.nameErrors[name.reason],
    phone: getPhoneError(),
    travellerName: travellerName.ok ? undefined : t.nameErrors[travellerName.reason],
    hasConsent: draft.hasConsent ? undefined : t.consentMissing,
  };

  return {
    draft,
    errors: isSubmitted ? errors : {},
    isDirty: draft !== initialDraft,
    isSaving: isSyncing,
    canChangePrimary: otherContacts.length > 0 && !initialDraft.isPrimary,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    async saveDraft() {
      // The toast of a failed attempt would otherwise stay on the next screen.
      hideToast();
      setSubmitted(true);
      if (!name.ok || !phone.ok || !travellerName.ok || errors.phone || errors.hasConsent) {
        // The invalid field can be scrolled out of view or behind the keyboard.
        showToast(t.notSaved, 'info');
        return false;
      }
      const contact = {
        id: draft.id,
        name: name.value,
        phoneE164: phone.value,
        lang: draft.lang,
        isPrimary: draft.isPrimary,
      };
      if (!(await syncContacts(upsertContact(contacts, contact), common.save))) return false;
      settings.setSetting('travellerName', travellerName.value);
      saveContact(contact);
      return true;
    },
  };
}
