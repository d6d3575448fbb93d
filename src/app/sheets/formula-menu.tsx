import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormulaMenuSheet } from '@/features/editor/formula-menu-sheet';

export default function FormulaMenuRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <FormulaMenuSheet formulaId={formulaId} />;
}
