import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScamScreen } from '../../features/guides/scam-screen';

export default function ScamRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScamScreen scamId={id} />;
}
