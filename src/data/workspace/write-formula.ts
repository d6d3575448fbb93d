import { composeFormula } from '@/shared/formulation/compose-formula';
import { formulaHeaderSchema, type Formula } from '@/shared/formulation/records/formula';
import { formulaItemSchema } from '@/shared/formulation/records/formula-item';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { RefusalError } from '@/shared/refusal-error';
import { selectFormulaCounts, upsertFormula } from '../repositories/formula-repository';
import { selectMaxRowsWithAccords, selectUsageDepth } from '../repositories/usage-repository';
import { assertWithinLimit } from './assert-within-limit';
import { createCatalog } from './load-composition';
import type { WorkspaceState } from './workspace';

/**
 * Validates and writes one formula, inside `commitChange`. `previous` is its stored version, if any.
 * It enforces what the backup reader enforces, so every stored workspace exports and imports again.
 */
export function writeFormula(state: WorkspaceState, formula: Formula, previous?: Formula): void {
  assertWithinLimit('rowsPerFormula', formula.items.length);
  const storedItems = new Set(previous?.items);
  const validFormula: Formula = {
    ...parseRecord(formulaHeaderSchema, formula),
    items: formula.items.map((item) =>
      storedItems.has(item)
        ? item
        : parseRecord(formulaItemSchema, { ...item, formulaId: formula.id }),
    ),
  };
  upsertFormula(state.database, validFormula);

  const hasGrown = !previous || formula.items.length > previous.items.length;
  // Checked before the formula is composed, since this limit is what bounds that work.
  if (
    hasGrown ||
    formula.items.some((item) => 'accordFormulaId' in item && !storedItems.has(item))
  ) {
    assertWithinLimit('rowsWithAccords', selectMaxRowsWithAccords(state.database, formula.id));
  }
  const { accordDepth } = composeFormula(validFormula, createCatalog(state));
  if (
    accordDepth > 0 &&
    accordDepth + selectUsageDepth(state.database, formula.id) > SIZE_LIMITS.accordDepth
  ) {
    throw new RefusalError(`Accords can nest at most ${SIZE_LIMITS.accordDepth} deep`);
  }

  if (hasGrown) {
    const { formulaCount, itemCount } = selectFormulaCounts(state.database);
    assertWithinLimit('formulas', formulaCount);
    assertWithinLimit('rowsPerWorkspace', itemCount);
  }
}
