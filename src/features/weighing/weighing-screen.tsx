import type { ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { selectWeighingInProgress } from '@/data/repositories/batch-record-repository';
import { useComposition, useLiveQuery } from '@/data/workspace/use-query';
import { hasAromatics } from '@/shared/formulation/composition';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { createBatchRecord } from '@/shared/formulation/weighing/create-batch-record';
import { NoMaterialsScreen } from '@/shared/ui/no-materials-screen';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { SafetyBanner } from '@/shared/ui/safety-banner';
import { WeighingGuide } from './weighing-guide';

/** Until its first step is saved, a weighing follows the formula, so a fix made in Safety applies. */
export function WeighingScreen({ formulaId }: { formulaId: string }): ReactElement {
  const record = useLiveQuery(({ database }) => selectWeighingInProgress(database, formulaId));
  const composition = useComposition(formulaId);
  if (record) return <WeighingGuide record={record} />;
  if (!composition) return <NotFoundScreen subject="Formula" />;
  if (!hasAromatics(composition)) return <NoMaterialsScreen title="Weighing" />;
  return (
    <WeighingGuide
      record={createBatchRecord(composition, { id: '', startedAt: '' })}
      warning={
        <SafetyBanner assessment={assessSafety(composition, SAFETY_TABLES)} formulaId={formulaId} />
      }
    />
  );
}
