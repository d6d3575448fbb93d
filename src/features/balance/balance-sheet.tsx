import { useDeferredValue, useState, type ReactElement } from 'react';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { useComposition, useWorkspaceField } from '@/data/workspace/use-query';
import {
  CONSTRAINT_KINDS,
  type ConstraintKind,
} from '@/shared/formulation/balance/build-constraints';
import { CONSTRAINT_KIND_NAMES } from '@/shared/formulation/balance/describe-obstacle';
import type { Composition } from '@/shared/formulation/composition';
import { findUncheckedMaterials } from '@/shared/formulation/safety/assess-safety';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { goBack } from '@/shared/ui/go-back';
import { NotFoundSheet } from '@/shared/ui/not-found-sheet';
import { Sheet } from '@/shared/ui/sheet';
import { SwitchRow } from '@/shared/ui/switch-row';
import { useFormatter } from '@/shared/use-formatter';
import { BalanceActions } from './balance-actions';
import { BalanceResult } from './balance-result';
import { previewBalance } from './preview-balance';

interface BalanceSheetProps {
  formulaId: string;
  /** Opens with only the safety switch on. */
  isSafetyOnly: boolean;
}

export function BalanceSheet({ formulaId, isSafetyOnly }: BalanceSheetProps): ReactElement {
  const composition = useComposition(formulaId);
  if (!composition) return <NotFoundSheet subject="Formula" />;
  return <BalanceForm composition={composition} isSafetyOnly={isSafetyOnly} />;
}

function BalanceForm({
  composition,
  isSafetyOnly,
}: {
  composition: Composition;
  isSafetyOnly: boolean;
}): ReactElement {
  const format = useFormatter();
  const { targets } = useWorkspaceField('settings');
  const [kinds, setKinds] = useState<readonly ConstraintKind[]>(
    isSafetyOnly ? ['safety'] : CONSTRAINT_KINDS,
  );
  // The switch moves first; a long formula is solved in the render after it.
  const solvedKinds = useDeferredValue(kinds);
  const preview = previewBalance(composition, {
    kinds: solvedKinds,
    targets,
    tables: SAFETY_TABLES,
  });

  const uncheckedCount = findUncheckedMaterials(composition).length;
  const safetyCaveat =
    uncheckedCount > 0
      ? `${format.formatCount(uncheckedCount, 'material')} not checked`
      : undefined;

  function handleSwitch(changedKind: ConstraintKind, isOn: boolean): void {
    setKinds(
      CONSTRAINT_KINDS.filter((kind) => (kind === changedKind ? isOn : kinds.includes(kind))),
    );
  }

  return (
    <Sheet
      title={isSafetyOnly ? 'Bring within limits' : 'Balance'}
      subtitle="The smallest change. Locked rows stay."
      footer={
        'parts' in preview ? (
          <BalanceActions
            formula={composition.formula}
            parts={preview.parts}
            isDisabled={solvedKinds !== kinds}
          />
        ) : (
          <Button label="Done" variant="secondary" onPress={goBack} />
        )
      }
    >
      <ListCard>
        {CONSTRAINT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={CONSTRAINT_KIND_NAMES[kind]}
            subtitle={kind === 'safety' ? safetyCaveat : undefined}
            isOn={kinds.includes(kind)}
            onChange={(isOn) => handleSwitch(kind, isOn)}
          />
        ))}
      </ListCard>
      <BalanceResult composition={composition} preview={preview} />
    </Sheet>
  );
}
