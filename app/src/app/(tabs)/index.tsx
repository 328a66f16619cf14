import type { ReactElement } from 'react';
import { PlaceDetails } from '../../features/contributions/reviews/place-details';
import { useOwnPlaceSlots } from '../../features/contributions/use-own-place-slots';
import { MapScreen } from '../../features/map/map-screen';

export default function MapRoute(): ReactElement {
  const ownPlaceSlots = useOwnPlaceSlots();
  return <MapScreen {...ownPlaceSlots} renderPlaceDetails={(place) => <PlaceDetails place={place} />} />;
}
