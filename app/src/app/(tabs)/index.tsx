import type { ReactElement } from 'react';
import { PlaceDetails } from '../../features/contributions/reviews/place-details';
import { useOwnPlaceSlots } from '../../features/contributions/use-own-place-slots';
import { MapScreen } from '../../features/map/map-screen';
import { SearchEntry, WayfindingActions } from '../../features/wayfinding/map-entries';

export default function MapRoute(): ReactElement {
  const ownPlaceSlots = useOwnPlaceSlots();
  return (
    <MapScreen
      {...ownPlaceSlots}
      searchEntry={<SearchEntry />}
      quickActions={<WayfindingActions />}
      renderPlaceDetails={(place) => <PlaceDetails place={place} />}
    />
  );
}
