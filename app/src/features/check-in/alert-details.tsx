import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import { formatEventTime } from '@travel-safety/domain/check-in/alert-message';
import type { Fix } from '@travel-safety/domain/geo/coordinates';
import { formatDistance } from '@travel-safety/domain/text/format';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { checkInStatusMessages } from '../../i18n/check-in-status';
import { useLang, useMessages } from '../../i18n/language-context';
import { useAppContext } from '../../state/app-context';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { PreviewRow } from './preview-row';

export function AlertDetails({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const t = useMessages(checkInStatusMessages);
  const lang = useLang();
  const { system } = useAppContext();

  function describeFix({ timestampMs, accuracyM }: Fix): string {
    const time = formatEventTime(new Date(timestampMs), new Date(checkIn.serverNow), lang);
    return accuracyM === null ? time : `${time} · ±${formatDistance(accuracyM, lang)}`;
  }

  return (
    <Section title={t.detailsTitle}>
      <ListCard>
        {checkIn.location ? (
          <ListRow icon={MapPin} title={t.position} detail={describeFix(checkIn.location)} />
        ) : (
          <ListRow
            icon={MapPinOff}
            iconColor="warningText"
            title={t.noPosition}
            detail={t.noPositionDetail}
            onPress={system.openSettings}
          />
        )}
        {checkIn.note !== null && <ListRow icon={NotebookPen} title={t.note} detail={checkIn.note} />}
        {checkIn.state === 'active' && <PreviewRow />}
      </ListCard>
    </Section>
  );
}
