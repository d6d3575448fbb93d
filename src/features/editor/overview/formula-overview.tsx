import { useDeferredValue, type ReactElement } from 'react';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { useRunAction } from '@/data/workspace/use-run-action';
import { hasAromatics } from '@/shared/formulation/composition';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { FormulaNameField } from '@/shared/ui/formula-name-field';
import { Column } from '@/shared/ui/layout';
import { useOpenComposition } from '../composition-context';
import { AccordUsageNotice } from './accord-usage-notice';
import { PyramidCard } from './pyramid-card';
import { ToolButtons } from './tool-buttons';
import { TrialStrip } from './trial-strip';
import { WeighingNotice } from './weighing-notice';

/** Everything above the rows. */
export function FormulaOverview(): ReactElement {
  const composition = useOpenComposition();
  const { id, rootId, name } = composition.formula;
  const runAction = useRunAction();
  // A typed amount is painted first; the safety check follows in the next render.
  const isOverLimit = assessSafety(useDeferredValue(composition), SAFETY_TABLES).verdict === 'over';
  return (
    <Column gap="md">
      <Column>
        <FormulaNameField
          key={id}
          name={name}
          onSave={(value, mergeKey) =>
            runAction(updateFormulaFields, id, { name: value }, mergeKey)
          }
        />
        <TrialStrip formulaId={id} rootId={rootId} />
      </Column>
      <WeighingNotice formulaId={id} />
      <AccordUsageNotice formulaId={id} />
      {hasAromatics(composition) && <PyramidCard composition={composition} />}
      <ToolButtons formulaId={id} isOverLimit={isOverLimit} />
    </Column>
  );
}
