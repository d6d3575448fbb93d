import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewMaterialScreen } from '@/features/materials/form/new-material-screen';

export default function NewMaterialRoute(): ReactElement {
  const { query, sourceId, requestId } = useLocalSearchParams<{
    query?: string;
    sourceId?: string;
    requestId?: string;
  }>();
  return <NewMaterialScreen query={query} sourceId={sourceId} requestId={requestId} />;
}
