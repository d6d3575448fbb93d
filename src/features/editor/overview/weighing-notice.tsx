import { router } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { selectWeighingInProgress } from '@/data/repositories/batch-record-repository';
import { useLiveQuery } from '@/data/workspace/use-query';
import { calculateProgress } from '@/shared/formulation/weighing/weighing-progress';
import { getFormulaHref } from '@/shared/routes';
import { Banner } from '@/shared/ui/banner';

export function WeighingNotice({ formulaId }: { formulaId: string }): ReactElement | null {
  const record = useLiveQuery(({ database }) => selectWeighingInProgress(database, formulaId));
  if (!record) return null;
  const { lines } = calculateProgress(record);
  const doneCount = lines.filter((line) => line.isDone).length;
  return (
    <Banner
      icon={Weight}
      title="Weighing in progress"
      message={`${doneCount} of ${lines.length} weighed. Edits here don't change that batch.`}
      action={{
        label: 'Resume',
        onPress: () => router.push(getFormulaHref(formulaId, 'weighing')),
      }}
    />
  );
}
