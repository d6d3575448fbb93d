import { useState, type ReactElement } from 'react';
import { formatFormulaName } from '@/shared/format/format-formula-names';
import { Dialog } from '@/shared/ui/dialog';
import { useShowToast } from '@/shared/ui/toast-context';
import { deleteFormula, findDeletionObstacle } from '../actions/delete-formula';
import { undeleteFormula } from '../actions/undelete-formula';
import { selectFormula } from '../repositories/formula-repository';
import { useRunAction } from './use-run-action';
import { useWorkspace } from './workspace-context';

interface PendingDeletion {
  formulaId: string;
  name: string;
  obstacle: string | undefined;
}

interface FormulaDeletion {
  requestDeletion(formulaId: string): void;
  /** The confirmation or refusal, for the caller to render. */
  dialog: ReactElement | null;
}

/** Deletes a formula after a confirmation, and offers Undo in a toast. */
export function useDeleteFormula(onDeleted?: () => void): FormulaDeletion {
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [pending, setPending] = useState<PendingDeletion>();

  function requestDeletion(formulaId: string): void {
    const { database } = store.getState();
    const formula = selectFormula(database, formulaId);
    if (!formula) return;
    const obstacle = findDeletionObstacle(database, formulaId);
    setPending({ formulaId, name: formatFormulaName(formula), obstacle });
  }

  function closeDialog(): void {
    setPending(undefined);
  }

  function confirmDeletion({ formulaId, name }: PendingDeletion): void {
    closeDialog();
    const result = runAction(deleteFormula, formulaId);
    if (!result.isSaved) return;
    showToast({
      message: `Deleted ${name}`,
      action: { label: 'Undo', onPress: () => runAction(undeleteFormula, result.value) },
    });
    onDeleted?.();
  }

  if (!pending) return { requestDeletion, dialog: null };
  const dialog = pending.obstacle ? (
    <Dialog
      title={`${pending.name} is in use`}
      message={pending.obstacle}
      closeLabel="OK"
      onClose={closeDialog}
    />
  ) : (
    <Dialog
      title={`Delete ${pending.name}?`}
      message="Its rows, evaluations and batch records go with it. Any other trials stay."
      actions={[{ label: 'Delete', variant: 'danger', onPress: () => confirmDeletion(pending) }]}
      onClose={closeDialog}
    />
  );
  return { requestDeletion, dialog };
}
