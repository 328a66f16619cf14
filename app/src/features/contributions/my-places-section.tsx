import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { contributionMessages } from '../../i18n/contributions';
import { useMessages } from '../../i18n/language-context';
import { reviewMessages } from '../../i18n/reviews';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useEntries } from './use-entries';

export function MyPlacesSection(): ReactElement {
  const t = useMessages(contributionMessages);
  const { blockedAuthors } = useMessages(reviewMessages);
  const entries = useEntries();
  const placeCount = entries.filter(({ content }) => content.kind === 'place').length;
  const unsyncedCount = entries.filter(({ syncState }) => syncState !== 'synced').length;
  const summary =
    unsyncedCount > 0
      ? t.unsyncedCount(unsyncedCount)
      : t.entryCounts(placeCount, entries.length - placeCount);
  return (
    <Section title={t.sectionTitle}>
      <ListCard>
        <ListRow
          icon={MapPinned}
          title={t.myPlaces}
          detail={entries.length > 0 ? summary : undefined}
          onPress={() => router.push('/my-places')}
        />
        <ListRow icon={UserRoundX} title={blockedAuthors} onPress={() => router.push('/reviews/blocked')} />
      </ListCard>
    </Section>
  );
}
