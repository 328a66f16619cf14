import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useLang } from '../i18n/language-context';
import { walkMessages } from '../i18n/walk';
import { whereAmIMessages } from '../i18n/where-am-i';
import { useAppStore } from '../state/app-context';
import { createSosStore } from '../state/sos-store';
import { Button } from '../ui/button';
import { FixedArea } from '../ui/large-text';
import { WrapRow } from '../ui/wrap-row';

export function WayfindingLinks(): ReactElement {
  const lang = useLang();
  const closeSheet = useAppStore(createSosStore, (sos) => sos.closeSheet);

  function openScreen(route: string): void {
    closeSheet();
    router.navigate(route);
  }

  return (
    <FixedArea>
      <WrapRow>
        <Button
          variant="secondary"
          icon={Signpost}
          label={whereAmIMessages[lang].title}
          onPress={() => openScreen('/where-am-i')}
        />
        <Button
          variant="secondary"
          icon={Footprints}
          label={walkMessages[lang].helpTitle}
          onPress={() => openScreen('/walk-to-help')}
        />
      </WrapRow>
    </FixedArea>
  );
}
