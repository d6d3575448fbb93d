import { composeFormula } from '@/shared/formulation/compose-formula';
import { formulaHeaderSchema, type Formula } from '@/shared/formulation/records/formula';
import { formulaItemSchema, type FormulaItem } from '@/shared/formulation/records/formula-item';
import { parseRecord } from '@/shared/formulation/records/parse-record';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { RefusalError } from '@/shared/refusal-error';
import {
  selectFormulaCounts,
  upsertFormula,
  upsertFormulaWithoutUsages,
} from '../repositories/formula-repository';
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
  if (previous && hasSameSources(validFormula, previous)) {
    upsertFormulaWithoutUsages(state.database, validFormula);
    return;
  }
  upsertFormula(state.database, validFormula);
  assertStoredRowsValid(state, validFormula);
}

/** True for most edits, which then cannot break a reference or a size limit. */
function hasSameSources({ items }: Formula, previous: Formula): boolean {
  const previousKeys = previous.items.map(getSourceKey);
  return (
    items.length === previousKeys.length &&
    items.every((item, index) => getSourceKey(item) === previousKeys[index])
  );
}

function getSourceKey(item: FormulaItem): string {
  if ('materialId' in item) return `material ${item.materialId}`;
  return 'solvent' in item ? `solvent ${item.solvent}` : `accord ${item.accordFormulaId}`;
}

function assertStoredRowsValid(state: WorkspaceState, formula: Formula): void {
  const { database } = state;
  // Checked before the formula is composed, since this limit is what bounds that work.
  assertWithinLimit('rowsWithAccords', selectMaxRowsWithAccords(database, formula.id));
  const { accordDepth } = composeFormula(formula, createCatalog(state));
  if (accordDepth + selectUsageDepth(database, formula.id) > SIZE_LIMITS.accordDepth) {
    throw new RefusalError(`Accords can nest at most ${SIZE_LIMITS.accordDepth} deep`);
  }
  const { formulaCount, itemCount } = selectFormulaCounts(database);
  assertWithinLimit('formulas', formulaCount);
  assertWithinLimit('rowsPerWorkspace', itemCount);
}
