import { reviewImport } from '@test/review-import';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { chooseMaterial, NO_DECISIONS } from './decisions';

test('still asks about a number in a name after a material is chosen for it', () => {
  const ambroxan = BUILT_IN_MATERIALS.find(({ id }) => id === 'ambroxan');
  const decisions = chooseMaterial(NO_DECISIONS, 'ambroxan10', ambroxan);

  const { problems } = reviewImport('Amber\nLinalool 7\nAmbroxan 10 20', { decisions });

  expect(problems).toMatchObject([
    { entry: { match: { material: ambroxan }, fault: 'has a number that could be its dilution' } },
  ]);
});
