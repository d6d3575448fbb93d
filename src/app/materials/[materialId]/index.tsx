import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MaterialScreen } from '@/features/materials/detail/material-screen';

export default function MaterialRoute(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  return <MaterialScreen materialId={materialId} />;
}
