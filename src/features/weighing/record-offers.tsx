import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { saveAsPoured } from '@/data/actions/save-as-poured';
import { selectMaceration } from '@/data/repositories/maceration-repository';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { canSaveAsPoured } from '@/shared/formulation/weighing/as-poured';
import type { WeighingProgress } from '@/shared/formulation/weighing/weighing-progress';
import { getFormulaHref, getSheetHref } from '@/shared/routes';
import { ListCard } from '@/shared/ui/card';
import { ListRow } from '@/shared/ui/list-row';
import { useShowToast } from '@/shared/ui/toast-context';
import { useFormatter } from '@/shared/use-formatter';

interface RecordOffersProps {
  record: BatchRecord;
  progress: WeighingProgress;
}

export function RecordOffers({ record, progress }: RecordOffersProps): ReactElement {
  const { formatDate } = useFormatter();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { formulaId } = record;
  const maceration = useFocusedQuery(({ database }) => selectMaceration(database, formulaId));

  function saveTrial(): void {
    const result = runAction(saveAsPoured, record.id);
    if (!result.isSaved) return;
    showToast({ message: `Saved as trial ${result.value.trialNumber}` });
    router.push(getFormulaHref(result.value.id));
  }

  return (
    <ListCard>
      <ListRow
        icon={Hourglass}
        title={maceration ? 'Edit maceration' : 'Start maceration'}
        subtitle={
          maceration
            ? `Counting from ${formatDate(parseISO(maceration.startDate))}`
            : 'Count the days until it is ready'
        }
        onPress={() => router.push(getSheetHref(formulaId, 'maceration'))}
      />
      {canSaveAsPoured(progress) && (
        <ListRow
          icon={CopyPlus}
          title="Save as poured"
          subtitle="Make this the next trial"
          onPress={saveTrial}
        />
      )}
    </ListCard>
  );
}
