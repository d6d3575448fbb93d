import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen } from '@/features/editor/editor-screen';

export default function EditorRoute(): ReactElement {
  const { formulaId } = useLocalSearchParams<{ formulaId: string }>();
  return <EditorScreen formulaId={formulaId} />;
}
