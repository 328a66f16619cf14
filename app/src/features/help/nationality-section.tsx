import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { embassyMessages } from '../../i18n/embassy';
import { useLang, useMessages } from '../../i18n/language-context';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useNationality } from './use-nationality';

export function NationalitySection(): ReactElement {
  const t = useMessages(embassyMessages);
  const lang = useLang();
  const country = useNationality();
  return (
    <Section title={t.nationality}>
      <ListCard>
        <ListRow
          icon={Flag}
          title={country?.name[lang] ?? t.choose}
          detail={country ? t.change : t.chooseDetail}
          onPress={() => router.push('/nationality')}
        />
      </ListCard>
    </Section>
  );
}
