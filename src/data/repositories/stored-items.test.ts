import { createItem } from '@/shared/formulation/records/formula-item';
import { parseItems, serializeItems } from './stored-items';

const NEAT_ROW = createItem('row', 'iris', { materialId: 'hedione', tier: 'Heart' });

test('stores a neat row without its formula and dilution', () => {
  expect(JSON.parse(serializeItems([NEAT_ROW]))).toEqual([
    { id: 'row', parts: 1, locked: false, materialId: 'hedione', tier: 'Heart' },
  ]);
});

test.each([
  ['a neat row', NEAT_ROW],
  ['a row diluted in alcohol', { ...NEAT_ROW, dilutionPercent: 10 }],
  ['a neat row that remembers its diluent', { ...NEAT_ROW, diluent: 'DPG' }],
  ['a locked solvent row', { ...createItem('row', 'iris', { solvent: 'IPM' }), locked: true }],
])('reads %s back unchanged', (_, item) => {
  expect(parseItems(serializeItems([item]), 'iris')).toEqual([item]);
});
