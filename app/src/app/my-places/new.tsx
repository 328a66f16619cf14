import { isWithinMapLimits } from '@travel-safety/domain/map/camera';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceFormScreen } from '../../features/contributions/form/place-form-screen';

export default function NewPlaceRoute(): ReactElement {
  const { lat, lng } = useLocalSearchParams();
  const position = { lat: Number(lat), lng: Number(lng) };
  return <PlaceFormScreen pressedPosition={isWithinMapLimits(position) ? position : undefined} />;
}
