import type { ReactElement } from 'react';
import { updateEvaluation } from '@/data/actions/update-evaluation';
import { useRunAction } from '@/data/workspace/use-run-action';
import { BLOTTER_TIMES } from '@/shared/formulation/records/evaluation';
import { ListCard } from '@/shared/ui/card';
import { BackHeader } from '@/shared/ui/header';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';
import { Screen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { BlotterNoteRow } from './blotter-note-row';
import { MacerationCard } from './maceration-card';
import { RatingsCard } from './ratings-card';
import { useTrialRecords } from './use-trial-records';

export function EvaluationsScreen({ formulaId }: { formulaId: string }): ReactElement {
  const runAction = useRunAction();
  const records = useTrialRecords(formulaId);
  if (!records) return <NotFoundScreen subject="Formula" />;

  const { formula, evaluation, maceration } = records;
  return (
    <Screen header={<BackHeader title="Evaluations" formula={formula} />}>
      <MacerationCard formulaId={formulaId} maceration={maceration} />
      <RatingsCard formulaId={formulaId} radar={evaluation?.radar ?? null} />
      <Section title="Blotter">
        <ListCard>
          {BLOTTER_TIMES.map(({ key, label }) => (
            <BlotterNoteRow
              key={key}
              timeLabel={label}
              note={evaluation?.[key] ?? ''}
              onSave={(note) => runAction(updateEvaluation, formulaId, { [key]: note })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
