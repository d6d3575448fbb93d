import { useState, type ReactElement, type ReactNode } from 'react';
import { openDatabase } from '@/data/database/open-database';
import { createWorkspace } from '@/data/workspace/workspace';
import { WorkspaceContext } from '@/data/workspace/workspace-context';
import { useServices } from '@/shared/services';

export function WorkspaceProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [workspace] = useState(() =>
    createWorkspace(services, openDatabase(services.databaseDriver)),
  );
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}
