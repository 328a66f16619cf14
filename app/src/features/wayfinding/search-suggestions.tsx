import type { PlaceCategory } from '@travel-safety/domain/content/place-category';
import { CATEGORY_NAMES } from '@travel-safety/domain/map/places';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useAppStore } from '../../state/app-context';
import type { TripEnd } from '../../state/fare-trip-store';
import { createStayStore } from '../../state/stay-store';
import { PinIcon } from '../../map/pin-icon';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { LocationRow } from './location-row';
import { useAddress } from './use-address';

const SUGGESTED_CATEGORIES: PlaceCategory[] = ['pharmacy', 'police', 'hospital', 'atm', 'toilet'];

export function CategorySuggestions({ onChoose }: { onChoose(query: string): void }): ReactElement {
  const lang = useLang();
  return (
    <ListCard>
      {SUGGESTED_CATEGORIES.map((category) => (
        <LocationRow
          key={category}
          symbol={<PinIcon symbol={category} />}
          title={CATEGORY_NAMES[category][lang]}
          onPress={() => onChoose(CATEGORY_NAMES[category][lang])}
        />
      ))}
    </ListCard>
  );
}

export function StaySuggestion({ onChoose }: { onChoose(end: TripEnd): void }): ReactElement | null {
  const t = useMessages(wayBackMessages);
  const stay = useAppStore(createStayStore, (state) => state.stay);
  const address = useAddress(stay);
  if (!stay) return null;
  return (
    <ListCard>
      <ListRow
        icon={BedDouble}
        title={t.stay}
        detail={address}
        onPress={() => onChoose({ lat: stay.lat, lng: stay.lng, name: t.stay })}
      />
    </ListCard>
  );
}
