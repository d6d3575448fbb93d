import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { applyBalance } from '@/data/actions/apply-balance';
import { selectNextTrialNumber } from '@/data/repositories/formula-repository';
import { useCloneTrial } from '@/data/workspace/use-clone-trial';
import { useLiveQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { replaceParts, type Formula } from '@/shared/formulation/records/formula';
import { getFormulaHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { goBack } from '@/shared/ui/go-back';
import { Row } from '@/shared/ui/layout';
import { useShowToast } from '@/shared/ui/toast-context';

interface BalanceActionsProps {
  formula: Formula;
  parts: number[];
  isDisabled: boolean;
}

export function BalanceActions({ formula, parts, isDisabled }: BalanceActionsProps): ReactElement {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const cloneTrial = useCloneTrial((formulaId) => router.dismissTo(getFormulaHref(formulaId)));
  const trialNumber = useLiveQuery(({ database }) =>
    selectNextTrialNumber(database, formula.rootId),
  );

  function handleApply(): void {
    if (!runAction(applyBalance, formula.id, parts).isSaved) return;
    showToast({ message: 'Formula balanced' });
    goBack();
  }

  return (
    <Row align="stretch">
      <Button
        label={`Save as trial ${trialNumber}`}
        variant="secondary"
        isFlexible
        isDisabled={isDisabled}
        onPress={() => cloneTrial(formula.id, (source) => replaceParts(source, parts))}
      />
      <Button label="Apply" isFlexible isDisabled={isDisabled} onPress={handleApply} />
    </Row>
  );
}
