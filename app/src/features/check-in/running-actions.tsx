import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import { getExtensionMs } from '@travel-safety/domain/check-in/duration';
import { formatDuration, formatGeorgiaTime } from '@travel-safety/domain/text/format';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useLang, useMessages } from '../../i18n/language-context';
import { useAppContext, useAppStore } from '../../state/app-context';
import type { ActionKind } from '../../state/check-in/action-queue';
import { createCheckInStore, selectUnsentKind } from '../../state/check-in/check-in-store';
import { usePinGuard } from '../../state/check-in/use-pin-guard';
import { useServerClockValue } from '../../state/use-server-clock-value';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useAnnouncement } from '../../ui/use-announcement';

// "I'm safe" appears where Start was, so a double tap would end the check-in that it started.
const DOUBLE_TAP_GUARD_MS = 800;

export function RunningActions({
  checkIn,
  isCounting,
}: {
  checkIn: CheckIn;
  isCounting: boolean;
}): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const lang = useLang();
  const { haptics } = useAppContext();
  const { submittingKind, submitAction } = useAppStore(createCheckInStore, (state) => state);
  const unsentKind = useAppStore(createCheckInStore, selectUnsentKind);
  const runWithPin = usePinGuard();
  const deadline = new Date(checkIn.deadline);
  const extensionMs = getExtensionMs(new Date(checkIn.startedAt), deadline);
  const isJustStarted = useServerClockValue(
    (nowMs) => Math.abs(nowMs - Date.parse(checkIn.startedAt)) < DOUBLE_TAP_GUARD_MS,
  );
  // A queued confirmation is sent first and ends the check-in, so a later extension would never apply.
  const canExtend = isCounting && extensionMs > 0 && unsentKind !== 'confirm';
  const labels = { confirm: t.imSafe, extend: t.extend(formatDuration(extensionMs, lang)) };
  // Speaks after the start and after each extension.
  useAnnouncement(isCounting ? t.alertAt(formatGeorgiaTime(deadline, lang)) : undefined);

  async function runAction(kind: ActionKind): Promise<void> {
    const result = await runWithPin(labels[kind], (pin) => submitAction(kind, pin));
    if (result?.ok) haptics.playImpact();
    else if (result && result.code !== 'queued') showToast(t.rejected[kind], 'error');
  }

  return (
    <>
      {/* The full notice can be scrolled out of view. */}
      {unsentKind && (
        <Text variant="label" color="warningText">
          {t.waitingForInternet}
        </Text>
      )}
      {canExtend && (
        <Button
          variant="secondary"
          label={labels.extend}
          isBusy={submittingKind === 'extend'}
          onPress={() => runAction('extend')}
        />
      )}
      {isCounting && extensionMs === 0 && (
        <Text variant="caption" color="textMuted">
          {t.maxReached}
        </Text>
      )}
      <Button
        icon={ShieldCheck}
        label={labels.confirm}
        isDisabled={isJustStarted}
        isBusy={submittingKind === 'confirm'}
        onPress={() => runAction('confirm')}
      />
    </>
  );
}
