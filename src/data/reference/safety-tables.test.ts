import { z } from 'zod';
import { isValidCasNumber, normalizeCasNumber } from '@/shared/formulation/cas-number';
import { constituentSchema } from '@/shared/formulation/records/material';
import { findStandardLinks, isMaterialChecked } from '@/shared/formulation/safety/material-links';
import { BUILT_IN_MATERIALS } from './built-in-materials';
import { getReferenceOils } from './reference-oils';
import { SAFETY_TABLES } from './safety-tables';

const { standards, allergens, findStandards, findAllergens } = SAFETY_TABLES;
const oils = getReferenceOils();
const constituents = oils.flatMap((oil) => oil.constituents);

const textSchema = z.string().min(1);
const percentSchema = z.number().min(0).max(100);
const positivePercentSchema = percentSchema.positive();
const commonFields = {
  id: textSchema,
  name: textSchema,
  aliases: z.array(textSchema).optional(),
  casNumbers: z.array(textSchema).min(1),
  conditions: textSchema.optional(),
};
const standardSchema = z.discriminatedUnion('restrictionType', [
  z
    .strictObject({
      ...commonFields,
      restrictionType: z.enum(['limit', 'naturalContributionLimit']),
      ifraLimitPercent: positivePercentSchema.optional(),
      euLimitPercent: percentSchema.optional(),
      sumGroupId: z
        .enum(['furocoumarin-oils', 'oakmoss-treemoss', 'methyl-heptine-octine-carbonate'])
        .optional(),
    })
    .refine((standard) => 'ifraLimitPercent' in standard || 'euLimitPercent' in standard),
  z.strictObject({
    ...commonFields,
    restrictionType: z.literal('prohibited'),
    ifraLimitPercent: z.literal(0),
  }),
  z.strictObject({
    ...commonFields,
    restrictionType: z.enum(['specification', 'gradeDependent']),
    conditions: textSchema,
  }),
]);

test.each([
  ['standards', standards, 261],
  ['allergens', allergens, 81],
  ['reference oils', oils, 60],
])('the %s have distinct ids', (_name, entries, expectedCount) => {
  expect(entries).toHaveLength(expectedCount);
  expect(new Set(entries.map(({ id }) => id)).size).toBe(expectedCount);
});

test('every standard has the figures of its restriction type, in range', () => {
  expect(standards.filter((standard) => !standardSchema.safeParse(standard).success)).toEqual([]);
});

test('every constituent is a valid record with a positive percentage', () => {
  const schema = constituentSchema.extend({ massPercent: positivePercentSchema });
  expect(constituents.filter((constituent) => !schema.safeParse(constituent).success)).toEqual([]);
});

test('every CAS number is normalized and has the right check digit', () => {
  const casNumbers = [
    ...[...standards, ...allergens].flatMap((entry) => entry.casNumbers),
    ...[...BUILT_IN_MATERIALS, ...constituents].map((entry) => entry.casNumber),
    ...oils.map((oil) => oil.casNumber).filter(Boolean),
  ];
  const isCanonical = (text) => isValidCasNumber(text) && normalizeCasNumber(text) === text;
  expect(casNumbers.filter((casNumber) => !isCanonical(casNumber))).toEqual([]);
});

test('no CAS number belongs to two standards', () => {
  const casNumbers = standards.flatMap((standard) => standard.casNumbers);
  expect(new Set(casNumbers).size).toBe(casNumbers.length);
});

test('every constituent refers to a standard or an allergen, except the two that oakmoss specifies', () => {
  const unlinkedNames = constituents
    .filter(
      ({ casNumber }) => findStandards(casNumber).length + findAllergens(casNumber).length === 0,
    )
    .map(({ name }) => name);
  expect(unlinkedNames).toEqual(['Atranol', 'Chloroatranol']);
});

test('every built-in material counts as checked', () => {
  expect(BUILT_IN_MATERIALS.filter((material) => !isMaterialChecked(material))).toEqual([]);
});

test('the reference oils with a standard of their own are linked to it', () => {
  const ownStandardIds = oils.flatMap((oil) =>
    findStandardLinks(oil, SAFETY_TABLES)
      .filter((link) => link.isDirect)
      .map((link) => [oil.id, link.entry.id]),
  );
  expect(Object.fromEntries(ownStandardIds)).toEqual({
    'bergamot-expressed': 'IFRA_STD_087',
    'bitter-orange': 'IFRA_STD_088',
    grapefruit: 'IFRA_STD_091',
    'jasmine-absolute': 'IFRA_STD_049',
    'jasmine-sambac-absolute': 'IFRA_STD_050',
    lemon: 'IFRA_STD_092',
    'lime-expressed': 'IFRA_STD_093',
    'oakmoss-absolute': 'IFRA_STD_067',
    'peru-balsam-oil': 'IFRA_STD_071',
    'styrax-resinoid': 'IFRA_STD_078',
    'ylang-ylang': 'IFRA_STD_084',
  });
});
