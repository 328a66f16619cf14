import { formatOpeningHours } from '@travel-safety/domain/map/opening-hours';
import { CATEGORY_NAMES, getPlaceDistanceM, type MapPlace } from '@travel-safety/domain/map/places';
import type { Reading } from '@travel-safety/domain/map/reading';
import { getScoreWord, hasLittleInformation } from '@travel-safety/domain/map/score';
import { formatPhone } from '@travel-safety/domain/help/format-phone';
import { formatDate, formatDistance } from '@travel-safety/domain/text/format';
import type { Period } from '@travel-safety/domain/time/period';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { readingMessages } from '../../i18n/reading';
import { scoreMessages } from '../../i18n/score';
import { walkMessages } from '../../i18n/walk';
import { OccupiedNotice } from '../../map/occupied-notice';
import { PinIcon } from '../../map/pin-icon';
import { useDial } from '../../state/use-dial';
import { useRecentFix } from '../../state/use-recent-fix';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { ScoreBadge } from '../../ui/score';
import { Section } from '../../ui/section';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import type { MapSelection } from './map-selection';
import { MapSheet } from './map-sheet';
import type { MapSlots } from './map-slots';
import { DarknessNotice } from './reading-notices';

interface PlaceSheetProps {
  place: MapPlace;
  /** The other places under the same pin. */
  otherPlaces: MapPlace[];
  reading: Reading;
  period: Period;
  slots: MapSlots;
  onChange(selection: MapSelection | null): void;
}

function PlaceFacts({ place, reading, period, onChange }: PlaceSheetProps): ReactElement {
  const t = useMessages(readingMessages);
  const { periods } = useMessages(scoreMessages);
  const lang = useLang();
  const dialNumber = useDial();
  const { phone, hours } = place;
  return (
    <ListCard>
      {phone !== undefined && (
        <ListRow icon={Phone} title={formatPhone(phone)} detail={t.call} onPress={() => dialNumber(phone)} />
      )}
      <ListRow
        icon={Footprints}
        title={walkMessages[lang].routeTitle}
        onPress={() => router.push(`/walk/${place.id}`)}
      />
      {hours !== undefined && (
        <ListRow icon={Clock} title={formatOpeningHours(hours, lang)} detail={t.hours} />
      )}
      {reading.kind === 'unrated' ? (
        <ListRow icon={MapIcon} title={t.unrated} />
      ) : (
        <ListRow
          icon={MapIcon}
          title={`${periods[period]}: ${getScoreWord(reading.zone, period, lang)}`}
          detail={reading.zone.name[lang] + (reading.kind === 'approximate' ? ` · ${t.approximate}` : '')}
          trailing={<ScoreBadge score={reading.score} isUncertain={hasLittleInformation(reading.zone)} />}
          onPress={() => onChange({ kind: 'point', position: place })}
        />
      )}
    </ListCard>
  );
}

export function PlaceSheet(props: PlaceSheetProps): ReactElement {
  const { place, otherPlaces, reading, slots, onChange } = props;
  const t = useMessages(readingMessages);
  const lang = useLang();
  const fix = useRecentFix();
  const distance = fix && t.distanceFromYou(formatDistance(getPlaceDistanceM(place, fix), lang));
  const source =
    place.mapDataAsOf === undefined ? (
      <SourceNote sourceIds={place.sourceIds} />
    ) : (
      <Text variant="caption" color="textMuted">
        {t.mapDataSource(formatDate(place.mapDataAsOf, lang))}
      </Text>
    );
  const actions = slots.renderPlaceActions?.(place);

  function selectOtherPlace(other: MapPlace): void {
    onChange({
      kind: 'place',
      position: other,
      otherPlaces: [place, ...otherPlaces].filter(({ id }) => id !== other.id),
    });
  }

  return (
    <MapSheet
      title={place.name[lang]}
      subtitle={[CATEGORY_NAMES[place.category][lang], distance].filter(Boolean).join(' · ')}
      icon={<PinIcon symbol={place.category} size={40} />}
      footer={actions ?? source}
      onClose={() => onChange(null)}
    >
      <OccupiedNotice reading={reading} />
      {place.mapDataAsOf !== undefined && (
        <Notice
          tone="warning"
          title={t.unconfirmed}
          body={place.category === 'hospital' ? t.unconfirmedHospitalBody : t.unconfirmedBody}
        />
      )}
      {place.travelWarning && <Notice tone="warning" body={place.travelWarning[lang]} />}
      {place.careNote && <Notice tone="info" body={place.careNote[lang]} />}
      <PlaceFacts {...props} />
      <DarknessNotice reading={reading} position={place} />
      {slots.renderPlaceDetails?.(place)}
      {otherPlaces.length > 0 && (
        <Section title={t.alsoHere}>
          <ListCard>
            {otherPlaces.map((other) => (
              <ListRow
                key={other.id}
                title={other.name[lang]}
                detail={CATEGORY_NAMES[other.category][lang]}
                trailing={<PinIcon symbol={other.category} />}
                onPress={() => selectOtherPlace(other)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {actions ? source : null}
    </MapSheet>
  );
}
