import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BatchScreen } from '@/features/batch/batch-screen';

export default function BatchRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <BatchScreen formulaId={formulaId} />;
}
