import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BatchRecordScreen } from '@/features/weighing/batch-record-screen';

export default function BatchRecordRoute(): ReactElement {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  return <BatchRecordScreen batchId={batchId} />;
}
