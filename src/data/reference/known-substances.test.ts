import { findSubstanceByName, searchKnownSubstances } from './known-substances';

test.each([
  ['Lilial', '80-54-6'],
  ['LYSMERAL™', '80-54-6'],
  ['Lilial® (Givaudan)', '80-54-6'],
  ['HMPCC', '31906-04-4'],
  ['iso-e super', '54464-57-2'],
  ['α-Hexyl cinnamic aldehyde', '101-86-0'],
  ['Geranial', '141-27-5'],
  ['Jasmine absolute (sambac)', '91770-14-8'],
])('suggests the CAS number of %s', (name, casNumber) => {
  expect(findSubstanceByName(name)?.casNumber).toBe(casNumber);
});

test.each(['', 'Lili', 'Lilial replacer'])('suggests nothing for "%s"', (name) => {
  expect(findSubstanceByName(name)).toBeUndefined();
});

test.each([
  ['eugenol', 'Eugenol'],
  ['kovanol', 'Lyral (HMPCC)'],
  ['5392-40', 'Citral'],
])('ranks the best match for %s first', (query, name) => {
  expect(searchKnownSubstances(query)[0].name).toBe(name);
});

test('lists a substance that is in several tables once', () => {
  expect(searchKnownSubstances('').filter(({ name }) => name === 'Linalool')).toHaveLength(1);
});
