import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditMaterialScreen } from '@/features/materials/form/edit-material-screen';
import { MaterialLoader } from '@/features/materials/material-loader';

export default function EditMaterialRoute(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  return <MaterialLoader materialId={materialId} screen={EditMaterialScreen} />;
}
