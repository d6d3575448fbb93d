import { formatFormulaName } from '@/shared/format/format-formula-names';
import type { Formula } from '@/shared/formulation/records/formula';
import { SIZE_LIMITS } from '@/shared/formulation/size-limits';
import { RefusalError } from '@/shared/refusal-error';

type FormulasById = ReadonlyMap<string, Formula>;

/** Refuses a missing parent and a parent cycle. Each formula is visited once, without recursion. */
export function assertParentLinks(formulasById: FormulasById): void {
  const checkedIds = new Set<string>();
  for (const start of formulasById.values()) {
    const chainIds = new Set<string>();
    let formula = start;
    while (formula.parentId !== null && !checkedIds.has(formula.id)) {
      if (chainIds.has(formula.id)) refuseFormula(formula, 'it is a later trial of itself');
      chainIds.add(formula.id);
      formula =
        formulasById.get(formula.parentId) ??
        refuseFormula(formula, 'its parent trial is not in the backup');
    }
    chainIds.forEach((id) => checkedIds.add(id));
  }
}

/** Refuses an accord cycle and nesting past the limit. Each formula's depth is computed once. */
export function assertAccordLinks(formulasById: FormulasById): void {
  const depthsById = new Map<string, number>();

  function measureDepth(formula: Formula, ancestors: Formula[]): number {
    if (ancestors.includes(formula)) refuseFormula(formula, 'it contains itself as an accord');
    const knownDepth = depthsById.get(formula.id);
    if (ancestors.length + (knownDepth ?? 0) > SIZE_LIMITS.accordDepth) {
      const fault = `its accords nest more than ${SIZE_LIMITS.accordDepth} deep`;
      refuseFormula(ancestors[0] ?? formula, fault);
    }
    if (knownDepth !== undefined) return knownDepth;

    const path = [...ancestors, formula];
    let depth = 0;
    for (const item of formula.items) {
      const accord = 'accordFormulaId' in item && formulasById.get(item.accordFormulaId);
      if (accord) depth = Math.max(depth, measureDepth(accord, path) + 1);
    }
    depthsById.set(formula.id, depth);
    return depth;
  }

  for (const formula of formulasById.values()) measureDepth(formula, []);
}

/** Refuses a formula that passes `SIZE_LIMITS.rowsWithAccords`, which also ends its traversal. */
export function assertRowsWithAccords(formulasById: FormulasById): void {
  for (const formula of formulasById.values()) {
    const members = new Set([formula]);
    let rowCount = 0;
    // A Set's iteration also visits the members that are added during it.
    for (const { items } of members) {
      rowCount += items.length;
      if (rowCount > SIZE_LIMITS.rowsWithAccords) {
        refuseFormula(formula, 'a formula and its accords can have at most 3,000 rows together');
      }
      for (const item of items) {
        const accord = 'accordFormulaId' in item && formulasById.get(item.accordFormulaId);
        if (accord) members.add(accord);
      }
    }
  }
}

function refuseFormula(formula: Formula, fault: string): never {
  throw new RefusalError(`Formula ${formatFormulaName(formula)}: ${fault}.`);
}
