import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { restoreWorkspace } from '@/data/actions/restore-workspace';
import { listRestorePoints, type RestorePoint } from '@/data/restore-points/restore-point';
import { useLiveQuery } from '@/data/workspace/use-query';
import { useWorkspace } from '@/data/workspace/workspace-context';
import { Banner } from '@/shared/ui/banner';
import { EmptyState } from '@/shared/ui/empty-state';
import { BackHeader } from '@/shared/ui/header';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { RestorePointList } from './restore-point-list';
import { RESTORE_WORDING, useConfirmedSwap } from './use-confirmed-swap';

export function RestorePointsScreen(): ReactElement {
  const workspace = useWorkspace();
  const points = useLiveQuery(() => listRestorePoints(workspace.services.databaseDriver));
  const { requestSwap, dialog } = useConfirmedSwap();

  function requestRestore(point: RestorePoint, description: string): void {
    requestSwap({
      ...RESTORE_WORDING,
      explanation: `Everything goes back to the copy ${description}. What you have now becomes a restore point, so you can return to it.`,
      stage: (options, reportProgress) =>
        restoreWorkspace(workspace, point, options, reportProgress),
    });
  }

  return (
    <Screen header={<BackHeader title="Restore points" />}>
      {points.length === 0 ? (
        <EmptyState
          icon={RotateCcwClock}
          title="No restore points yet"
          message="Change something and leave the app: Mouillette then keeps a copy of your work here by itself."
        />
      ) : (
        <>
          <Text color="textMuted">
            Automatic copies of all your work: the latest three, then one a day and one a week. Tap
            one to go back to it.
          </Text>
          <RestorePointList points={points} onSelect={requestRestore} />
          <Banner
            title="These copies are on this phone only"
            message="They are lost with it. Export a backup from Settings to keep a copy elsewhere."
          />
        </>
      )}
      {dialog}
    </Screen>
  );
}
