import { MAX_CHECK_IN_NOTE_LENGTH } from '@travel-safety/domain/api/check-ins';
import { parsePersonName } from '@travel-safety/domain/input/person-name';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { contactMessages } from '../../i18n/contacts';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createCheckInStore, UNCONFIRMED_START_CODES } from '../../state/check-in/check-in-store';
import { createReminderStore } from '../../state/check-in/reminder-store';
import { createSettingsStore } from '../../state/settings-store';
import { showToast } from '../../ui/toast';

export interface SetupDefaults {
  initialMinutes?: number;
  initialNote?: string;
}

interface SetupForm {
  minutes: number;
  note: string;
  name: string;
  needsName: boolean;
  nameError?: string;
  isDirty: boolean;
  isStarting: boolean;
  failure?: { title: string; body: string };
  setMinutes(minutes: number): void;
  setNote(note: string): void;
  setName(name: string): void;
  submitForm(): Promise<void>;
}

export function useSetupForm({ initialMinutes, initialNote = '' }: SetupDefaults): SetupForm {
  const t = useMessages(checkInSetupMessages);
  const { nameErrors } = useMessages(contactMessages);
  const { travellerName, setSetting } = useAppStore(createSettingsStore, (state) => state);
  const { lastMinutes, unconfirmedStartAtMs, startCheckIn } = useAppStore(
    createCheckInStore,
    (state) => state,
  );
  const { requestPermission, cancelLocalReminder } = useAppStore(createReminderStore, (state) => state);
  const [minutes, setMinutes] = useState(initialMinutes ?? lastMinutes);
  const [typedNote, setNote] = useState<string>();
  const [name, setName] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  const [isStarting, setStarting] = useState(false);
  const [errorCode, setErrorCode] = useState<string>();
  const note = typedNote ?? initialNote.slice(0, MAX_CHECK_IN_NOTE_LENGTH);
  const parsedName = parsePersonName(travellerName ?? name);

  function describeFailure(): SetupForm['failure'] {
    if (unconfirmedStartAtMs !== null) return { title: t.unconfirmedTitle, body: t.unconfirmedBody };
    if (errorCode === undefined) return undefined;
    const hasOwnText = errorCode === 'contacts_opted_out' || errorCode === 'rate_limited';
    return { title: t.notStarted, body: t.errors[hasOwnText ? errorCode : 'other'] };
  }

  async function submitForm(): Promise<void> {
    setSubmitted(true);
    if (!parsedName.ok) return showToast(nameErrors[parsedName.reason]);
    Keyboard.dismiss();
    setSetting('travellerName', parsedName.value);
    setErrorCode(undefined);
    setStarting(true);
    const result = await startCheckIn({ travellerName: parsedName.value, minutes, note });
    setStarting(false);
    if (result.ok) {
      // The system's prompt comes after the start, so that it cannot delay it.
      await Promise.all([requestPermission(), cancelLocalReminder()]);
    } else if (result.code === 'check_in_running') showToast(t.alreadyRunning, 'error');
    else {
      setErrorCode(result.code);
      // The notice can be scrolled out of view.
      showToast(UNCONFIRMED_START_CODES.includes(result.code) ? t.unconfirmedTitle : t.notStarted);
    }
  }

  return {
    minutes,
    note,
    name,
    needsName: travellerName === null,
    nameError: isSubmitted && !parsedName.ok ? nameErrors[parsedName.reason] : undefined,
    isDirty: Boolean(typedNote?.trim()),
    isStarting,
    failure: describeFailure(),
    setMinutes,
    setNote,
    setName,
    submitForm,
  };
}
