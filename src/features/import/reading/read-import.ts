import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { assertWithinLimit } from '@/data/workspace/assert-within-limit';
import { sumBy } from '@/shared/formulation/arithmetic';
import { RefusalError } from '@/shared/refusal-error';
import type { Draft } from './draft';
import type { DecimalSeparator } from './parse-number';
import { readRawImport } from './read-raw-import';
import { resolveFormula } from './resolve/resolve-formula';
import { resolveMaterial } from './resolve/resolve-material';
import { inferSeparator } from './resolve/infer-separator';
import type { ColumnRole } from './table/column-roles';

/** The user's answers that change how the text is read. */
export interface ReadingOptions {
  columnRoles?: ColumnRole[];
  decimalSeparator?: DecimalSeparator;
}

/** Throws `RefusalError` when `text` holds nothing to import or is past a size limit. */
export function readImport(text: string, options: ReadingOptions = {}): Draft {
  assertWithinLimit('importFileBytes', text.length);
  const rawImport = readRawImport(text, options.columnRoles);
  const { formulas, materials, columns, areColumnsInferred } = rawImport;
  if (formulas.length + materials.length === 0 && !options.columnRoles) {
    throw new RefusalError('There are no formulas or materials in this, only headings.');
  }
  assertWithinLimit('materials', materials.length - BUILT_IN_MATERIALS.length);
  assertWithinLimit('formulas', formulas.length);
  assertWithinLimit(
    'rowsPerWorkspace',
    sumBy(formulas, ({ rows }) => rows.length),
  );
  for (const { rows } of formulas) assertWithinLimit('rowsPerFormula', rows.length);

  const { separator, ambiguousText } = inferSeparator({
    ...rawImport,
    decimalSeparator: options.decimalSeparator ?? rawImport.decimalSeparator,
  });
  return {
    formulas: formulas.map((formula, index) => resolveFormula(formula, String(index), separator)),
    materials: materials.map((material) => resolveMaterial(material, columns ?? [], separator)),
    columns,
    areColumnsInferred,
    ambiguousText,
  };
}
