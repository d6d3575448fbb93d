import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EstimatedMaterialsScreen } from '@/features/materials/usage/estimated-materials-screen';

export default function EstimatedMaterialsRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <EstimatedMaterialsScreen formulaId={formulaId} />;
}
