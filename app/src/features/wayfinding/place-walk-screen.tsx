import { formatPhone } from '@travel-safety/domain/help/format-phone';
import type { MapPlace } from '@travel-safety/domain/map/places';
import { formatDate } from '@travel-safety/domain/text/format';
import { isClosedOnArrival } from '@travel-safety/domain/wayfinding/nearby-help';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { helpMessages } from '../../i18n/help';
import { useLang, useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { readingMessages } from '../../i18n/reading';
import { walkMessages } from '../../i18n/walk';
import { PinIcon } from '../../map/pin-icon';
import { useAtlas } from '../../state/atlas-loader';
import { useClockValue } from '../../state/use-clock-value';
import { useDial } from '../../state/use-dial';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SourceNote } from '../../ui/source-note';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { EmergencyCallButton } from '../../widgets/emergency-call-button';
import { useWalk } from './use-walk';
import { WalkView } from './walk-view';

function PlaceWalk({ place }: { place: MapPlace }): ReactElement {
  const t = useMessages(readingMessages);
  const lang = useLang();
  const dialNumber = useDial();
  const state = useWalk(place);
  const distanceM = state.walk && state.walk.kind !== 'refused' ? state.walk.distanceM : 0;
  const isClosed = useClockValue((now) => isClosedOnArrival(place, distanceM, now));
  const { phone, mapDataAsOf } = place;
  const unconfirmedNotice = mapDataAsOf !== undefined && (
    <Notice
      tone="warning"
      title={`${t.unconfirmed} · ${formatDate(mapDataAsOf, lang)}`}
      body={place.category === 'hospital' ? t.unconfirmedHospitalBody : t.unconfirmedBody}
    />
  );
  return (
    <WalkView
      state={state}
      destination={place}
      destinationName={place.name[lang]}
      icon={<PinIcon symbol={place.category} size={40} />}
      leadingContent={
        isClosed ? <Notice tone="warning" title={walkMessages[lang].metroClosed} /> : unconfirmedNotice
      }
    >
      {phone !== undefined && (
        <Button
          variant="secondary"
          icon={Phone}
          label={helpMessages[lang].call(formatPhone(phone))}
          onPress={() => dialNumber(phone)}
        />
      )}
      <Text variant="detail" color="textMuted">
        {walkMessages[lang].openingNote}
      </Text>
      {mapDataAsOf === undefined && <SourceNote sourceIds={place.sourceIds} />}
    </WalkView>
  );
}

export function PlaceWalkScreen({ placeId }: { placeId: string }): ReactElement {
  const lang = useLang();
  const atlas = useAtlas();
  const place = atlas?.places.find(({ id }) => id === placeId);
  return (
    <Screen title={walkMessages[lang].routeTitle} isScrollable={!place} footer={<EmergencyCallButton />}>
      {place && <PlaceWalk place={place} />}
      {!place && (atlas ? <Notice tone="warning" body={mapMessages[lang].notOnMap} /> : <Spinner />)}
    </Screen>
  );
}
