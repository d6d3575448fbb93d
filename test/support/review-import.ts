import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { createMaterialMatcher } from '@/features/import/matching/material-matcher';
import { readImport, type ReadingOptions } from '@/features/import/reading/read-import';
import { buildReview } from '@/features/import/review/build-review';
import { NO_DECISIONS, type Decisions } from '@/features/import/review/decisions';
import type { ImportedRow } from '@/features/import/review/review';
import type { Material } from '@/shared/formulation/records/material';

interface ReviewOptions extends ReadingOptions {
  materials?: Iterable<Material>;
  decisions?: Decisions;
}

export function reviewImport(text: string, options: ReviewOptions = {}) {
  const { materials = BUILT_IN_MATERIALS, decisions = NO_DECISIONS } = options;
  const matchMaterial = createMaterialMatcher([...materials]);
  return buildReview(readImport(text, options), {
    decisions,
    matchMaterial,
    defaultName: 'Untitled',
  });
}

/** "Ambroxan = 5 @ 10 DPG", or "<DPG> = 200" for a solvent row. */
function formatRow({ name, parts, dilutionPercent, diluent, solvent }: ImportedRow) {
  const dilution = dilutionPercent < 100 ? ` @ ${dilutionPercent}` : '';
  const diluentName = dilutionPercent < 100 && diluent !== 'Alcohol96' ? ` ${diluent}` : '';
  return `${solvent ? `<${solvent}>` : name} = ${parts}${dilution}${diluentName}`;
}

/** The review in a form that a test can state in a few lines. */
export function summarizeImport(text: string, options?: ReviewOptions) {
  const { formulas, problems } = reviewImport(text, options);
  return {
    names: formulas.map(({ name }) => name),
    rows: formulas.flatMap(({ importedRows }) => importedRows.map(formatRow)),
    problems: problems.map((problem) =>
      problem.kind === 'entryFault' ? problem.entry.fault : problem.kind,
    ),
  };
}
