import type { ReactElement } from 'react';
import { WorkspaceProvider } from '@/features/recovery/workspace-provider';
import { StackNavigator } from '@/shared/ui/stack-navigator';
import { UiProvider } from '@/shared/ui/ui-provider';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <UiProvider>
      <WorkspaceProvider>
        <StackNavigator />
      </WorkspaceProvider>
    </UiProvider>
  );
}
