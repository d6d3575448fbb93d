import { useState, type ReactElement } from 'react';
import { ListCard } from '@/shared/ui/card';
import { Dialog } from '@/shared/ui/dialog';
import { FieldError } from '@/shared/ui/field-frame';
import { ListRow } from '@/shared/ui/list-row';
import { SelectDialog } from '@/shared/ui/select';
import type { TableColumn } from '../reading/raw-import';
import { COLUMN_LABELS, isRepeatableRole, type ColumnRole } from '../reading/table/column-roles';
import { quoteText } from './describe-problem';

interface ColumnsDialogProps {
  columns: TableColumn[];
  onApply(roles: ColumnRole[]): void;
  onClose(): void;
}

const ROLE_OPTIONS = (Object.keys(COLUMN_LABELS) as ColumnRole[]).map((value) => ({
  value,
  label: COLUMN_LABELS[value],
}));

export function getColumnTitle({ header }: TableColumn, index: number): string {
  return header || `Column ${index + 1}`;
}

function reassignRole(
  roles: ColumnRole[],
  columnIndex: number,
  chosenRole: ColumnRole,
): ColumnRole[] {
  return roles.map((role, index) => {
    if (index === columnIndex) return chosenRole;
    return role === chosenRole && !isRepeatableRole(role) ? 'ignored' : role;
  });
}

export function ColumnsDialog({ columns, onApply, onClose }: ColumnsDialogProps): ReactElement {
  const [roles, setRoles] = useState(columns.map(({ role }) => role));
  const [openIndex, setOpenIndex] = useState(-1);
  const openColumn = columns[openIndex];
  const hasName = roles.includes('name');
  return (
    <Dialog
      title="Columns"
      message="Without an Amount column, this is a list of materials. Several Amount columns become trials."
      actions={hasName ? [{ label: 'Use these columns', onPress: () => onApply(roles) }] : []}
      onClose={onClose}
    >
      <ListCard>
        {columns.map((column, index) => (
          <ListRow
            key={index}
            title={getColumnTitle(column, index)}
            subtitle={column.exampleText && quoteText(column.exampleText)}
            value={COLUMN_LABELS[roles[index] ?? 'ignored']}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </ListCard>
      <FieldError message={hasName ? undefined : 'Choose which column holds the material'} />
      {openColumn && (
        <SelectDialog
          title={getColumnTitle(openColumn, openIndex)}
          options={ROLE_OPTIONS}
          value={roles[openIndex] ?? 'ignored'}
          onChange={(role) => setRoles(reassignRole(roles, openIndex, role))}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </Dialog>
  );
}
