import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { validateInput } from '@/shared/format/validate-input';
import type { Material } from '@/shared/formulation/records/material';
import { assessSafety } from '@/shared/formulation/safety/assess-safety';
import { copyMaterial } from './copy-material';
import {
  createMaterialFormSchema,
  getMaterialFormValues,
  type MaterialFormValues,
} from './material-form-schema';

const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  currencyCode: 'EUR',
};
const schema = createMaterialFormSchema(GERMAN_LOCALE);

function validateValues(values: Partial<MaterialFormValues>) {
  const defaults = getMaterialFormValues(buildMaterial('calone'), GERMAN_LOCALE);
  return validateInput(schema, { ...defaults, ...values });
}

function submitUnchanged(material: Material): Material {
  return { ...material, ...schema.parse(getMaterialFormValues(material, GERMAN_LOCALE)) };
}

function assessAlone(material: Material) {
  const formula = buildFormula('formula', [{ materialId: material.id }]);
  const composition = buildComposition(formula, { materials: [material] });
  const { verdict, maxConcentratePercent, lines, allergens } = assessSafety(
    composition,
    SAFETY_TABLES,
  );
  const levels = [...lines, ...allergens].map(({ id, levelPercent }) => ({ id, levelPercent }));
  return { verdict, maxConcentratePercent, levels };
}

test('returns an untouched material unchanged', () => {
  expect(BUILT_IN_MATERIALS.map(submitUnchanged)).toEqual(BUILT_IN_MATERIALS);
});

test.each(BUILT_IN_MATERIALS)('a duplicate of $id has the same safety results', (material) => {
  const copy = submitUnchanged(
    copyMaterial(material, { id: 'copy', createdAt: material.createdAt }),
  );
  expect(assessAlone(copy)).toEqual(assessAlone(material));
});

test('a duplicate of a material with the longest name is valid', () => {
  const material = buildMaterial('long', { name: 'a'.repeat(120) });
  expect(submitUnchanged(copyMaterial(material, material)).name).toMatch(/^a{113} \(copy\)$/);
});

test('normalizes a CAS number typed without dashes', () => {
  expect(validateValues({ casNumber: ' 5392405 ' })).toMatchObject({
    value: { casNumber: '5392-40-5' },
  });
});

test('explains the form of a CAS number', () => {
  expect(validateValues({ casNumber: 'citral' })).toMatchObject({
    message: 'A CAS number looks like 5392-40-5',
  });
});

test('keeps the commas of an alias', () => {
  expect(validateValues({ aliases: '1,8-Cineole\r\n\r\n Eucalyptol' })).toMatchObject({
    value: { aliases: ['1,8-Cineole', 'Eucalyptol'] },
  });
});

test('refuses an overlong smell', () => {
  expect(validateValues({ odorDescriptors: `green, ${'a'.repeat(121)}` })).toMatchObject({
    message: 'Use at most 120 characters for each',
  });
});
