import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewFormulaSheet } from '@/features/formulas/new-formula-sheet';

export default function NewFormulaRoute(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  return <NewFormulaSheet materialId={materialId} />;
}
