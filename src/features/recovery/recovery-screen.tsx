import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import type { RestorePoint } from '@/data/restore-points/restore-point';
import { stageEmptyDatabase, stageRestorePoint } from '@/data/restore-points/swap-database';
import type { ReplacementOptions } from '@/data/restore-points/take-restore-point';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { EmptyState } from '@/shared/ui/empty-state';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { useShowToast } from '@/shared/ui/toast-context';
import { describeLaunchFailure, type LaunchFailure } from './describe-launch-failure';
import { useRelaunch } from './relaunch-context';
import { RestorePointList } from './restore-point-list';
import { RESTORE_WORDING, useConfirmedSwap } from './use-confirmed-swap';

interface RecoveryScreenProps {
  failure: LaunchFailure;
  restorePoints: RestorePoint[];
}

/** Takes the place of the whole app while the workspace cannot be used. */
export function RecoveryScreen({ failure, restorePoints }: RecoveryScreenProps): ReactElement {
  const services = useServices();
  const relaunch = useRelaunch();
  const showToast = useShowToast();
  const { requestSwap, dialog } = useConfirmedSwap();
  const { remedy, ...description } = describeLaunchFailure(failure);
  const canRestore = remedy === 'restore' || remedy === 'restoreOrStartEmpty';

  async function retryLaunch(options?: ReplacementOptions): Promise<void> {
    const isOpen = await relaunch(options);
    showToast(isOpen ? null : { message: "Your work still can't be opened", tone: 'danger' });
  }

  function requestRestore(point: RestorePoint, pointDescription: string): void {
    requestSwap({
      ...RESTORE_WORDING,
      explanation: `Mouillette opens the copy ${pointDescription}. Later changes are not in it. The current file is kept aside.`,
      stage: (_, reportProgress) =>
        stageRestorePoint(services, point, { isRecovery: true }, reportProgress),
    });
  }

  function requestEmptyStart(): void {
    requestSwap({
      question: 'Start with no formulas?',
      explanation:
        'The current file is kept aside, and so are any restore points. You can then import a backup from Settings.',
      confirmLabel: 'Start with none',
      progressTitle: 'Starting empty',
      failureSummary: "Couldn't start empty",
      successMessage: 'To import a backup, go to Settings',
      stage: () => stageEmptyDatabase(services),
    });
  }

  const footer = (
    <>
      <Button label="Retry" onPress={() => void retryLaunch()} />
      {remedy === 'migrate' && (
        <Button
          label="Update without a restore point"
          variant="danger"
          onPress={() => void retryLaunch({ allowsMissingRestorePoint: true })}
        />
      )}
    </>
  );
  return (
    <Screen header={null} footer={footer}>
      <EmptyState {...description} />
      {canRestore && restorePoints.length > 0 && (
        <Section title="Go back to a restore point">
          <RestorePointList points={restorePoints} onSelect={requestRestore} />
        </Section>
      )}
      {remedy === 'restoreOrStartEmpty' && (
        <ListCard>
          <ListRow
            icon={FilePlus}
            title="Start empty"
            subtitle="Then import a backup, if you have one"
            onPress={requestEmptyStart}
          />
        </ListCard>
      )}
      {dialog}
    </Screen>
  );
}
