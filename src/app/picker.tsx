import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PickerScreen } from '@/features/materials/picker/picker-screen';

export default function PickerRoute(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <PickerScreen requestId={requestId} />;
}
