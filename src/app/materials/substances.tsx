import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SubstancesScreen } from '@/features/materials/lookup/substances-screen';

export default function SubstancesRoute(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <SubstancesScreen requestId={requestId} />;
}
