import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { assertWithinLimit } from '@/data/workspace/assert-within-limit';
import { createMaterialMatcher } from '@/features/import/matching/material-matcher';
import { decodeImportFile } from '@/features/import/reading/decode-import-file';
import { readImport } from '@/features/import/reading/read-import';
import { buildReview, getDefaultFormulaName } from '@/features/import/review/build-review';
import { NO_DECISIONS } from '@/features/import/review/decisions';

/** Returns the file as the import review first shows it in an empty workspace. */
export function inspectImport(bytes: Uint8Array, fileName: string): object {
  assertWithinLimit('importFileBytes', bytes.length);
  const { formulas, materials, problems } = buildReview(readImport(decodeImportFile(bytes)), {
    decisions: NO_DECISIONS,
    matchMaterial: createMaterialMatcher([...BUILT_IN_MATERIALS]),
    defaultName: getDefaultFormulaName(fileName),
  });
  return {
    isRejected: false,
    hasValidationErrors: problems.length > 0,
    problems: problems.map(({ kind }) => kind),
    formulas: formulas.map((formula) => ({
      name: formula.name,
      rows: formula.importedRows.map(({ name, parts, dilutionPercent, match, solvent }) => ({
        name,
        parts,
        dilutionPercent,
        materialId: match.material?.id ?? null,
        isSolvent: solvent !== undefined,
      })),
    })),
    materials:
      materials.length > 0
        ? materials.map(({ name, fields }) => ({ name, casNumber: fields.casNumber ?? '' }))
        : undefined,
  };
}
