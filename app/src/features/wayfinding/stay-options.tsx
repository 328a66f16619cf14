import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useRecentFix } from '../../state/use-recent-fix';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

export function getStayEditorRoute({ lat, lng }: LatLng): string {
  return `/stay?lat=${lat}&lng=${lng}`;
}

/** The three ways to choose where she is staying. Each ends on the map, where she confirms the pin. */
export function StayOptions(): ReactElement {
  const t = useMessages(wayBackMessages);
  const fix = useRecentFix();
  return (
    <ListCard>
      {fix && (
        <ListRow
          icon={LocateFixed}
          title={t.useMyPosition}
          onPress={() => router.push(getStayEditorRoute(fix))}
        />
      )}
      <ListRow icon={Search} title={t.search} onPress={() => router.push('/search?purpose=stay')} />
      <ListRow icon={MapPinned} title={t.pickOnMap} onPress={() => router.push('/stay')} />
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
