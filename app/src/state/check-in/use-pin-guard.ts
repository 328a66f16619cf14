import { roundUpToMinute } from '@travel-safety/domain/check-in/countdown';
import { formatDuration } from '@travel-safety/domain/text/format';
import { SECOND_MS } from '@travel-safety/domain/time/units';
import { useLang, useMessages } from '../../i18n/language-context';
import { pinMessages } from '../../i18n/pin';
import { usePinPrompt } from '../../ui/pin-prompt';
import { useAppContext } from '../app-context';
import type { ActionResult } from './action-queue';
import { createPinStore } from './pin-store';
import { getRunningCheckIn } from './view-store';

type GuardedAction<Result> = (pin: string | undefined) => Promise<Result>;

/** `submitLabel` names the action on the PIN pad. Resolves to `null` when she closes the pad. */
type RunWithPin = <Result extends ActionResult>(
  submitLabel: string,
  action: GuardedAction<Result>,
  title?: string,
) => Promise<Result | null>;

/** Returns a function that runs `action`, asking for the PIN when needed, until the PIN is not what fails. */
export function usePinGuard(): RunWithPin {
  const t = useMessages(pinMessages);
  const lang = useLang();
  const context = useAppContext();
  const promptForPin = usePinPrompt();

  function getPinError(result: ActionResult): string | undefined {
    if (result.ok) return undefined;
    if (result.code !== 'pin_locked') return result.code === 'pin_incorrect' ? t.incorrect : undefined;
    return t.locked(formatDuration(roundUpToMinute((result.retryAfterSeconds ?? 1) * SECOND_MS), lang));
  }

  return async function runWithPin<Result extends ActionResult>(
    submitLabel: string,
    action: GuardedAction<Result>,
    title = t.enterPin,
  ) {
    let result: Result | null = null;
    if (!getRunningCheckIn(context) || !context.getStore(createPinStore).getState().hasPin) {
      result = await action(undefined);
      if (result.ok || result.code !== 'pin_required') return result;
    }
    const acceptedPin = await promptForPin({
      title,
      submitLabel,
      async validatePin(pin) {
        result = await action(pin);
        return getPinError(result);
      },
    });
    return acceptedPin === null ? null : result;
  };
}
