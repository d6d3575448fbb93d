import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { deleteMaterial, findMaterialDeletionObstacle } from '@/data/actions/delete-material';
import { undeleteMaterial } from '@/data/actions/undelete-material';
import { useLiveQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { Material } from '@/shared/formulation/records/material';
import { getMaterialHref } from '@/shared/routes';
import { Dialog } from '@/shared/ui/dialog';
import { useShowToast } from '@/shared/ui/toast-context';

interface DeleteMaterialDialogProps {
  material: Material;
  onDeleted(): void;
  onClose(): void;
}

/** Confirms the deletion of an unused material, or names the formulas that block it. */
export function DeleteMaterialDialog({
  material: { id, name },
  onDeleted,
  onClose,
}: DeleteMaterialDialogProps): ReactElement {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const obstacle = useLiveQuery(({ database }) => findMaterialDeletionObstacle(database, id));

  function showFormulas(): void {
    onClose();
    router.push(getMaterialHref(id, 'formulas'));
  }

  function confirmDeletion(): void {
    onClose();
    const result = runAction(deleteMaterial, id);
    if (!result.isSaved) return;
    showToast({
      message: `Deleted “${name}”`,
      action: { label: 'Undo', onPress: () => runAction(undeleteMaterial, result.value) },
    });
    onDeleted();
  }

  return obstacle ? (
    <Dialog
      title={`“${name}” can’t be deleted`}
      message={obstacle}
      actions={[{ label: 'Show the formulas', onPress: showFormulas }]}
      closeLabel="OK"
      onClose={onClose}
    />
  ) : (
    <Dialog
      title={`Delete “${name}”?`}
      message="Its stock, price and pairings go with it."
      actions={[{ label: 'Delete', variant: 'danger', onPress: confirmDeletion }]}
      onClose={onClose}
    />
  );
}
