import { pack } from '@travel-safety/content/pack';
import { SCAM_CATEGORIES } from '@travel-safety/domain/content/guide-category';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { guideMessages } from '../../i18n/guides';
import { useLang, useMessages } from '../../i18n/language-context';
import { ActionTile } from '../../ui/action-tile';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ShortcutTile, TileGrid } from '../../ui/shortcut-tile';
import { ADVICE_ICONS, SCAM_ICONS } from './guide-icons';

export function GuidesScreen(): ReactElement {
  const t = useMessages(guideMessages);
  const lang = useLang();
  return (
    <Screen kind="tab" title={commonMessages[lang].tabs.guides} subtitle={t.subtitle}>
      <ActionTile
        tone="primary"
        icon={Calculator}
        title={t.checkFare}
        detail={t.checkFareDetail}
        onPress={() => router.push('/fares')}
      />
      <ListCard>
        <ListRow
          icon={Smartphone}
          title={t.transportApps}
          detail={t.transportAppsDetail}
          onPress={() => router.push('/transport-apps')}
        />
      </ListCard>
      <Section title={t.scams}>
        <TileGrid>
          {SCAM_CATEGORIES.map((category) => (
            <ShortcutTile
              key={category}
              icon={SCAM_ICONS[category]}
              title={t.scamCategories[category]}
              detail={t.scamCount(pack.scams.filter((scam) => scam.category === category).length)}
              onPress={() => router.push(`/scams?category=${category}`)}
            />
          ))}
        </TileGrid>
      </Section>
      <Section title={t.beforeYouGo}>
        <ListCard>
          {pack.advice.map(({ id, icon, title, summary }) => (
            <ListRow
              key={id}
              icon={ADVICE_ICONS[icon]}
              iconColor={icon === 'restricted' ? 'dangerText' : 'primary'}
              title={title[lang]}
              detail={summary[lang]}
              onPress={() => router.push(`/advice/${id}`)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
