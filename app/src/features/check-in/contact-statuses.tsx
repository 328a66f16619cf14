import type { CheckIn, ContactStatus } from '@travel-safety/domain/api/check-ins';
import type { CheckInPhase } from '@travel-safety/domain/check-in/countdown';
import { haveSameRecipients } from '@travel-safety/domain/check-in/recipients';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { useContactSync } from '../../state/check-in/use-contact-sync';
import { createContactsStore } from '../../state/contacts-store';
import { useDial } from '../../state/use-dial';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import type { ColorRole } from '../../ui/theme';

const STATUS_ICONS: Record<ContactStatus | 'unknown', { icon: LucideIcon; iconColor: ColorRole }> = {
  waiting: { icon: UserRound, iconColor: 'primary' },
  unknown: { icon: Hourglass, iconColor: 'textMuted' },
  sending: { icon: Hourglass, iconColor: 'primary' },
  sent: { icon: Check, iconColor: 'primary' },
  delivered: { icon: CheckCheck, iconColor: 'successText' },
  'not-delivered': { icon: TriangleAlert, iconColor: 'dangerText' },
  'opted-out': { icon: BellOff, iconColor: 'warningText' },
};

export function ContactStatuses({ checkIn, phase }: { checkIn: CheckIn; phase: CheckInPhase }): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const savedContacts = useAppStore(createContactsStore, (state) => state.contacts);
  const { isSyncing, syncContacts } = useContactSync();
  const dialNumber = useDial();

  return (
    <Section title={t.contactsTitle}>
      <ListCard>
        {checkIn.contacts.map(({ name, phoneE164, status: reportedStatus, isRetrying }) => {
          // Past the deadline, a `waiting` from before it is no longer known to be true.
          const status = phase === 'overdue' && reportedStatus === 'waiting' ? 'unknown' : reportedStatus;
          return (
            <ListRow
              key={phoneE164}
              {...STATUS_ICONS[status]}
              title={name}
              detail={isRetrying ? `${t.statuses[status]}. ${t.retrying}` : t.statuses[status]}
              trailing={
                phase !== 'counting' && (
                  <IconButton
                    icon={Phone}
                    color="primary"
                    label={t.callContact(name)}
                    onPress={() => dialNumber(phoneE164)}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
      {/* The lists diverge when the response to a start or to a change of contacts is lost. */}
      {!haveSameRecipients(savedContacts, checkIn.contacts) && (
        <Notice tone="warning" title={t.contactsDifferTitle} body={t.contactsDifferBody}>
          <Button
            variant="secondary"
            label={t.useSavedContacts}
            isBusy={isSyncing}
            onPress={() => syncContacts(savedContacts, t.useSavedContacts)}
          />
        </Notice>
      )}
    </Section>
  );
}
