import type { Clinic } from '@travel-safety/domain/help/clinics';
import { formatDistance } from '@travel-safety/domain/text/format';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { helpMessages } from '../../i18n/help';
import { useLang, useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import { CardBlock } from './card-block';
import { PhoneRow } from './phone-row';

export function ClinicCard({ clinic: { place, distanceM } }: { clinic: Clinic }): ReactElement {
  const t = useMessages(helpMessages);
  const lang = useLang();
  const location = [distanceM !== null && formatDistance(distanceM, lang), place.address?.[lang]]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListCard>
      <CardBlock>
        <Text role="heading" aria-level={3} variant="heading">
          {place.name[lang]}
        </Text>
        {location !== '' && (
          <Text variant="label" color="primary">
            {location}
          </Text>
        )}
        {place.careNote && <Text variant="detail">{place.careNote[lang]}</Text>}
        <SourceNote sourceIds={place.sourceIds} />
      </CardBlock>
      {place.phone && (
        <PhoneRow phone={place.phone} label={t.phone} sourceIds={(place.phoneSource ?? place).sourceIds} />
      )}
      <ListRow icon={MapPin} title={t.showOnMap} onPress={() => router.dismissTo(`/?placeId=${place.id}`)} />
    </ListCard>
  );
}
