import { pack } from '@travel-safety/content/pack';
import { TRANSPORT_TYPES } from '@travel-safety/domain/content/guide-category';
import type { TransportApp } from '@travel-safety/domain/content/transport';
import { getTransportStatus, type TransportStatus } from '@travel-safety/domain/guides/transport-status';
import { type ReactElement, useState } from 'react';
import { guideMessages } from '../../i18n/guides';
import { useLang, useMessages } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { ChoiceGroup } from '../../ui/choice-group';
import { Screen } from '../../ui/screen';
import { ScreenTips } from '../../ui/screen-tips';
import { Section } from '../../ui/section';
import { SourceNote } from '../../ui/source-note';
import { Text } from '../../ui/text';
import { TitleRow } from '../../ui/title-row';
import type { Tone } from '../../ui/tone';

const STATUS_TONES: Record<TransportStatus, Tone> = {
  works: 'success',
  unavailable: 'warning',
  unknown: 'info',
};

function TransportAppCard({ app, cityId }: { app: TransportApp; cityId: string }): ReactElement {
  const t = useMessages(guideMessages);
  const lang = useLang();
  const status = getTransportStatus(app, cityId);
  return (
    <Card>
      <TitleRow>
        <Text variant="title" color={status === 'works' ? 'text' : 'textMuted'}>
          {app.name}
        </Text>
        <Badge tone={STATUS_TONES[status]} label={t.transportStatuses[status]} />
      </TitleRow>
      <Text variant="detail">{app.note[lang]}</Text>
      <SourceNote sourceIds={app.sourceIds} />
    </Card>
  );
}

export function TransportAppsScreen(): ReactElement {
  const t = useMessages(guideMessages);
  const lang = useLang();
  const [cityId, setCityId] = useState('tbilisi');
  const options = pack.cities
    .filter(({ countryCode }) => countryCode === 'GE')
    .map(({ id, name }) => ({ value: id, label: name[lang] }));
  return (
    <Screen title={t.transportApps}>
      <ChoiceGroup label={t.city} options={options} value={cityId} onChange={setCityId} />
      {TRANSPORT_TYPES.map((type) => (
        <Section key={type} title={t.transportTypes[type]}>
          {pack.transportApps
            .filter((app) => app.type === type)
            .map((app) => (
              <TransportAppCard key={app.id} app={app} cityId={cityId} />
            ))}
        </Section>
      ))}
      <ScreenTips screen="transport-apps" />
    </Screen>
  );
}
