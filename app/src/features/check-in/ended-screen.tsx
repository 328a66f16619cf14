import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { checkInSetupMessages } from '../../i18n/check-in-setup';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createContactsStore } from '../../state/contacts-store';
import { useDial } from '../../state/use-dial';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StatusPanel } from './hero-panel';

/** Also follows the duress PIN, so it never says that no alert was sent. */
export function EndedScreen({
  checkIn,
  onStartAnother,
}: {
  checkIn: CheckIn;
  onStartAnother(): void;
}): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const setup = useMessages(checkInSetupMessages);
  const contacts = useAppStore(createContactsStore, (state) => state.contacts);
  const dialNumber = useDial();

  return (
    <Screen title={setup.title} footer={<Button label={t.done} onPress={navigateBack} />}>
      {checkIn.state === 'confirmed' ? (
        <StatusPanel icon={ShieldCheck} title={t.confirmedTitle} caption={t.confirmedBody} />
      ) : (
        <StatusPanel icon={TimerOff} title={t.cancelledTitle} caption={t.cancelledBody} />
      )}
      {checkIn.isAllClearQueued && (
        <Notice tone="info" title={t.allClearTitle} body={t.allClearBody} isAnnounced>
          {contacts.map(({ id, name, phoneE164 }) => (
            <Button
              key={id}
              variant="secondary"
              icon={Phone}
              label={t.callContact(name)}
              onPress={() => dialNumber(phoneE164)}
            />
          ))}
        </Notice>
      )}
      <Button variant="plain" label={t.startAnother} onPress={onStartAnother} />
    </Screen>
  );
}
