import { formatDecimal, formatDistance } from '@travel-safety/domain/text/format';
import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { fareTripMessages } from '../../i18n/fare-trip';
import { useLang, useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import type { FareTrip } from './use-fare-trip';

export function TripPicker({ trip: { origin, destination, distance } }: { trip: FareTrip }): ReactElement {
  const t = useMessages(fareTripMessages);
  const lang = useLang();
  return (
    <>
      <ListCard>
        {destination && (
          <ListRow
            icon={CircleDot}
            title={t.origin}
            detail={origin?.name ?? t.chooseOrigin}
            onPress={() => router.push('/search?purpose=origin')}
          />
        )}
        <ListRow
          icon={MapPin}
          title={t.destination}
          detail={destination?.name ?? t.chooseDestination}
          onPress={() => router.push('/search?purpose=destination')}
        />
      </ListCard>
      {distance?.kind === 'road' && (
        <Text variant="detail" color="textMuted">
          {t.byRoad(formatDecimal(distance.km, 1, lang))}
        </Text>
      )}
      {distance?.kind === 'straight' && (
        <Notice
          tone="info"
          title={t.straightTitle}
          body={t.straightBody(formatDistance(distance.distanceM, lang))}
        />
      )}
      {distance?.kind === 'occupied' && <Notice tone="danger" title={mapMessages[lang].occupied} />}
    </>
  );
}
