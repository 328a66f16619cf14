import { pack } from '@travel-safety/content/pack';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { aboutMessages } from '../../i18n/about';
import { useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function AboutSection(): ReactElement {
  const t = useMessages(aboutMessages);
  return (
    <Section title={t.title}>
      <ListCard>
        <ListRow
          icon={Info}
          title={t.entryTitle}
          detail={t.version(pack.manifest.dataVersion)}
          onPress={() => router.push('/about')}
        />
      </ListCard>
    </Section>
  );
}
