import { CATEGORY_NAMES } from '@travel-safety/domain/map/places';
import { formatDate, formatDistance } from '@travel-safety/domain/text/format';
import type { HelpOption } from '@travel-safety/domain/wayfinding/nearby-help';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { readingMessages } from '../../i18n/reading';
import { walkMessages } from '../../i18n/walk';
import { PinIcon } from '../../map/pin-icon';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { formatMinutes, formatStraightLine } from './guidance-text';
import { LocationRow } from './location-row';

interface HelpSectionProps {
  title: string;
  options: HelpOption[];
  /** Marked, because a later section can hold it. */
  nearestOption: HelpOption | undefined;
  onOpen(placeId: string): void;
}

export function HelpSection({
  title,
  options,
  nearestOption,
  onOpen,
}: HelpSectionProps): ReactElement | null {
  const t = useMessages(walkMessages);
  const lang = useLang();
  if (options.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {options.map((option) => {
          const { place, guidance } = option;
          const isRoute = guidance.kind === 'route';
          const distance = isRoute
            ? formatDistance(guidance.distanceM, lang)
            : formatStraightLine(guidance, lang);
          return (
            <LocationRow
              key={place.id}
              testID="help-option"
              symbol={<PinIcon symbol={place.category} size={32} />}
              title={place.name[lang]}
              detail={`${CATEGORY_NAMES[place.category][lang]} · ${distance}`}
              trailing={
                isRoute && (
                  <Text variant="heading" color="primary">
                    {formatMinutes(guidance.minutes, lang)}
                  </Text>
                )
              }
              onPress={() => onOpen(place.id)}
            >
              <View style={styles.badges}>
                {option === nearestOption && <Badge label={t.nearest} />}
                {place.mapDataAsOf !== undefined && (
                  <Badge
                    tone="warning"
                    label={`${readingMessages[lang].unconfirmed} · ${formatDate(place.mapDataAsOf, lang)}`}
                  />
                )}
              </View>
            </LocationRow>
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs } });
