import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AdviceScreen } from '../../features/guides/advice-screen';

export default function AdviceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdviceScreen adviceId={id} />;
}
