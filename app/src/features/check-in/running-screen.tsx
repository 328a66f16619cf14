import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createCheckInStore, selectUnsentKind } from '../../state/check-in/check-in-store';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AlertDetails } from './alert-details';
import { ContactStatuses } from './contact-statuses';
import { CountdownDial } from './countdown-dial';
import { ForgottenPinButton } from './forgotten-pin-button';
import { HeroPanel, StatusPanel } from './hero-panel';
import { ReminderWarning } from './reminder-warning';
import { RunningActions } from './running-actions';
import { SyncNotices } from './sync-notices';
import { useCheckInSummary } from './use-check-in-summary';

export function RunningScreen({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const setup = useMessages(checkInSetupMessages);
  const { phase, title, deadlineText } = useCheckInSummary(checkIn);
  const unsentKind = useAppStore(createCheckInStore, selectUnsentKind);
  const isCounting = phase === 'counting';

  return (
    <Screen title={setup.title} footer={<RunningActions checkIn={checkIn} isCounting={isCounting} />}>
      <SyncNotices checkIn={checkIn} isCounting={isCounting} />
      {isCounting ? (
        <HeroPanel caption={deadlineText}>
          <CountdownDial checkIn={checkIn} />
        </HeroPanel>
      ) : (
        <StatusPanel isDanger icon={Siren} title={title} caption={deadlineText} />
      )}
      {isCounting && <ReminderWarning />}
      {!isCounting && unsentKind !== 'confirm' && <Text>{t.lateHint}</Text>}
      <ContactStatuses checkIn={checkIn} phase={phase} />
      <AlertDetails checkIn={checkIn} />
      {checkIn.hasPin && checkIn.state !== 'active' && <ForgottenPinButton />}
    </Screen>
  );
}
