import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WeighingScreen } from '@/features/weighing/weighing-screen';

export default function WeighingRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <WeighingScreen formulaId={formulaId} />;
}
