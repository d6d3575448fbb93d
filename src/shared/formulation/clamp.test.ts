import fc from 'fast-check';
import { buildComposition, buildFormula, buildMaterial } from '@test/builders';
import { editorCaseArbitrary, PROPERTY_OPTIONS, skipRefusal } from '@test/editor-arbitraries';
import { sumParts } from './allocate-parts';
import { findOverCeilingMaterials } from './ceilings';
import { clampMaterial } from './clamp';
import type { Composition } from './composition';
import { getParts } from './normalize';
import { replaceParts } from './records/formula';
import type { FormulaItem } from './records/formula-item';

const materials = Object.entries({
  zero: 0,
  five: 5,
  ten: 10,
  forty: 40,
  other: 40,
  free: 100,
}).map(([id, ceilingPercent]) => buildMaterial(id, { ceilingPercent }));
const accord = buildFormula('accord', [createRow('forty', 50), createRow('ten', 50)]);

function createRow(materialId: string, parts: number, fields?: Partial<FormulaItem>) {
  return { materialId, parts, ...fields };
}

function clampRows(materialId: string, ...rows: Partial<FormulaItem>[]) {
  const formula = buildFormula('formula', rows, { partsBasis: 'weight' });
  return clampMaterial(buildComposition(formula, { materials, formulas: [accord] }), materialId);
}

const LOCKED = { locked: true };

test('scales all rows of the material by one factor', () => {
  const rows = [createRow('five', 6), createRow('five', 2), createRow('free', 92)];
  expect(clampRows('five', ...rows)).toEqual([3.75, 1.25, 95]);
});

test('counts only the neat part of a diluted row', () => {
  const dilutedRow = createRow('five', 80, { dilutionPercent: 10 });
  expect(clampRows('five', dilutedRow, createRow('free', 20))).toEqual([50, 50]);
});

test('changes the clamped row even when it is locked', () => {
  expect(clampRows('five', createRow('five', 12, LOCKED), createRow('free', 88))).toEqual([5, 95]);
});

test('sets a material that is not allowed to 0', () => {
  expect(clampRows('zero', createRow('zero', 12), createRow('free', 88))).toEqual([0, 100]);
});

test('holds a material that it would push over at its ceiling', () => {
  const rows = [createRow('forty', 54), createRow('other', 40), createRow('free', 6)];
  expect(clampRows('forty', ...rows)).toEqual([40, 40, 20]);
});

test('does not hold a material that was already over', () => {
  const rows = [createRow('forty', 50), createRow('other', 45), createRow('free', 5)];
  expect(clampRows('forty', ...rows)).toEqual([40, 54, 6]);
});

test('holds an accord row at the lowest ceiling of its materials', () => {
  const rows = [
    createRow('five', 85),
    { accordFormulaId: 'accord', parts: 14 },
    createRow('free', 1),
  ];
  expect(clampRows('five', ...rows)).toEqual([5, 20, 75]);
});

test('uses the plain result when holding leaves no row for the remainder', () => {
  expect(clampRows('forty', createRow('forty', 60), createRow('other', 40))).toEqual([40, 60]);
});

test('leaves a locked material over and still holds the others', () => {
  const lockedRow = createRow('ten', 15, LOCKED);
  const rows = [createRow('five', 135), lockedRow, createRow('forty', 45), createRow('free', 5)];
  expect(clampRows('five', ...rows)).toEqual([5, 15, 40, 40]);
});

test('says when the locks prevent it', () => {
  const rows = [createRow('five', 12), createRow('free', 88, LOCKED)];
  expect(() => clampRows('five', ...rows)).toThrow('The locks prevent clamping five');
});

test('asks for another row when the material is alone', () => {
  expect(() => clampRows('five', createRow('five', 12))).toThrow('No other row');
});

describe('for any formula', () => {
  function assertForClamped(
    assertion: (after: Composition, before: Composition, id: string) => void,
  ) {
    const property = fc.property(editorCaseArbitrary, ({ formula, records, composition }) => {
      const [material] = findOverCeilingMaterials(composition);
      fc.pre(material !== undefined);
      const parts = skipRefusal(() => clampMaterial(composition, material.id));
      assertion(buildComposition(replaceParts(formula, parts), records), composition, material.id);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('reaches the target total exactly', () => {
    assertForClamped(({ formula }) =>
      expect(sumParts(getParts(formula))).toBe(formula.targetTotal),
    );
  });

  test('brings the material within its ceiling', () => {
    assertForClamped((after, _, materialId) => {
      expect(findOverCeilingMaterials(after).map(({ id }) => id)).not.toContain(materialId);
    });
  });

  test('keeps the locked parts of the other rows', () => {
    assertForClamped((after, before, materialId) => {
      const getOtherLockedItems = ({ rows }: Composition) =>
        rows
          .filter((row) => row.components.every(({ material }) => material.id !== materialId))
          .flatMap(({ item }) => (item.locked ? item : []));
      expect(getOtherLockedItems(after)).toEqual(getOtherLockedItems(before));
    });
  });

  test('erases no positive row', () => {
    assertForClamped((after, before) => {
      expect(getParts(after.formula).map(Math.sign)).toEqual(
        getParts(before.formula).map(Math.sign),
      );
    });
  });
});
