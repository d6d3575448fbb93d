import type { ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { hasAromatics, type Composition } from '@/shared/formulation/composition';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { Column } from '@/shared/ui/layout';
import { AccordUsageNotice } from './accord-usage-notice';
import { NameField } from './name-field';
import { PyramidCard } from './pyramid-card';
import { ToolButtons } from './tool-buttons';
import { TrialStrip } from './trial-strip';
import { WeighingNotice } from './weighing-notice';

/** Everything above the rows. */
export function FormulaOverview({ composition }: { composition: Composition }): ReactElement {
  const { id, rootId, name } = composition.formula;
  const isOverLimit = assessSafety(composition, SAFETY_TABLES).verdict === 'over';
  return (
    <Column gap="md">
      <Column>
        <NameField key={id} formulaId={id} name={name} />
        <TrialStrip formulaId={id} rootId={rootId} />
      </Column>
      <WeighingNotice formulaId={id} />
      <AccordUsageNotice formulaId={id} />
      {hasAromatics(composition) && <PyramidCard composition={composition} />}
      <ToolButtons formulaId={id} isOverLimit={isOverLimit} />
    </Column>
  );
}
