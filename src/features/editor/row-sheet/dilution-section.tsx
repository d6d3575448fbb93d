import { useState, type ReactElement } from 'react';
import { changeRowDilution } from '@/data/actions/change-row-dilution';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { Dilution } from '@/shared/formulation/dilute-row';
import { dilutionPercentSchema } from '@/shared/formulation/records/field-schemas';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { ListCard } from '@/shared/ui/card';
import { Chip } from '@/shared/ui/chip';
import { Row } from '@/shared/ui/layout';
import { SOLVENT_OPTIONS } from '@/shared/ui/options';
import { Section } from '@/shared/ui/section';
import { SelectRow } from '@/shared/ui/select';
import { SwitchRow } from '@/shared/ui/switch-row';
import { useFormatter } from '@/shared/use-formatter';
import { PercentDialog } from './percent-dialog';

const COMMON_STRENGTHS = [100, 50, 10, 1];

export function DilutionSection({ item }: { item: FormulaItem }): ReactElement {
  const { id: itemId, formulaId, dilutionPercent, diluent } = item;
  const runAction = useRunAction();
  const { formatNumber } = useFormatter();
  const [keepsNeatAmount, setKeepsNeatAmount] = useState(true);
  const [isOtherOpen, setIsOtherOpen] = useState(false);
  const isOtherStrength = !COMMON_STRENGTHS.includes(dilutionPercent);

  function changeDilution(fields: Partial<Dilution>): void {
    const change = { dilutionPercent, diluent, keepsNeatAmount, ...fields };
    runAction(changeRowDilution, formulaId, itemId, change);
  }

  return (
    <Section title="Dilution">
      <Row gap="xs" isWrapping>
        {COMMON_STRENGTHS.map((strength) => (
          <Chip
            key={strength}
            label={strength === 100 ? 'Neat' : `${strength}%`}
            isSelected={strength === dilutionPercent}
            isFlexible
            onPress={() => changeDilution({ dilutionPercent: strength })}
          />
        ))}
        <Chip
          label={isOtherStrength ? `${formatNumber(dilutionPercent)}%` : 'Other'}
          isSelected={isOtherStrength}
          isFlexible
          onPress={() => setIsOtherOpen(true)}
        />
      </Row>
      <ListCard>
        {dilutionPercent < 100 && (
          <SelectRow
            title="Diluted in"
            options={SOLVENT_OPTIONS}
            value={diluent}
            onChange={(solvent) => changeDilution({ diluent: solvent })}
          />
        )}
        <SwitchRow
          title="Keep the same neat amount"
          subtitle={keepsNeatAmount ? 'The parts follow the dilution' : 'The parts stay as typed'}
          isOn={keepsNeatAmount}
          onChange={setKeepsNeatAmount}
        />
      </ListCard>
      {isOtherOpen && (
        <PercentDialog
          title="Other dilution"
          message="The strength, by weight, of the stock that you pour."
          label="Strength"
          value={dilutionPercent}
          schema={dilutionPercentSchema}
          onConfirm={(strength) => changeDilution({ dilutionPercent: strength })}
          onClose={() => setIsOtherOpen(false)}
        />
      )}
    </Section>
  );
}
