import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/language-context';
import { useConfirm } from './confirm-dialog';

/** Asks before leaving a form while `isDirty`. Call the returned function after a save, before navigating. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const t = useMessages(commonMessages);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await confirm({ title: t.discardTitle, body: t.discardBody, confirmLabel: t.discardConfirm }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
