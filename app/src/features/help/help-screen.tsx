import { pack } from '@travel-safety/content/pack';
import { formatPhone } from '@travel-safety/domain/help/format-phone';
import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { embassyMessages } from '../../i18n/embassy';
import { fakeCallMessages } from '../../i18n/fake-call';
import { helpMessages } from '../../i18n/help';
import { useLang, useMessages } from '../../i18n/language-context';
import { phraseMessages } from '../../i18n/phrases';
import { walkMessages } from '../../i18n/walk';
import { wayBackMessages } from '../../i18n/way-back';
import { whereAmIMessages } from '../../i18n/where-am-i';
import { useDial } from '../../state/use-dial';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ShortcutTile, TileGrid } from '../../ui/shortcut-tile';
import { EmergencyCallTile } from './emergency-call-tile';
import { useNationality } from './use-nationality';

export function HelpScreen(): ReactElement {
  const t = useMessages(helpMessages);
  const lang = useLang();
  const dialNumber = useDial();
  const country = useNationality();
  const violenceLine = pack.emergencyNumbers.find(({ id }) => id === 'violence');

  return (
    <Screen kind="tab" title={commonMessages[lang].tabs.help}>
      <EmergencyCallTile />
      <TileGrid>
        <ShortcutTile
          icon={Signpost}
          title={whereAmIMessages[lang].title}
          detail={whereAmIMessages[lang].entryDetail}
          onPress={() => router.push('/where-am-i')}
        />
        <ShortcutTile
          icon={Footprints}
          title={walkMessages[lang].helpTitle}
          detail={walkMessages[lang].helpEntryDetail}
          onPress={() => router.push('/walk-to-help')}
        />
        <ShortcutTile
          isWide
          icon={Timer}
          title={t.checkIn}
          detail={t.checkInDetail}
          onPress={() => router.push('/check-in')}
        />
        <ShortcutTile
          icon={PhoneIncoming}
          title={fakeCallMessages[lang].title}
          detail={t.fakeCallDetail}
          onPress={() => router.push('/fake-call')}
        />
        <ShortcutTile
          icon={Languages}
          title={phraseMessages[lang].title}
          detail={t.phrasesDetail}
          onPress={() => router.push('/phrases')}
        />
        <ShortcutTile
          isWide
          icon={BedDouble}
          title={wayBackMessages[lang].title}
          detail={wayBackMessages[lang].entryDetail}
          onPress={() => router.push('/way-back')}
        />
      </TileGrid>
      <Section title={t.whoCanHelp}>
        <ListCard>
          {violenceLine && (
            <ListRow
              icon={HeartHandshake}
              title={t.call(formatPhone(violenceLine.number))}
              detail={violenceLine.label[lang]}
              trailing={<Icon glyph={Phone} size={20} color="primary" />}
              onPress={() => dialNumber(violenceLine.number)}
            />
          )}
          <ListRow
            icon={Siren}
            title={t.numbers}
            detail={t.numbersDetail}
            onPress={() => router.push('/emergency-numbers')}
          />
          <ListRow
            icon={Hospital}
            title={t.clinics}
            detail={t.clinicsDetail}
            onPress={() => router.push('/clinics')}
          />
          <ListRow
            icon={Landmark}
            title={embassyMessages[lang].title}
            detail={country?.name[lang] ?? embassyMessages[lang].choose}
            onPress={() => router.push('/embassy')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
