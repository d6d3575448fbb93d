import { useEffect } from 'react';
import { AppState } from 'react-native';
import { takeDueRestorePoint } from '@/data/restore-points/take-restore-point';
import { describeFailure } from '@/data/workspace/describe-failure';
import type { Workspace } from '@/data/workspace/workspace';
import { useShowToast } from '@/shared/ui/toast-context';

/** Keeps the copy's disk traffic away from the first screen's queries. */
const LAUNCH_DELAY_MS = 2000;

/** Takes a restore point, if one is due, after the launch and when the app goes to the background. */
export function useAutomaticRestorePoints(workspace: Workspace | undefined): void {
  const showToast = useShowToast();
  useEffect(() => {
    if (!workspace) return;
    const takeIfDue = (): void => {
      takeDueRestorePoint(workspace).catch((error: unknown) =>
        showToast({
          message: describeFailure(error, "Couldn't make a restore point"),
          tone: 'danger',
        }),
      );
    };
    const launchTimeout = setTimeout(takeIfDue, LAUNCH_DELAY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') takeIfDue();
    });
    return () => {
      clearTimeout(launchTimeout);
      subscription.remove();
    };
  }, [workspace, showToast]);
}
