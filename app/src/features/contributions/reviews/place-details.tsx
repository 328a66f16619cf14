import type { MapPlace } from '@travel-safety/domain/map/places';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../../i18n/language-context';
import { premiumMessages } from '../../../i18n/premium';
import { reviewMessages } from '../../../i18n/reviews';
import { useAppStore } from '../../../state/app-context';
import { createEntitlementStore } from '../../../state/entitlement-store';
import { openPaywall, useCanSeePlaceDetails } from '../../../state/use-premium';
import { GuidanceNote } from '../../../ui/guidance-note';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { ReviewList } from './review-list';

/** The Premium part of a place's sheet. The sheet shows it below the free phone number and hours. */
export function PlaceDetails({ place }: { place: MapPlace }): ReactElement {
  const t = useMessages(reviewMessages);
  const { staleNote } = useMessages(premiumMessages);
  const lang = useLang();
  const canSeeDetails = useCanSeePlaceDetails();
  const isStale = useAppStore(createEntitlementStore, ({ status }) => status === 'stale');

  if (!canSeeDetails) {
    return (
      <ListRow
        icon={Lock}
        iconColor="textMuted"
        title={place.details ? t.lockedDetails : t.lockedReviews}
        detail={isStale ? staleNote : t.withPremium}
        onPress={isStale ? undefined : openPaywall}
      />
    );
  }
  return (
    <>
      {place.details && (
        <Section title={t.details}>
          <Text>{place.details[lang]}</Text>
          <GuidanceNote />
        </Section>
      )}
      <Section title={t.reviews}>
        <ReviewList poiId={place.id} />
      </Section>
    </>
  );
}
