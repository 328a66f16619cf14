import { mapLanguages } from '@travel-safety/domain/language';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactElement, useEffect } from 'react';
import { useMessages } from '../../i18n/language-context';
import { walkMessages } from '../../i18n/walk';
import { whereAmIMessages } from '../../i18n/where-am-i';
import { useAppStore } from '../../state/app-context';
import { createLocationStore } from '../../state/location-store';
import { useKeepAwake } from '../../state/use-keep-awake';
import { useFreshFix, useRecentFix } from '../../state/use-recent-fix';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmergencyCallButton } from '../../widgets/emergency-call-button';
import { RussianBorderNotice } from '../../widgets/russian-border-notice';
import { GeorgianAddress } from './georgian-address';
import { PositionNotices } from './position-notices';
import { PositionPrompt } from './position-prompt';
import { ReadingAids } from './reading-aids';
import { StreetSign } from './street-sign';

function StreetQuestion(): ReactElement {
  const t = useMessages(whereAmIMessages);
  const question = mapLanguages((lang) => whereAmIMessages[lang].streetQuestion);
  return (
    <>
      <Section title={t.askPasserBy}>
        <StreetSign lines={[question.ka]} />
      </Section>
      <ReadingAids text={question} />
    </>
  );
}

export function WhereAmIScreen(): ReactElement {
  const t = useMessages(whereAmIMessages);
  const { helpTitle } = useMessages(walkMessages);
  const { lastFix, acquireFix } = useAppStore(createLocationStore, (state) => state);
  const hasRecentFix = useRecentFix() !== null;
  const isFresh = useFreshFix() !== null;
  useKeepAwake();
  useEffect(() => {
    if (!isFresh) void acquireFix();
  }, [isFresh, acquireFix]);

  return (
    <Screen title={t.title} footer={<EmergencyCallButton />}>
      {!hasRecentFix && <PositionPrompt />}
      {lastFix ? (
        <GeorgianAddress
          position={lastFix}
          viewpoint="here"
          getIntroduction={(lang) => whereAmIMessages[lang][isFresh ? 'iAmHere' : 'lastKnown']}
        >
          <PositionNotices />
        </GeorgianAddress>
      ) : (
        <StreetQuestion />
      )}
      {lastFix && <RussianBorderNotice position={lastFix} />}
      {hasRecentFix && (
        <Button
          variant="secondary"
          icon={Footprints}
          label={helpTitle}
          onPress={() => router.push('/walk-to-help')}
        />
      )}
    </Screen>
  );
}
