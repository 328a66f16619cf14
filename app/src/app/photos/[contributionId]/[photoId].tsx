import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PhotoScreen } from '../../../features/contributions/photos/photo-screen';

export default function PhotoRoute(): ReactElement {
  const { contributionId, photoId } = useLocalSearchParams<{ contributionId: string; photoId: string }>();
  return <PhotoScreen contributionId={contributionId} photoId={photoId} />;
}
