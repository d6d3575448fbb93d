import { screen } from 'expo-router/testing-library';
import type { WorkspaceRecords } from '@dev/workspaces/workspace-records';
import type { Formula } from '@/shared/formulation/records/formula';
import type { FormulaItem } from '@/shared/formulation/records/formula-item';
import { buildFormula, buildMaterial } from './builders';
import { renderApp } from './render-app';

const materials = [
  buildMaterial('Fig', { specificGravity: 0.8 }),
  buildMaterial('Moss', { specificGravity: 1.2 }),
  buildMaterial('Clove', { ceilingPercent: 5 }),
  buildMaterial('Banned', { ceilingPercent: 0 }),
];

export const DEFAULT_ROWS: Partial<FormulaItem>[] = [
  { materialId: 'Moss', tier: 'Base', parts: 30 },
  { materialId: 'Fig', tier: 'Top', parts: 20 },
];

const SPICE_ACCORD = buildFormula(
  'Spice',
  [
    { materialId: 'Clove', parts: 25 },
    { materialId: 'Moss', tier: 'Base', parts: 75 },
  ],
  { partsBasis: 'weight', isAccord: true },
);

/** Opens the editor on the formula `blend`, by weight, beside the accord `Spice`. */
export async function renderEditor(
  rows = DEFAULT_ROWS,
  fields: Partial<Formula> = {},
  { formulas = [], ...records }: WorkspaceRecords = {},
) {
  const formula = buildFormula('blend', rows, { partsBasis: 'weight', ...fields });
  const app = await renderApp('/formulas/blend', {
    materials,
    formulas: [formula, SPICE_ACCORD, ...formulas],
    ...records,
  });
  const readItems = () => app.readFormula('blend')?.items ?? [];
  return { ...app, readItems, readParts: () => readItems().map((item) => item.parts) };
}

export function getPartsField(name: string) {
  return screen.getByLabelText(`Parts of ${name}`);
}
