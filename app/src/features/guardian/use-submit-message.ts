import { MAX_QUESTION_LENGTH } from '@travel-safety/domain/api/assistant';
import { detectEmergency } from '@travel-safety/domain/assistant/emergency';
import { Keyboard } from 'react-native';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { useAppContext } from '../../state/app-context';
import { createChatStore } from '../../state/guardian/chat-store';
import { createConsentStore } from '../../state/guardian/consent-store';
import { useConfirm } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

/** Returns a function that adds a message to the chat, and resolves to whether it did. */
export function useSubmitMessage(): (text: string) => Promise<boolean> {
  const { getStore } = useAppContext();
  const t = useMessages(guardianMessages);
  const confirm = useConfirm();

  async function ensureConsent(): Promise<boolean> {
    const { hasConsent, setConsent } = getStore(createConsentStore).getState();
    if (hasConsent) return true;
    const isGranted = await confirm({
      title: t.consentTitle,
      body: t.consentBody,
      confirmLabel: t.consentConfirm,
    });
    setConsent(isGranted);
    return isGranted;
  }

  return async (text) => {
    const { answerEmergency, askQuestion, pendingId } = getStore(createChatStore).getState();
    // Before every other check: an emergency waits for no length limit, pending reply or consent.
    const emergencyKind = detectEmergency(text);
    if (emergencyKind) {
      Keyboard.dismiss();
      answerEmergency(text, emergencyKind);
      return true;
    }
    if (text.length > MAX_QUESTION_LENGTH) return false;
    if (pendingId) {
      showToast(t.stillWaiting);
      return false;
    }
    if (!(await ensureConsent())) return false;
    Keyboard.dismiss();
    void askQuestion(text);
    return true;
  };
}
