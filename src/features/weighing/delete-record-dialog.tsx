import type { ReactElement } from 'react';
import { removeBatchRecord } from '@/data/actions/remove-batch-record';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { sumBy } from '@/shared/formulation/arithmetic';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { Dialog } from '@/shared/ui/dialog';
import { goBack } from '@/shared/ui/go-back';
import { useFormatter } from '@/shared/use-formatter';

interface DeleteRecordDialogProps {
  record: BatchRecord;
  onClose(): void;
}

export function DeleteRecordDialog({ record, onClose }: DeleteRecordDialogProps): ReactElement {
  const { formatCount, formatGrams } = useFormatter();
  const runAction = useRunAction();
  const inventory = useWorkspaceField('inventoryByMaterialId');
  const deductions = record.deductions.filter(
    ({ materialId }) => typeof inventory.get(materialId)?.stockGrams === 'number',
  );

  function deleteRecord(restoresStock: boolean): void {
    onClose();
    if (runAction(removeBatchRecord, record.id, { restoresStock }).isSaved) goBack();
  }

  if (deductions.length === 0) {
    return (
      <Dialog
        title="Delete this record?"
        message="This can't be undone."
        actions={[{ label: 'Delete', variant: 'danger', onPress: () => deleteRecord(false) }]}
        onClose={onClose}
      />
    );
  }
  const grams = formatGrams(sumBy(deductions, (deduction) => deduction.grams));
  return (
    <Dialog
      title="Delete this record?"
      message={`This batch took ${grams} g of ${formatCount(deductions.length, 'material')} from your stock. Put it back if the batch was never made.`}
      actions={[
        {
          label: 'Delete and put stock back',
          variant: 'danger',
          onPress: () => deleteRecord(true),
        },
        { label: 'Delete only', variant: 'danger', onPress: () => deleteRecord(false) },
      ]}
      onClose={onClose}
    />
  );
}
