import { latLngSchema } from '@travel-safety/domain/input/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StayScreen } from '../features/wayfinding/stay-screen';

export default function StayRoute(): ReactElement {
  const { lat, lng } = useLocalSearchParams();
  const position = latLngSchema.safeParse({ lat: Number(lat), lng: Number(lng) });
  return <StayScreen initialPosition={position.data ?? null} />;
}
