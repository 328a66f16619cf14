import { MAX_CHECK_IN_NOTE_LENGTH } from '@travel-safety/domain/api/check-ins';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { reminderMessages } from '../../i18n/check-in-reminders';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createContactsStore } from '../../state/contacts-store';
import { createNetworkStore } from '../../state/network-store';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { TravellerNameField } from '../../ui/traveller-name-field';
import { DurationPicker } from './duration-picker';
import { LocalReminderButton, LocalReminderNotice } from './local-reminder';
import { NoContactState } from './no-contact-state';
import { PinChangeNotice } from './pin-change-notice';
import { OptOutNotices, RecipientsSection } from './recipients-section';
import { ReminderWarning } from './reminder-warning';
import { type SetupDefaults, useSetupForm } from './use-setup-form';

export function SetupScreen(defaults: SetupDefaults): ReactElement {
  const t = useMessages(checkInSetupMessages);
  const contactTexts = useMessages(contactMessages);
  const reminders = useMessages(reminderMessages);
  const hasContacts = useAppStore(createContactsStore, (state) => state.contacts.length > 0);
  const isOnline = useAppStore(createNetworkStore, (state) => state.isOnline);
  const form = useSetupForm(defaults);
  useDiscardGuard(form.isDirty);

  if (!hasContacts) {
    return (
      <Screen
        title={t.title}
        footer={<Button label={contactTexts.add} onPress={() => router.push('/contacts/new')} />}
      >
        <NoContactState />
      </Screen>
    );
  }

  const footer = isOnline ? (
    <Button label={t.start} isBusy={form.isStarting} onPress={form.submitForm} />
  ) : (
    <LocalReminderButton variant="primary" minutes={form.minutes} />
  );
  return (
    <Screen title={t.title} footer={footer}>
      {!isOnline && <Notice tone="warning" icon={CloudOff} title={t.offlineTitle} isAnnounced />}
      {form.failure && (
        <Notice tone="warning" {...form.failure} isAnnounced>
          {isOnline && <LocalReminderButton variant="secondary" minutes={form.minutes} />}
          {isOnline && <Text variant="detail">{reminders.localWarning}</Text>}
        </Notice>
      )}
      <LocalReminderNotice />
      <OptOutNotices />
      {isOnline && <PinChangeNotice />}
      {form.needsName && (
        <TravellerNameField value={form.name} error={form.nameError} onChangeText={form.setName} />
      )}
      <DurationPicker minutes={form.minutes} isReminderOnly={!isOnline} onChange={form.setMinutes} />
      {isOnline && <Text variant="detail">{t.needsInternet}</Text>}
      <ReminderWarning />
      <TextField
        label={t.note}
        hint={t.noteHint}
        value={form.note}
        maxLength={MAX_CHECK_IN_NOTE_LENGTH}
        multiline
        onChangeText={form.setNote}
      />
      {isOnline && <RecipientsSection />}
    </Screen>
  );
}
