import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReferenceOilsScreen } from '@/features/materials/lookup/reference-oils-screen';

export default function ReferenceOilsRoute(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <ReferenceOilsScreen requestId={requestId} />;
}
