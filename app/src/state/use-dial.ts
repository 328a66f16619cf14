import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/language-context';
import { showToast } from '../ui/toast';
import { useAppContext } from './app-context';

/** Returns a function that opens the dialler, and shows the number if the device has no dialler. */
export function useDial(): (number: string) => void {
  const { dialler } = useAppContext();
  const t = useMessages(commonMessages);
  return (number) => {
    dialler.dialNumber(number).catch(() => showToast(t.diallerFailed(number), 'error'));
  };
}
