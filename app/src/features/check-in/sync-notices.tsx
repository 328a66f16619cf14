import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import { formatGeorgiaTime } from '@travel-safety/domain/text/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { checkInSmsMessages } from '../../i18n/check-in-sms';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useLang, useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createCheckInStore, selectUnsentKind } from '../../state/check-in/check-in-store';
import { createCheckInViewStore } from '../../state/check-in/view-store';
import { createNetworkStore } from '../../state/network-store';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useComposeSms } from './use-compose-sms';

/** Reports each way in which the phone and the server disagree. */
export function SyncNotices({
  checkIn,
  isCounting,
}: {
  checkIn: CheckIn;
  isCounting: boolean;
}): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const lang = useLang();
  const rejection = useAppStore(createCheckInStore, (state) => state.rejection);
  const unsentKind = useAppStore(createCheckInStore, selectUnsentKind);
  const isStale = useAppStore(createCheckInViewStore, (state) => state.isStale);
  const isOnline = useAppStore(createNetworkStore, (state) => state.isOnline);
  const composeSms = useComposeSms();
  const deadline = new Date(checkIn.deadline);
  const describeConsequence = isCounting ? t.unsentBeforeDeadline : t.unsentAfterDeadline;

  return (
    <>
      {rejection && (
        <Notice
          tone="danger"
          title={t.rejected[rejection.kind]}
          body={t.rejectionReasons[rejection.reason]}
          isAnnounced
        />
      )}
      {unsentKind && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t.unsent[unsentKind]}
          body={`${describeConsequence(formatGeorgiaTime(deadline, lang))} ${t.unsentAdvice}`}
          isAnnounced
        >
          {checkIn.contacts.map((contact) => {
            const text = checkInSmsMessages[contact.lang][unsentKind](
              formatGeorgiaTime(deadline, contact.lang),
            );
            return (
              <Button
                key={contact.phoneE164}
                variant="secondary"
                icon={Send}
                label={t.textContact(contact.name)}
                onPress={() => composeSms(contact.phoneE164, text)}
              />
            );
          })}
        </Notice>
      )}
      {!unsentKind && (isStale || !isOnline) && (
        <Notice
          tone="info"
          icon={CloudOff}
          title={t.staleTitle}
          body={t.staleBody(formatGeorgiaTime(new Date(checkIn.serverNow), lang))}
        />
      )}
    </>
  );
}
