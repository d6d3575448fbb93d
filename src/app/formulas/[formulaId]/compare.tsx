import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareScreen } from '@/features/compare/compare-screen';

export default function CompareRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <CompareScreen formulaId={formulaId} />;
}
