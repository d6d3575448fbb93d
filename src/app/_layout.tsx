import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { WorkspaceProvider } from '@/features/recovery/workspace-provider';
import { StackNavigator } from '@/shared/ui/stack-navigator';
import { UiProvider } from '@/shared/ui/ui-provider';

export const unstable_settings = { anchor: '(tabs)' };

// WorkspaceProvider hides the splash screen once the fonts and the database are ready.
void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <UiProvider>
      <WorkspaceProvider>
        <StackNavigator />
      </WorkspaceProvider>
    </UiProvider>
  );
}
