import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReviewScreen } from '@/features/import/screens/review-screen';

export default function ImportReviewRoute(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <ReviewScreen requestId={requestId} />;
}
