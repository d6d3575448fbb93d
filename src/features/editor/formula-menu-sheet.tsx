import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { createFormulaFromCopy } from '@/data/actions/create-formula-from-copy';
import { scaleFormula } from '@/data/actions/scale-formula';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { selectFormula } from '@/data/repositories/formula-repository';
import { useDeleteFormula } from '@/data/workspace/use-delete-formula';
import { useLiveQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import type { Formula } from '@/shared/formulation/records/formula';
import { getFormulaHref, getSheetHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { goBack } from '@/shared/ui/go-back';
import { Row } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { NotFoundSheet } from '@/shared/ui/not-found-sheet';
import { Section } from '@/shared/ui/section';
import { Sheet } from '@/shared/ui/sheet';
import { SwitchRow } from '@/shared/ui/switch-row';
import { useShowToast } from '@/shared/ui/toast-context';
import { useFormatter } from '@/shared/use-formatter';
import { BasisDialog } from './basis-dialog';

const TARGET_TOTALS = [100, 1000] as const;

export function FormulaMenuSheet({ formulaId }: { formulaId: string }): ReactElement {
  const formula = useLiveQuery(({ database }) => selectFormula(database, formulaId));
  return formula ? <FormulaMenu formula={formula} /> : <NotFoundSheet subject="Formula" />;
}

function FormulaMenu({ formula }: { formula: Formula }): ReactElement {
  const formulaId = formula.id;
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { formatNumber } = useFormatter();
  const { requestDeletion, dialog } = useDeleteFormula(() => router.dismissTo('/'));
  const [isBasisOpen, setIsBasisOpen] = useState(false);

  function scaleAll(targetTotal: Formula['targetTotal']): void {
    if (runAction(scaleFormula, formulaId, targetTotal).isSaved) goBack();
  }

  function openCopy(): void {
    const result = runAction(createFormulaFromCopy, formulaId);
    if (!result.isSaved) return;
    router.replace(getFormulaHref(result.value.id));
    showToast({ message: 'This is your new formula' });
  }

  return (
    <Sheet
      title={formula.name}
      subtitle={`${formatTrialLabel(formula)} · normalizes to ${formatNumber(formula.targetTotal)} parts`}
    >
      <Section title="Scale all, locked rows too">
        <Row>
          {TARGET_TOTALS.map((total) => (
            <Button
              key={total}
              label={`To ${formatNumber(total)} parts`}
              accessibilityLabel={`Scale all to ${formatNumber(total)} parts`}
              variant="secondary"
              isFlexible
              onPress={() => scaleAll(total)}
            />
          ))}
        </Row>
      </Section>
      <ListCard>
        <ListRow
          title="Parts"
          value={`By ${formula.partsBasis}`}
          onPress={() => setIsBasisOpen(true)}
        />
        <SwitchRow
          title="Mark as an accord"
          subtitle="Ceilings and tier targets are judged where it is used"
          isOn={formula.isAccord}
          onChange={(isAccord) => runAction(updateFormulaFields, formulaId, { isAccord })}
        />
      </ListCard>
      <ListCard>
        <ListRow icon={Copy} title="New formula from a copy" onPress={openCopy} />
        <ListRow
          icon={FileText}
          title="Export PDF"
          onPress={() => router.replace(getSheetHref(formulaId, 'export'))}
        />
        <ListRow
          icon={Trash}
          title="Delete this trial"
          color="danger"
          trailing={null}
          onPress={() => requestDeletion(formulaId)}
        />
      </ListCard>
      {isBasisOpen && <BasisDialog formula={formula} onClose={() => setIsBasisOpen(false)} />}
      {dialog}
    </Sheet>
  );
}
