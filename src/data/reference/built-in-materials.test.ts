import { isValidCasNumber } from '@/shared/formulation/cas-number';
import { materialSchema } from '@/shared/formulation/records/material';
import { FAMILIES } from '@/shared/formulation/vocabulary';
import { BUILT_IN_MATERIALS } from './built-in-materials';

const ids = BUILT_IN_MATERIALS.map(({ id }) => id);

test.each(BUILT_IN_MATERIALS)(
  '$id passes the material schema unchanged',
  ({ ceilingReason, ...material }) => {
    expect(materialSchema.parse(material)).toEqual(material);
  },
);

test('has 36 distinct ids', () => {
  expect([ids.length, new Set(ids).size]).toEqual([36, 36]);
});

test('covers the seven named families', () => {
  const families = new Set(BUILT_IN_MATERIALS.map(({ family }) => family));
  expect(families).toEqual(new Set(FAMILIES.filter((family) => family !== 'Other')));
});

test('pairs only with other built-in materials', () => {
  const invalidIds = BUILT_IN_MATERIALS.flatMap(({ id, pairingIds }) =>
    pairingIds.filter((pairingId) => pairingId === id || !ids.includes(pairingId)),
  );
  expect(invalidIds).toEqual([]);
});

test('has a valid CAS number on every material', () => {
  expect(BUILT_IN_MATERIALS.filter(({ casNumber }) => !isValidCasNumber(casNumber))).toEqual([]);
});

test('gives every ceiling a reason that the detail screen can word', () => {
  for (const { ceilingReason } of BUILT_IN_MATERIALS) {
    expect(ceilingReason).toMatch(/^(typical use|(IFRA|EU) limit: .+)$/);
  }
});
