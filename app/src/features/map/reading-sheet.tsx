import { REGION_NAMES } from '@travel-safety/domain/content/region';
import { formatCoordinates, type LatLng } from '@travel-safety/domain/geo/coordinates';
import type { Reading } from '@travel-safety/domain/map/reading';
import { hasLittleInformation } from '@travel-safety/domain/map/score';
import { formatDistance } from '@travel-safety/domain/text/format';
import type { Period } from '@travel-safety/domain/time/period';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { readingMessages } from '../../i18n/reading';
import { OccupiedNotice } from '../../map/occupied-notice';
import { Notice } from '../../ui/notice';
import { EstimateDate, ScoreBasis, ZoneScore } from '../../ui/score';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { RussianBorderNotice } from '../../widgets/russian-border-notice';
import { MapSheet } from './map-sheet';
import { DarknessNotice } from './reading-notices';

interface ReadingSheetProps {
  position: LatLng;
  reading: Reading;
  period: Period;
  onClose(): void;
}

export function ReadingSheet({ position, reading, period, onClose }: ReadingSheetProps): ReactElement {
  const t = useMessages(readingMessages);
  const lang = useLang();
  const [explainedPosition, setExplainedPosition] = useState<LatLng | null>(null);

  if (reading.kind === 'unrated') {
    const coordinates = (
      <Text variant="detail" color="textMuted" selectable>
        {formatCoordinates(position)}
      </Text>
    );
    return (
      <MapSheet title={t.unrated} footer={coordinates} onClose={onClose}>
        <OccupiedNotice reading={reading} />
        <RussianBorderNotice position={position} />
        {!reading.occupied && <Text>{t.unratedBody}</Text>}
      </MapSheet>
    );
  }

  const { zone } = reading;
  const isBasisShown = explainedPosition === position;
  const footer = (
    <Touchable
      onPress={() => setExplainedPosition(isBasisShown ? null : position)}
      style={styles.basisToggle}
    >
      <Text variant="bodyStrong" color="primary" style={styles.link}>
        {isBasisShown ? t.hideBasis : t.showBasis}
      </Text>
      <EstimateDate zone={zone} />
    </Touchable>
  );
  const surroundings = zone.town.en === zone.name.en ? REGION_NAMES[zone.region] : zone.town;
  return (
    <MapSheet title={zone.name[lang]} subtitle={surroundings[lang]} footer={footer} onClose={onClose}>
      <OccupiedNotice reading={reading} />
      <RussianBorderNotice position={position} />
      {reading.kind === 'approximate' && (
        <Notice
          tone="info"
          title={t.approximate}
          body={t.approximateBody(formatDistance(reading.distanceM, lang))}
        />
      )}
      <ZoneScore zone={zone} period={period} />
      {isBasisShown ? (
        <ScoreBasis zone={zone} />
      ) : (
        <>
          <ZoneScore zone={zone} period={period === 'day' ? 'night' : 'day'} isCompact />
          <DarknessNotice reading={reading} position={position} />
          <Text>{zone.notes[lang]}</Text>
          {hasLittleInformation(zone) && (
            <Text variant="detail" color="textMuted">
              {t.littleInformationBody}
            </Text>
          )}
        </>
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  basisToggle: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
