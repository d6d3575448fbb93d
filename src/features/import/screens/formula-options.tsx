import type { ReactElement } from 'react';
import type { PartsBasis } from '@/shared/formulation/vocabulary';
import { ListCard } from '@/shared/ui/card';
import { FormulaNameField } from '@/shared/ui/formula-name-field';
import { Column } from '@/shared/ui/layout';
import { SegmentedControl, type Option } from '@/shared/ui/segmented-control';
import { SwitchRow } from '@/shared/ui/switch-row';
import { Text } from '@/shared/ui/text';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import { useFormatter } from '@/shared/use-formatter';
import type { FormulaEdit } from '../review/decisions';
import type { ReviewFormula } from '../review/review';

interface FormulaProps {
  formula: ReviewFormula;
  onEdit(edit: FormulaEdit): void;
}

const BASIS_OPTIONS: Option<PartsBasis>[] = [
  { value: 'weight', label: 'By weight' },
  { value: 'volume', label: 'By volume' },
];

export function describeFormula(
  { version, importedRows, totalParts }: ReviewFormula,
  formatter: NumberFormatter,
): string {
  const rowCount = formatter.formatCount(importedRows.length, 'row');
  const versionLabel = version && /^\d+$/.test(version) ? `Trial ${version}` : version;
  const newRowCount = importedRows.filter(
    ({ match, solvent }) => !match.material && !solvent,
  ).length;
  const newRowLabel = newRowCount > 0 && `${formatter.formatNumber(newRowCount)} new`;
  return [versionLabel, rowCount, newRowLabel, `total ${formatter.formatNumber(totalParts, 3)}`]
    .filter(Boolean)
    .join(' · ');
}

/** The heading of an import that holds one formula. */
export function FormulaTitle({ formula, onEdit }: FormulaProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Column>
      <FormulaNameField name={formula.name} onSave={(name) => onEdit({ name })} />
      <Text variant="secondary" color="textMuted">
        {describeFormula(formula, formatter)}
      </Text>
    </Column>
  );
}

export function FormulaOptions({ formula, onEdit }: FormulaProps): ReactElement {
  return (
    <Column gap="md">
      <SegmentedControl
        label="Parts are measured"
        options={BASIS_OPTIONS}
        value={formula.partsBasis}
        onChange={(partsBasis) => onEdit({ partsBasis })}
      />
      {formula.carrier && (
        <ListCard>
          <SwitchRow
            title="Already a finished perfume?"
            subtitle={
              formula.isFinishedPerfume
                ? 'Saved as Pure Concentrate, so it is not diluted twice'
                : 'Treated as a concentrate, which Batch will dilute'
            }
            isOn={formula.isFinishedPerfume}
            onChange={(isFinishedPerfume) => onEdit({ isFinishedPerfume })}
          />
        </ListCard>
      )}
      {formula.notes !== '' && (
        <Text variant="secondary" color="textMuted" numberOfLines={3}>
          Notes: {formula.notes.replace(/\n/g, ' · ')}
        </Text>
      )}
    </Column>
  );
}
