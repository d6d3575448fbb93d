import { buildMaterial } from '@test/builders';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { createMaterialMatcher } from './material-matcher';
import { createMaterialSuggester } from './suggest-material';

const matchMaterial = createMaterialMatcher([...BUILT_IN_MATERIALS]);

test.each([
  ['HEDIONE® (Firmenich)', 'hedione'],
  ['Iso-E-Super™ (IFF)', 'iso-e-super'],
  ['Methyl dihydrojasmonate', 'hedione'],
  ['Mousse de chêne', 'oakmoss-absolute'],
  ['Oakmoss abs.', 'oakmoss-absolute'],
  ['Patchouli E.O.', 'patchouli'],
  ['Lavender essential oil', 'lavender'],
  ['Orange, sweet', 'sweet-orange'],
  ['Cedarwood Virginia EO', 'cedarwood-virginia'],
  ['Galaxolide', 'galaxolide'],
  ['α-Isomethyl ionone', 'alpha-isomethyl-ionone'],
  ['78-70-6', 'linalool'],
])('matches %j', (name, materialId) => {
  expect(matchMaterial(name).material?.id).toBe(materialId);
});

test.each([
  'Cinnamon leaf',
  'Cinnamon',
  'Hedione HC',
  'Ethyl vanillin',
  'Cedarwood',
  'Lavender (spike)',
  'Rose oil',
])('does not match %j', (name) => expect(matchMaterial(name).material).toBeUndefined());

test('matches another name by its CAS number', () => {
  expect(matchMaterial('Lavande fine', '8000-28-0').material?.id).toBe('lavender');
});

test('does not match cinnamon leaf by the CAS number that it shares with the bark', () => {
  expect(matchMaterial('Cinnamon leaf oil', '8015-91-6').material).toBeUndefined();
});

test.each([
  ['Bergamot', true],
  ['Bergamot EO', true],
  ['Citrus bergamia', true],
  ['bergamot fcf', false],
  ['Bergamot (bergaptene free)', false],
  ['Bergamot oil BF', false],
])('assumes the FCF grade of %j: %s', (name, isGradeAssumed) => {
  expect(matchMaterial(name)).toMatchObject({ material: { id: 'bergamot-fcf' }, isGradeAssumed });
});

test("prefers the user's material to a built-in alias", () => {
  const match = createMaterialMatcher([...BUILT_IN_MATERIALS, buildMaterial('Bergamot')])(
    'bergamot oil',
  );
  expect(match).toMatchObject({ material: { id: 'Bergamot' }, isGradeAssumed: false });
});

test('keeps enantiomers apart', () => {
  expect(
    createMaterialMatcher([buildMaterial('(+)-Carvone')])('(-)-Carvone').material,
  ).toBeUndefined();
});

test.each([
  ['Cinnamon leaf', 'cinnamon-bark'],
  ['Patchouly', 'patchouli'],
  ['Rose oxide', undefined],
])('suggests for %j', (name, materialId) => {
  expect(createMaterialSuggester([...BUILT_IN_MATERIALS])(name)?.id).toBe(materialId);
});
