import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  updateFormulaFields,
  type EditableFormulaFields,
} from '@/data/actions/update-formula-fields';
import { useRunAction } from '@/data/workspace/use-run-action';
import { formulaHeaderSchema, type FormulaHeader } from '@/shared/formulation/records/formula';
import { Card, ListCard } from '@/shared/ui/card';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { IconButton } from '@/shared/ui/icon-button';
import { Row } from '@/shared/ui/layout';
import { CARRIER_OPTIONS, GRADE_OPTIONS } from '@/shared/ui/options';
import { SegmentedControl, type Option } from '@/shared/ui/segmented-control';
import { Text } from '@/shared/ui/text';
import { useNumberField } from '@/shared/ui/use-autosave-field';
import { useFormatter } from '@/shared/use-formatter';

const BOTTLE_ML = { minimum: 10, maximum: 100, step: 5 };

const MODE_OPTIONS: Option<FormulaHeader['batchMode']>[] = [
  { value: 'bottle', label: 'Fill a bottle' },
  { value: 'mass', label: 'Weigh a batch' },
];

interface SettingsProps {
  formula: FormulaHeader;
  onChange(fields: EditableFormulaFields, mergeKey?: string): void;
}

export function BatchSettings({ formula }: { formula: FormulaHeader }): ReactElement {
  const runAction = useRunAction();
  const saveFields: SettingsProps['onChange'] = (fields, mergeKey) =>
    runAction(updateFormulaFields, formula.id, fields, mergeKey);
  const isBottle = formula.batchMode === 'bottle';
  const hasCarrier = isBottle ? formula.grade !== 'Pure' : formula.strengthPercent < 100;
  return (
    <>
      <SegmentedControl
        label="Batch type"
        options={MODE_OPTIONS}
        value={formula.batchMode}
        onChange={(batchMode) => saveFields({ batchMode })}
      />
      {isBottle ? (
        <BottleSettings formula={formula} onChange={saveFields} />
      ) : (
        <MassSettings formula={formula} onChange={saveFields} />
      )}
      {hasCarrier && (
        <SegmentedControl
          label="Carrier"
          options={CARRIER_OPTIONS}
          value={formula.carrier}
          onChange={(carrier) => saveFields({ carrier })}
        />
      )}
    </>
  );
}

function BottleSettings({ formula, onChange }: SettingsProps): ReactElement {
  const { minimum, maximum, step } = BOTTLE_ML;
  // An imported volume may lie between two steps; the first press moves it onto one.
  const smallerMl = (Math.ceil(formula.bottleMl / step) - 1) * step;
  const largerMl = (Math.floor(formula.bottleMl / step) + 1) * step;
  return (
    <Card>
      <Row>
        <IconButton
          icon={Minus}
          label="Smaller bottle"
          variant="tonal"
          isDisabled={smallerMl < minimum}
          onPress={() => onChange({ bottleMl: smallerMl })}
        />
        <Text variant="keyFigure" align="center" aria-live="polite" isFlexible>
          {formula.bottleMl}
          <Text variant="cardTitle" color="textMuted">
            {' mL'}
          </Text>
        </Text>
        <IconButton
          icon={Plus}
          label="Larger bottle"
          variant="tonal"
          isDisabled={largerMl > maximum}
          onPress={() => onChange({ bottleMl: largerMl })}
        />
      </Row>
      <SegmentedControl
        label="Grade"
        options={GRADE_OPTIONS}
        value={formula.grade}
        onChange={(grade) => onChange({ grade })}
      />
    </Card>
  );
}

function MassSettings({ formula, onChange }: SettingsProps): ReactElement {
  const { formatNumber } = useFormatter();
  const massField = useNumberField({
    value: formula.batchGrams,
    schema: formulaHeaderSchema.shape.batchGrams,
    onSave: (batchGrams, mergeKey) => onChange({ batchGrams }, mergeKey),
  });
  const strengthField = useNumberField({
    value: formula.strengthPercent,
    schema: formulaHeaderSchema.shape.strengthPercent,
    onSave: (strengthPercent, mergeKey) => onChange({ strengthPercent }, mergeKey),
  });
  return (
    <ListCard>
      <DecimalRow
        label="Finished mass"
        hint="With the carrier"
        unit="g"
        error={
          massField.error &&
          `${massField.error}. The amounts below are for ${formatNumber(formula.batchGrams)} g.`
        }
        {...massField.inputProps}
      />
      <DecimalRow
        label="Strength"
        hint="By weight; 100 is pure"
        unit="%"
        error={
          strengthField.error &&
          `${strengthField.error}. The amounts below are for ${formatNumber(formula.strengthPercent)}%.`
        }
        {...strengthField.inputProps}
      />
    </ListCard>
  );
}
