import { pack } from '@travel-safety/content/pack';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { aboutMessages } from '../../i18n/about';
import { useMessages } from '../../i18n/language-context';
import { MapCredits } from '../../map/map-credits';
import { useAtlas } from '../../state/atlas-loader';
import { Card, ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LegalLinks } from '../../widgets/legal-links';

const LIMITS = [
  { name: 'dispatch', icon: Siren },
  { name: 'signal', icon: WifiOff },
  { name: 'scores', icon: Gauge },
  { name: 'age', icon: CalendarClock },
  { name: 'translation', icon: Languages },
] as const;

export function AboutScreen(): ReactElement {
  const t = useMessages(aboutMessages);
  const atlas = useAtlas();
  return (
    <Screen title={t.title}>
      <Section title={t.limitsTitle}>
        <ListCard>
          {LIMITS.map(({ name, icon }) => (
            <ListRow key={name} icon={icon} {...t.limits[name]} />
          ))}
        </ListCard>
      </Section>
      <Section title={t.dataTitle} footnote={t.artwork}>
        <Card>
          <Text variant="bodyStrong">{t.version(pack.manifest.dataVersion)}</Text>
          <Text variant="detail">{t.sourcesNote}</Text>
          {atlas && <MapCredits manifest={atlas.mapPack.manifest} />}
        </Card>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
