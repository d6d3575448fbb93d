import { fireEvent, screen } from 'expo-router/testing-library';
import { buildFormula, buildInventoryEntry, buildMaterial } from './builders';
import { pressControl } from './render-app';

export const URL = '/formulas/fig/weighing';
export const materials = [buildMaterial('Iris'), buildMaterial('Moss'), buildMaterial('Cedar')];
// Targets of 0.500, 0.100 and 0.400 g, then 9 g of alcohol.
export const formula = buildFormula(
  'fig',
  [
    { materialId: 'Iris', parts: 50, dilutionPercent: 10, diluent: 'DPG' },
    { materialId: 'Moss', parts: 10 },
    { materialId: 'Cedar', parts: 40 },
  ],
  { partsBasis: 'weight', batchMode: 'mass', strengthPercent: 10 },
);
export const inventory = [buildInventoryEntry('Iris', { stockGrams: 1 })];
export const RECORDS = { materials, formulas: [formula], inventory };

export async function confirmAmount(text: string, label = 'Poured') {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Confirm amount');
}

export async function acceptTargets(lineCount: number) {
  for (let index = 0; index < lineCount; index += 1) await pressControl(/^(Next material|Done)$/);
}
