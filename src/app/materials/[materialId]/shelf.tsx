import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ShelfScreen } from '@/features/materials/shelf/shelf-screen';
import { MaterialLoader } from '@/features/materials/material-loader';

export default function ShelfRoute(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  return <MaterialLoader materialId={materialId} screen={ShelfScreen} />;
}
