import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EvaluationsScreen } from '@/features/evaluations/evaluations-screen';

export default function EvaluationsRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <EvaluationsScreen formulaId={formulaId} />;
}
