import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InventoryScreen } from '@/features/materials/inventory/inventory-screen';
import { MaterialLoader } from '@/features/materials/material-loader';

export default function InventoryRoute(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  return <MaterialLoader materialId={materialId} screen={InventoryScreen} />;
}
