import {
  createItem,
  NEAT_DILUTION,
  type FormulaItem,
} from '@/shared/formulation/records/formula-item';

// Rows are most of a database and of each of its restore points, so they are stored without
// `formulaId` and without the fields that hold their default.

/** Returns the JSON array for `formula_items.items`. */
export function serializeItems(items: FormulaItem[]): string {
  return JSON.stringify(
    items.map((item) => ({
      ...item,
      formulaId: undefined,
      dilutionPercent:
        item.dilutionPercent === NEAT_DILUTION.dilutionPercent ? undefined : item.dilutionPercent,
      diluent: item.diluent === NEAT_DILUTION.diluent ? undefined : item.diluent,
    })),
  );
}

/** `createItem` supplies the omitted fields, and the stored ones override its defaults. */
export function parseItems(json: string, formulaId: string): FormulaItem[] {
  return (JSON.parse(json) as FormulaItem[]).map((item) => createItem(item.id, formulaId, item));
}

/**
 * Selects `json`: each formula's rows in their backup form, separated by commas. JSON escapes the
 * quotation marks inside a string, so `"parts":` matches each row's key and nothing else.
 */
export const BACKUP_ITEMS_QUERY = `
  SELECT replace(trim(items, '[]'), '"parts":', '"formulaId":' || json_quote(formula_id) || ',"parts":') AS json
  FROM formula_items WHERE items <> '[]' ORDER BY formula_id`;
