import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MaterialFormulasScreen } from '@/features/materials/usage/material-formulas-screen';
import { MaterialLoader } from '@/features/materials/material-loader';

export default function MaterialFormulasRoute(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  return <MaterialLoader materialId={materialId} screen={MaterialFormulasScreen} />;
}
