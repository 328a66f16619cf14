import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryScreen } from '../../../features/contributions/entry-screen';

export default function EntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryScreen id={id} />;
}
