import { isImpreciseFix } from '@travel-safety/domain/geo/fix-quality';
import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useFreshFix } from '../../state/use-recent-fix';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useStayEditor } from './use-stay-editor';

/** The three ways to choose where she is staying. Each ends on the map, where she confirms the pin. */
export function StayOptions(): ReactElement {
  const t = useMessages(wayBackMessages);
  const fix = useFreshFix();
  const openEditor = useStayEditor();
  return (
    <ListCard>
      {fix && !isImpreciseFix(fix) && (
        <ListRow
          icon={LocateFixed}
          title={t.useMyPosition}
          onPress={() => openEditor({ lat: fix.lat, lng: fix.lng, label: '' })}
        />
      )}
      <ListRow icon={Search} title={t.search} onPress={() => router.push('/search?purpose=stay')} />
      <ListRow icon={MapPinned} title={t.pickOnMap} onPress={() => openEditor(null)} />
    </ListCard>
  );
}

export function NoStayScreen(): ReactElement {
  const t = useMessages(wayBackMessages);
  return (
    <Screen title={t.title}>
      <EmptyState icon={BedDouble} title={t.emptyTitle} body={t.emptyBody} />
      <StayOptions />
    </Screen>
  );
}
