import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceWalkScreen } from '../../features/wayfinding/place-walk-screen';

export default function PlaceWalkRoute(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <PlaceWalkScreen placeId={placeId} />;
}
