import { useState, type ReactElement } from 'react';
import { changePartsBasis } from '@/data/actions/change-parts-basis';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { Formula } from '@/shared/formulation/records/formula';
import { ListCard } from '@/shared/ui/card';
import { Dialog } from '@/shared/ui/dialog';
import { PARTS_BASIS_OPTIONS } from '@/shared/ui/options';
import { RadioList } from '@/shared/ui/radio-list';
import { SwitchRow } from '@/shared/ui/switch-row';

interface BasisDialogProps {
  formula: Formula;
  onClose(): void;
}

export function BasisDialog({ formula, onClose }: BasisDialogProps): ReactElement {
  const runAction = useRunAction();
  const [keepsBlend, setKeepsBlend] = useState(false);
  return (
    <Dialog title="What one part measures" onClose={onClose}>
      {formula.items.length > 1 && (
        <ListCard>
          <SwitchRow
            title="Convert the parts"
            subtitle={
              keepsBlend
                ? 'The blend stays the same and the numbers change'
                : 'The numbers stay the same and the blend changes'
            }
            isOn={keepsBlend}
            onChange={setKeepsBlend}
          />
        </ListCard>
      )}
      <RadioList
        options={PARTS_BASIS_OPTIONS}
        value={formula.partsBasis}
        onChange={(partsBasis) => {
          onClose();
          runAction(changePartsBasis, formula.id, { partsBasis, keepsBlend });
        }}
      />
    </Dialog>
  );
}
