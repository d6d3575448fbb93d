import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { listRestorePoints, type RestorePoint } from '@/data/restore-points/restore-point';
import type { ReplacementOptions } from '@/data/restore-points/take-restore-point';
import { closeWorkspace, launchWorkspace } from '@/data/workspace/launch-workspace';
import type { Workspace } from '@/data/workspace/workspace';
import { WorkspaceContext } from '@/data/workspace/workspace-context';
import { useServices, type Services } from '@/shared/services';
import type { LaunchFailure } from './describe-launch-failure';
import { ErrorBoundary } from './error-boundary';
import { RecoveryScreen } from './recovery-screen';
import { RelaunchContext, type Relaunch } from './relaunch-context';
import { useAutomaticRestorePoints } from './use-automatic-restore-points';
import { useResetNavigation } from './use-reset-navigation';

type Launch = { workspace: Workspace } | { failure: LaunchFailure; restorePoints: RestorePoint[] };

/** Renders `children` once the workspace is open, and the recovery screen when it fails or they throw. */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const resetNavigation = useResetNavigation();
  const [launch, setLaunch] = useState<Launch>();
  const [relaunchCount, setRelaunchCount] = useState(0);
  const workspace = launch && 'workspace' in launch ? launch.workspace : undefined;
  useAutomaticRestorePoints(workspace);

  useEffect(() => {
    services.exportStorage.clearFiles();
    void attemptLaunch(services).then(setLaunch);
  }, [services]);

  useEffect(() => {
    if (launch) hideSplashScreen();
  }, [launch]);

  const relaunch: Relaunch = async (options) => {
    const nextLaunch = await attemptLaunch(services, options, workspace);
    setLaunch(nextLaunch);
    setRelaunchCount((count) => count + 1);
    resetNavigation();
    return 'workspace' in nextLaunch;
  };

  function handleCrash(error: unknown): void {
    const showRecovery = (): void => setLaunch(createFailedLaunch(services, error, true));
    if (workspace) closeWorkspace(workspace).then(showRecovery, showRecovery);
  }

  if (!launch) return null;
  return (
    <RelaunchContext value={relaunch}>
      {'workspace' in launch ? (
        <ErrorBoundary key={relaunchCount} onError={handleCrash}>
          <WorkspaceContext value={launch.workspace}>{children}</WorkspaceContext>
        </ErrorBoundary>
      ) : (
        <RecoveryScreen {...launch} />
      )}
    </RelaunchContext>
  );
}

async function attemptLaunch(
  services: Services,
  options?: ReplacementOptions,
  openWorkspace?: Workspace,
): Promise<Launch> {
  try {
    if (openWorkspace) await closeWorkspace(openWorkspace);
    return { workspace: await launchWorkspace(services, options) };
  } catch (error) {
    return createFailedLaunch(services, error, false);
  }
}

function createFailedLaunch(services: Services, error: unknown, isCrash: boolean): Launch {
  const failure = { error, isCrash };
  try {
    return { failure, restorePoints: listRestorePoints(services.databaseDriver) };
  } catch {
    // The directory cannot be read either, which leaves Retry.
    return { failure, restorePoints: [] };
  }
}
