import FlaskRound from 'lucide-react-native/icons/flask-round';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import {
  selectFormulaChoices,
  type FormulaChoice,
  type FormulaChoiceCriteria,
} from '@/data/repositories/formula-choice-repository';
import { useFocusedQuery } from '@/data/workspace/use-query';
import { formatTrialLabel } from '@/shared/format/format-formula-names';
import { EmptyState } from '@/shared/ui/empty-state';
import { ACCORD_EMBLEM, type Emblem } from '@/shared/ui/icon-tile';
import { useFormatter } from '@/shared/use-formatter';
import { CatalogRow, type RowState } from './catalog-row';
import { ResultList } from './result-list';

const PAGE_SIZE = 40;
const FORMULA_EMBLEM: Emblem = { icon: FlaskRound, color: 'textMuted' };

interface FormulaChoiceListProps extends FormulaChoiceCriteria {
  /** Shown when there is no formula to choose, whatever the query. */
  emptyState: ReactElement;
  getRowState(formula: FormulaChoice): RowState;
}

/** Formulas to choose from, read a page at a time as the list scrolls. */
export function FormulaChoiceList({
  query,
  order,
  excludedId,
  emptyState,
  getRowState,
}: FormulaChoiceListProps): ReactElement {
  const { formatCount } = useFormatter();
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;
  const formulas = useFocusedQuery(({ database }) =>
    selectFormulaChoices(database, { query, order, excludedId }, limit),
  );
  return (
    <ResultList
      items={formulas}
      searchKey={query}
      onEndReached={() => setPaging({ query, limit: formulas.length + PAGE_SIZE })}
      renderRow={(formula) => (
        <CatalogRow
          emblem={formula.isAccord ? ACCORD_EMBLEM : FORMULA_EMBLEM}
          title={formula.name}
          subtitle={`${formula.isAccord ? 'Accord · ' : ''}${formatTrialLabel(formula)} · ${formatCount(formula.itemCount, 'row')}`}
          {...getRowState(formula)}
        />
      )}
      ListEmptyComponent={
        query.trim() === '' ? (
          emptyState
        ) : (
          <EmptyState icon={SearchX} title="No formulas found" message="Try another name." />
        )
      }
    />
  );
}
