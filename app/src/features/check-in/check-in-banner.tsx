import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import { isRunningState } from '@travel-safety/domain/check-in/state';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createCheckInStore, selectUnsentKind } from '../../state/check-in/check-in-store';
import { createCheckInViewStore } from '../../state/check-in/view-store';
import { IconButton } from '../../ui/icon-button';
import { StatusBanner, type StatusBannerProps } from '../../ui/status-banner';
import { useCheckInSummary } from './use-check-in-summary';

function openCheckIn(): void {
  router.navigate('/check-in');
}

function RunningBanner({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const rejection = useAppStore(createCheckInStore, (state) => state.rejection);
  const unsentKind = useAppStore(createCheckInStore, selectUnsentKind);
  const { phase, title, timeLeft, deadlineText } = useCheckInSummary(checkIn);

  function getAppearance(): Pick<StatusBannerProps, 'tone' | 'icon' | 'title'> {
    if (rejection?.reason === 'pin')
      return { tone: 'danger', icon: OctagonAlert, title: t.rejected[rejection.kind] };
    if (unsentKind)
      return {
        tone: phase === 'counting' ? 'warning' : 'danger',
        icon: CloudOff,
        title: t.unsent[unsentKind],
      };
    if (phase !== 'counting') return { tone: 'danger', icon: Siren, title };
    return { tone: 'info', icon: Timer, title: `${title} · ${timeLeft}` };
  }

  return <StatusBanner {...getAppearance()} detail={deadlineText} onPress={openCheckIn} />;
}

export function CheckInBanner(): ReactElement | null {
  const t = useMessages(checkInStatusMessages);
  const setup = useMessages(checkInSetupMessages);
  const common = useMessages(commonMessages);
  const { checkIn, dismissEnded } = useAppStore(createCheckInViewStore, (state) => state);
  const isStartUnconfirmed = useAppStore(createCheckInStore, (state) => state.unconfirmedStartAtMs !== null);

  if (isStartUnconfirmed)
    return (
      <StatusBanner tone="warning" icon={CloudOff} title={setup.unconfirmedTitle} onPress={openCheckIn} />
    );
  if (!checkIn) return null;
  if (isRunningState(checkIn.state)) return <RunningBanner checkIn={checkIn} />;

  // It ended while she was on another screen, such as when a queued "I'm safe" was accepted.
  const isConfirmed = checkIn.state === 'confirmed';
  return (
    <StatusBanner
      tone={isConfirmed ? 'success' : 'warning'}
      icon={TimerOff}
      title={isConfirmed ? t.confirmedTitle : t.cancelledTitle}
      detail={checkIn.isAllClearQueued ? t.allClearTitle : undefined}
      action={<IconButton icon={X} label={common.close} onPress={dismissEnded} />}
      onPress={openCheckIn}
    />
  );
}
