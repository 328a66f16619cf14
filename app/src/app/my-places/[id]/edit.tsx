import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceFormScreen } from '../../../features/contributions/form/place-form-screen';

export default function EditPlaceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaceFormScreen key={id} placeId={id} />;
}
