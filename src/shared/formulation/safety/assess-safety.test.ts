import fc from 'fast-check';
import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { buildPerfume, SAFETY_MATERIALS, safetyCaseArbitrary } from '@test/safety-fixtures';
import { BUILT_IN_MATERIALS } from '@/data/reference/built-in-materials';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { expandAccord } from '../expand-accord';
import { materialSchema } from '../records/material';
import { assessSafety } from './assess-safety';

const CITRAL = 'IFRA_STD_021';
const EUGENOL = 'IFRA_STD_035';
const SAFROLE = 'IFRA_STD_179';
const PROPERTY_OPTIONS = { seed: 5, numRuns: 150 };

function assessFormula(formula, { materials = [], formulas = [] } = {}) {
  const records = { materials: [...materials, ...SAFETY_MATERIALS], formulas };
  return assessSafety(buildComposition(formula, records), SAFETY_TABLES);
}

function assessParts(partsByMaterialId, materials = []) {
  const rows = Object.entries(partsByMaterialId).map(([materialId, parts]) => ({
    materialId,
    parts,
  }));
  return assessFormula(buildPerfume(rows), { materials });
}

const findLine = ({ lines }, id) => lines.find((line) => line.id === id);
const getExceededIds = ({ lines }) => lines.filter((line) => line.isExceeded).map(({ id }) => id);

describe('levels', () => {
  test('sum a constituent over the materials that bring it, largest first', () => {
    expect(findLine(assessParts({ litsea: 2.5, lemongrass: 2.5 }), CITRAL)).toMatchObject({
      levelPercent: expect.closeTo(0.71),
      isExceeded: true,
      sources: [{ material: { id: 'lemongrass' } }, { material: { id: 'litsea' } }],
    });
  });

  test('are by mass in a bottle of a formula by volume', () => {
    const formula = buildFormula('eugenol', [{ materialId: 'eugenol' }]);
    const expectedPercent = (8.1 / (8.1 + 32.8)) * 100;
    expect(findLine(assessFormula(formula), EUGENOL).levelPercent).toBeCloseTo(expectedPercent, 9);
  });

  test('pass through dilutions and accords', () => {
    const accord = buildPerfume([{ materialId: 'eugenol', parts: 50, dilutionPercent: 10 }], {
      id: 'accord',
    });
    const formula = buildPerfume([{ accordFormulaId: 'accord', parts: 40, dilutionPercent: 50 }]);
    const assessment = assessFormula(formula, { formulas: [accord] });
    expect(findLine(assessment, EUGENOL).levelPercent).toBeCloseTo(0.2, 9);
  });

  test('are listed nearest to the limit first', () => {
    const { lines } = assessParts({ eugenol: 5, litsea: 4 });
    expect(lines.map(({ id }) => id)).toEqual([CITRAL, EUGENOL]);
  });

  test('ignore a row of 0 parts', () => {
    expect(assessParts({ lilial: 0, 'house-base': 0 }).verdict).toBe('within');
  });
});

describe('limits', () => {
  test('are not exceeded by an equal level', () => {
    expect(assessParts({ eugenol: 12.5 }).verdict).toBe('within');
  });

  test.each([
    ['eugenol', 2.5, 'IFRA'],
    ['benzyl-salicylate', 4, 'EU'],
    ['litsea', 0.6, 'IFRA and EU'],
    ['lilial', 0, 'EU'],
  ])('take the lower figure for %s', (materialId, limitPercent, authority) => {
    expect(assessParts({ [materialId]: 1 }).lines).toMatchObject([{ limitPercent, authority }]);
  });

  test('allow a natural contribution of safrole', () => {
    const line = findLine(assessParts({ 'cinnamon-bark': 1 }), SAFROLE);
    expect(line).toMatchObject({ limitPercent: 0.01, isExceeded: false });
  });

  test('are exceeded by any direct addition of safrole', () => {
    const assessment = assessParts({ 'cinnamon-bark': 1, safrole: 0.000001 });
    expect(getExceededIds(assessment)).toEqual([SAFROLE]);
  });

  test.each([
    ['furocoumarin-oils', { lemon: 6, grapefruit: 9 }],
    ['oakmoss-treemoss', { 'oakmoss-absolute': 0.3, treemoss: 0.3 }],
    ['methyl-heptine-octine-carbonate', { heptine: 0.045, octine: 0.009 }],
  ])('apply to the %s sum when each member is within its own', (groupId, parts) => {
    expect(getExceededIds(assessParts(parts))).toEqual([groupId]);
  });

  test.each([
    [false, 'over'],
    [true, 'incomplete'],
  ])('with isFurocoumarinFree %s, make lime oil %s', (isFurocoumarinFree, verdict) => {
    const lime = buildMaterial('lime', { casNumber: '8008-26-2', isFurocoumarinFree });
    expect(assessParts({ lime: 15 }, [lime]).verdict).toBe(verdict);
  });

  test.each(['linalool', 'birch-tar'])('become a note for %s, which has no figure', (id) => {
    expect(assessParts({ [id]: 50 })).toMatchObject({
      lines: [],
      notes: [{ sources: [{ material: { id } }] }],
    });
  });
});

describe('maxConcentratePercent', () => {
  test.each([
    [{ eugenol: 25 }, 10],
    [{ eugenol: 1 }, 100],
    [{}, 100],
    [{ lilial: 0.01 }, 0],
  ])('of %j is %d', (parts, expectedPercent) => {
    expect(assessParts(parts).maxConcentratePercent).toBeCloseTo(expectedPercent, 9);
  });
});

describe('a custom material', () => {
  test.each([
    ['no data', {}],
    ['only a CAS number', { casNumber: '24851-98-7' }],
    ['only the single-chemical switch', { isSingleChemical: true }],
    ['a wrong check digit', { casNumber: '24851-98-8', isSingleChemical: true }],
  ])('with %s is unchecked', (_description, fields) => {
    expect(assessParts({ custom: 1 }, [buildMaterial('custom', fields)])).toMatchObject({
      verdict: 'incomplete',
      uncheckedMaterials: [{ id: 'custom' }],
    });
  });

  test('counts towards the standard of its CAS number while unchecked', () => {
    expect(assessParts({ treemoss: 1 }).verdict).toBe('over');
  });

  test.each(BUILT_IN_MATERIALS)('copied from $name has the same results', (builtIn) => {
    const copy = materialSchema.parse({ ...builtIn, id: 'copy', isCustom: true });
    const serializeAssessment = (assessment) =>
      JSON.stringify(assessment, (_key, value) => (value?.family ? value.name : value));
    for (const parts of [0.05, 60]) {
      const expected = serializeAssessment(assessParts({ [builtIn.id]: parts }));
      expect(serializeAssessment(assessParts({ copy: parts }, [copy]))).toBe(expected);
    }
  });
});

describe('the label', () => {
  const getLabelNames = (parts) => assessParts(parts).allergens.map(({ labelName }) => labelName);

  test('lists allergens in descending order', () => {
    expect(getLabelNames({ eugenol: 1, litsea: 2 })).toEqual(['Citral', 'Eugenol']);
  });

  test('starts above 0.001%', () => {
    expect(getLabelNames({ eugenol: 0.005, coumarin: 0.0051 })).toEqual(['Coumarin']);
  });

  test('asks to confirm the naturals and the unchecked materials', () => {
    const { materialsToConfirm } = assessParts({ lavender: 1, eugenol: 1, 'house-base': 1 });
    expect(materialsToConfirm.map(({ id }) => id)).toEqual(['lavender', 'house-base']);
  });
});

test('expanding an accord into rows leaves the results unchanged', () => {
  const mapLevels = (levels, wrap) =>
    Object.fromEntries(levels.map(({ id, levelPercent }) => [id, wrap(levelPercent)]));
  const summarize = (assessment, wrap = (value) => value) => ({
    verdict: assessment.verdict,
    maxConcentratePercent: wrap(assessment.maxConcentratePercent),
    lines: mapLevels(assessment.lines, wrap),
    allergens: mapLevels(assessment.allergens, wrap),
    uncheckedIds: assessment.uncheckedMaterials.map(({ id }) => id).sort(),
  });
  const property = fc.property(safetyCaseArbitrary, ({ formula, records }) => {
    const [accordRow] = buildComposition(formula, records).rows;
    const rows = [...expandAccord(accordRow, formula.partsBasis), ...formula.items.slice(1)];
    const expanded = { ...formula, items: buildFormula('expanded', rows).items };
    expect(summarize(assessFormula(expanded, records))).toEqual(
      summarize(assessFormula(formula, records), (value) => expect.closeTo(value, 2)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
