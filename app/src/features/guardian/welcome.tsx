import {
  listSuggestions,
  SUGGESTED_QUESTIONS,
  type Suggestion,
} from '@travel-safety/domain/assistant/suggestions';
import { formatGeorgiaTime } from '@travel-safety/domain/text/format';
import { periodAt } from '@travel-safety/domain/time/period';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Pill from 'lucide-react-native/icons/pill';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Route from 'lucide-react-native/icons/route';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { guardianMessages } from '../../i18n/guardian';
import { useLang, useMessages } from '../../i18n/language-context';
import { readingMessages } from '../../i18n/reading';
import { useAppStore } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createNetworkStore } from '../../state/network-store';
import { useClockValue } from '../../state/use-clock-value';
import { useRecentFix } from '../../state/use-recent-fix';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ContourLines } from '../../ui/contour-lines';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { ZoneScore } from '../../ui/score';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useSubmitMessage } from './use-submit-message';

const SUGGESTION_ICONS: Record<Suggestion, LucideIcon> = {
  here: MapPin,
  city: MapIcon,
  tonight: Moon,
  plan: Route,
  fare: CarTaxiFront,
  airportFare: PlaneLanding,
  scams: ShieldAlert,
  pharmacy: Pill,
  hiking: Mountain,
};

/** The empty chat: the place and time that Guardian will answer for, and questions that fit them. */
export function Welcome({ isLocked }: { isLocked: boolean }): ReactElement {
  const t = useMessages(guardianMessages);
  const { unrated } = useMessages(readingMessages);
  const lang = useLang();
  const submitMessage = useSubmitMessage();
  const isOnline = useAppStore(createNetworkStore, (network) => network.isOnline);
  const atlas = useAtlas();
  const fix = useRecentFix();
  const now = new Date(useClockValue((instant) => Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS));
  const period = periodAt(now);
  const reading = fix && atlas && atlas.readArea(fix, period);
  const zone = reading && reading.kind !== 'unrated' ? reading.zone : null;

  return (
    <View style={styles.welcome}>
      <Card>
        <ContourLines color="surfaceMuted" />
        <View>
          <Text variant="detail" color="textMuted">
            {formatGeorgiaTime(now, lang)}
          </Text>
          <Text variant="title">{zone?.name[lang] ?? (reading ? unrated : t.noPosition)}</Text>
        </View>
        {reading?.kind === 'inside' && <ZoneScore zone={reading.zone} period={period} />}
      </Card>
      {!isLocked && !isOnline && (
        <Notice tone="info" icon={WifiOff} title={t.offlineTitle} body={t.offlineBody}>
          <Button variant="secondary" label={t.openGuides} onPress={() => router.navigate('/guides')} />
        </Notice>
      )}
      {!isLocked && isOnline && (
        <Section title={t.suggestionsTitle} footnote={t.welcomeBody}>
          <ListCard>
            {listSuggestions(reading, now).map((suggestion) => {
              const question = SUGGESTED_QUESTIONS[lang][suggestion];
              return (
                <ListRow
                  key={suggestion}
                  icon={SUGGESTION_ICONS[suggestion]}
                  title={question}
                  onPress={() => submitMessage(question)}
                />
              );
            })}
          </ListCard>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ welcome: { gap: spacing.lg } });
