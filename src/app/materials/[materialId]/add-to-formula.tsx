import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddToFormulaScreen } from '@/features/materials/usage/add-to-formula-screen';
import { MaterialLoader } from '@/features/materials/material-loader';

export default function AddToFormulaRoute(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  return <MaterialLoader materialId={materialId} screen={AddToFormulaScreen} />;
}
