import { pack } from '@travel-safety/content/pack';
import { Redirect, router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { guideMessages } from '../../i18n/guides';
import { useLang, useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { GuidanceNote } from '../../ui/guidance-note';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import { EmergencyCallButton } from '../../widgets/emergency-call-button';
import { ArticleTitle, PhraseSection, PointList } from './article-parts';
import { SCAM_ICONS } from './guide-icons';

export function ScamScreen({ scamId }: { scamId: string }): ReactElement {
  const t = useMessages(guideMessages);
  const lang = useLang();
  const scam = pack.scams.find(({ id }) => id === scamId);
  if (!scam) return <Redirect href="/scams" />;

  return (
    <Screen title={t.scams} footer={<EmergencyCallButton />}>
      <ArticleTitle icon={SCAM_ICONS[scam.category]} title={scam.title[lang]} />
      <Section title={t.happeningNow}>
        <Card>
          <PointList points={scam.steps} isNumbered />
          {scam.category === 'taxi' && (
            <Button
              variant="secondary"
              icon={Calculator}
              label={t.checkFare}
              onPress={() => router.push('/fares')}
            />
          )}
        </Card>
      </Section>
      <PhraseSection phraseId={scam.phraseId} />
      <Section title={t.howItStarts}>
        <Text>{scam.body[lang]}</Text>
      </Section>
      <Section title={t.signs}>
        <PointList points={scam.signs} />
      </Section>
      <GuidanceNote />
      <SourceNote sourceIds={scam.sourceIds} />
    </Screen>
  );
}
