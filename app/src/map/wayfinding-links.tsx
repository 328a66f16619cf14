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
  const openRoute = useAppStore(createSosStore, (sos) => sos.openRoute);
  return (
    <FixedArea>
      <WrapRow>
        <Button
          variant="secondary"
          icon={Signpost}
          label={whereAmIMessages[lang].title}
          onPress={() => openRoute('/where-am-i')}
        />
        <Button
          variant="secondary"
          icon={Footprints}
          label={walkMessages[lang].helpTitle}
          onPress={() => openRoute('/walk-to-help')}
        />
      </WrapRow>
    </FixedArea>
  );
}
