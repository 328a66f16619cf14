import { useMessages } from '../../i18n/language-context';
import { sosMessages } from '../../i18n/sos';
import { useAppContext } from '../../state/app-context';
import { showToast } from '../../ui/toast';

/** Returns a function that opens her SMS composer, or the share sheet when the phone has none. */
export function useComposeSms(): (phoneE164: string, text: string) => Promise<void> {
  const t = useMessages(sosMessages);
  const { smsComposer, system } = useAppContext();
  return async (phoneE164, text) => {
    try {
      await smsComposer.composeSms([phoneE164], text);
    } catch {
      showToast(t.outcomes.failed.title, 'error');
      await system.shareText(text);
    }
  };
}
