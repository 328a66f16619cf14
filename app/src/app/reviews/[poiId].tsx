import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewFormScreen } from '../../features/contributions/form/review-form-screen';

export default function ReviewRoute(): ReactElement {
  const { poiId } = useLocalSearchParams<{ poiId: string }>();
  return <ReviewFormScreen key={poiId} poiId={poiId} />;
}
