import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScamsScreen } from '../../features/guides/scams-screen';

export default function ScamsRoute(): ReactElement {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return <ScamsScreen initialCategory={category} />;
}
