import { useState, type ReactElement } from 'react';
import type { ReplacementOptions } from '@/data/restore-points/take-restore-point';
import { useReplacement } from '@/data/restore-points/use-replacement';
import type { ReportProgress } from '@/data/workspace/steps';
import { Dialog } from '@/shared/ui/dialog';
import { useShowToast } from '@/shared/ui/toast-context';
import { useRelaunch } from './relaunch-context';

interface SwapWording {
  question: string;
  confirmLabel: string;
  progressTitle: string;
  failureSummary: string;
  successMessage: string;
}

interface Swap extends SwapWording {
  explanation: string;
  stage(options: ReplacementOptions, reportProgress: ReportProgress): Promise<void>;
}

export const RESTORE_WORDING: SwapWording = {
  question: 'Restore this copy?',
  confirmLabel: 'Restore',
  progressTitle: 'Restoring',
  failureSummary: "Couldn't restore this copy",
  successMessage: 'Your work has been restored',
};

/** Asks for confirmation, stages another database, and launches the workspace on it. */
export function useConfirmedSwap(): {
  requestSwap(swap: Swap): void;
  dialog: ReactElement | null;
} {
  const relaunch = useRelaunch();
  const showToast = useShowToast();
  const { startReplacement, dialog } = useReplacement();
  const [requestedSwap, setRequestedSwap] = useState<Swap | null>(null);

  function confirmSwap({ progressTitle, failureSummary, successMessage, stage }: Swap): void {
    setRequestedSwap(null);
    startReplacement({
      title: progressTitle,
      failureSummary,
      async run(options, reportProgress) {
        await stage(options, reportProgress);
        if (await relaunch()) showToast({ message: successMessage });
      },
    });
  }

  const confirmation = requestedSwap && (
    <Dialog
      title={requestedSwap.question}
      message={requestedSwap.explanation}
      actions={[{ label: requestedSwap.confirmLabel, onPress: () => confirmSwap(requestedSwap) }]}
      onClose={() => setRequestedSwap(null)}
    />
  );
  return { requestSwap: setRequestedSwap, dialog: dialog ?? confirmation };
}
