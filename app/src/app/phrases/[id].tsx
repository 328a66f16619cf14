import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PhraseScreen } from '../../features/phrases/phrase-screen';

export default function PhraseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhraseScreen phraseId={id} />;
}
