import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MacerationSheet } from '@/features/evaluations/maceration-sheet';

export default function MacerationRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <MacerationSheet formulaId={formulaId} />;
}
