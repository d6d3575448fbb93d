import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { formatFamilyCount } from '@/shared/format/format-formula-names';
import { ListCard } from '@/shared/ui/card';
import { Column } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { SelectRow } from '@/shared/ui/select';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';
import type { TableColumn } from '../reading/raw-import';
import { groupFamilies } from '../review/create-records';
import { editFormula, type FormulaEdit } from '../review/decisions';
import { getColumnTitle } from './columns-dialog';
import { FormulaOptions, FormulaTitle } from './formula-options';
import type { ReviewSession } from './use-review-session';

const PRICED_GRAMS = [1, 5, 10, 25, 50, 100, 1000];

function describeColumns(columns: TableColumn[]): string {
  const ignoredTitles = columns.flatMap((column, index) =>
    column.role === 'ignored' && column.exampleText !== '' ? getColumnTitle(column, index) : [],
  );
  return ignoredTitles.length > 0 ? `Not imported: ${ignoredTitles.join(', ')}` : 'All recognized';
}

/** What the import holds, and the choices that apply to all of it. */
export function ReviewSummary({
  session,
  onEditColumns,
}: {
  session: ReviewSession;
  onEditColumns(): void;
}): ReactElement {
  const formatter = useFormatter();
  const { formatCount, formatNumber } = formatter;
  const { formulas, materials, newMaterialCount } = session.review;
  const { columns, areColumnsInferred } = session.draft;
  const formula = formulas.length === 1 ? formulas[0] : undefined;
  const hasBarePrices = materials.some(({ price }) => price && price.grams === undefined);

  function editOnlyFormula(edit: FormulaEdit): void {
    if (formula) session.updateDecisions((decisions) => editFormula(decisions, formula.key, edit));
  }

  return (
    <>
      {formula ? (
        <>
          <FormulaTitle formula={formula} onEdit={editOnlyFormula} />
          <FormulaOptions formula={formula} onEdit={editOnlyFormula} />
        </>
      ) : (
        <Column>
          <Text role="heading" variant="screenTitle">
            {formulas.length > 0
              ? formatFamilyCount(groupFamilies(formulas).length, formulas.length, formatter)
              : formatCount(materials.length, 'material')}
          </Text>
          <Text variant="secondary" color="textMuted">
            {formatCount(newMaterialCount, 'new material')} · nothing of yours is replaced
          </Text>
        </Column>
      )}
      {columns && (
        <ListCard>
          <ListRow
            icon={Columns3}
            title="Columns"
            subtitle={areColumnsInferred ? 'Not confirmed yet' : describeColumns(columns)}
            onPress={onEditColumns}
          />
          {hasBarePrices && (
            <SelectRow
              title="Each price is for"
              options={PRICED_GRAMS.map((value) => ({ value, label: `${formatNumber(value)} g` }))}
              value={session.context.decisions.pricedGrams}
              onChange={(pricedGrams) =>
                session.updateDecisions((decisions) => ({ ...decisions, pricedGrams }))
              }
            />
          )}
        </ListCard>
      )}
    </>
  );
}
