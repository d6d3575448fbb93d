import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RowSheet } from '@/features/editor/row-sheet/row-sheet';

export default function RowSheetRoute(): ReactElement {
  const { formulaId, itemId } = useLocalSearchParams<{ formulaId: string; itemId: string }>();
  return <RowSheet formulaId={formulaId} itemId={itemId} />;
}
