import { buildInventoryEntry, buildMaterial } from '@test/builders';
import { createSearchIndex, searchMaterials, type MaterialFilter } from './search-materials';

const index = createSearchIndex([
  buildMaterial('Geraniol', { odorDescriptors: ['rose', 'sweet'], casNumber: '106-24-1' }),
  buildMaterial('Damask Rose', { family: 'Floral' }),
  buildMaterial('Rose oxide', { family: 'Floral' }),
  buildMaterial('Aldehyde C-10', { aliases: ['Décanal'] }),
  buildMaterial('Aldehyde C-9'),
]);
const inventory = new Map([
  ['Geraniol', buildInventoryEntry('Geraniol', { stockGrams: 4 })],
  ['Rose oxide', buildInventoryEntry('Rose oxide', { stockGrams: 0 })],
  ['Damask Rose', buildInventoryEntry('Damask Rose', { supplier: 'Market' })],
]);

function searchNames(filter: MaterialFilter) {
  return searchMaterials(index, filter, inventory).map(({ name }) => name);
}

test('sorts the numbers in names by value', () => {
  expect(searchNames({ query: 'ald' })).toEqual(['Aldehyde C-9', 'Aldehyde C-10']);
});

test('ranks a name prefix, then a name, then a smell', () => {
  expect(searchNames({ query: 'rose' })).toEqual(['Rose oxide', 'Damask Rose', 'Geraniol']);
});

test('finds an alias, ignoring case and accents', () => {
  expect(searchNames({ query: ' DECANAL ' })).toEqual(['Aldehyde C-10']);
});

test('finds a CAS number', () => {
  expect(searchNames({ query: '106-24' })).toEqual(['Geraniol']);
});

test('requires every word, in any order', () => {
  expect(searchNames({ query: 'sweet, rose' })).toEqual(['Geraniol']);
});

test('filters by family', () => {
  expect(searchNames({ query: '', family: 'Floral' })).toEqual(['Damask Rose', 'Rose oxide']);
});

test('counts only a positive stock as in stock', () => {
  expect(searchNames({ query: '', isInStockOnly: true })).toEqual(['Geraniol']);
});
