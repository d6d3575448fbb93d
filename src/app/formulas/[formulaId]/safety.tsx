import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SafetyScreen } from '@/features/safety/safety-screen';

export default function SafetyRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <SafetyScreen formulaId={formulaId} />;
}
