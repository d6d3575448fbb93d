import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportSheet } from '@/features/export/export-sheet';

export default function ExportRoute(): ReactElement {
  const { formulaId, safety } = useLocalSearchParams<{ formulaId: string; safety?: string }>();
  return <ExportSheet formulaId={formulaId} isSafetyPreselected={safety === '1'} />;
}
