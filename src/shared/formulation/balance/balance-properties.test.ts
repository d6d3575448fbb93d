import fc from 'fast-check';
import { buildComposition } from '@test/builders';
import { skipRefusal } from '@test/editor-arbitraries';
import { safetyCaseArbitrary } from '@test/safety-fixtures';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { sumParts } from '../allocate-parts';
import { sumBy } from '../arithmetic';
import { replaceParts } from '../records/formula';
import { DEFAULT_TIER_TARGETS, TARGET_KEY_BY_TIER } from '../records/settings';
import { assessSafety } from '../safety/assess-safety';
import { TIERS } from '../vocabulary';
import { balanceFormula } from './balance-formula';
import { CONSTRAINT_KINDS } from './build-constraints';

const targetsArbitrary = fc.constantFrom(
  DEFAULT_TIER_TARGETS,
  { top: [20, 20], heart: [50, 50], base: [30, 30] },
  { top: [20, 40], heart: [50, 60], base: [30, 45] },
  { top: [0, 0], heart: [0, 100], base: [0, 100] },
);

/** Runs `check` on generated formulas that have a solution, with `requiredKinds` among the switches. */
function checkBalancedFormulas(requiredKinds, check) {
  const property = fc.property(
    safetyCaseArbitrary,
    fc.subarray([...CONSTRAINT_KINDS]),
    targetsArbitrary,
    ({ formula, records }, otherKinds, targets) => {
      const kinds = [...new Set([...requiredKinds, ...otherKinds])];
      const options = { kinds, targets, tables: SAFETY_TABLES };
      const parts = skipRefusal(() => balanceFormula(buildComposition(formula, records), options));
      const balanced = buildComposition(replaceParts(formula, parts), records);
      check({ formula, parts, balanced, options, toleranceParts: parts.length * 1e-6 });
    },
  );
  fc.assert(property, { seed: 5, numRuns: 100 });
}

test('every tier is inside its band, to within a millionth of a part per row', () => {
  checkBalancedFormulas(['tiers'], ({ formula, balanced, options, toleranceParts }) => {
    const partsPerShare = formula.targetTotal / 100;
    const neatParts = balanced.totalNeatShare * partsPerShare;
    for (const tier of TIERS) {
      const [minimum, maximum] = options.targets[TARGET_KEY_BY_TIER[tier]];
      const tierParts =
        sumBy(balanced.neatMaterials, (neat) => neat.neatShareByTier[tier]) * partsPerShare;
      expect(tierParts).toBeGreaterThanOrEqual((minimum / 100) * neatParts - toleranceParts);
      expect(tierParts).toBeLessThanOrEqual((maximum / 100) * neatParts + toleranceParts);
    }
  });
});

test('every material is under its ceiling, to within a millionth of a part per row', () => {
  checkBalancedFormulas(['ceilings'], ({ formula, balanced, toleranceParts }) => {
    for (const { material, neatShare } of balanced.neatMaterials) {
      const excessParts = ((neatShare - material.ceilingPercent) * formula.targetTotal) / 100;
      expect(excessParts).toBeLessThanOrEqual(toleranceParts);
    }
  });
});

test('every safety level is under its limit, to within a millionth of a part per row', () => {
  checkBalancedFormulas(['safety'], ({ formula, balanced, toleranceParts }) => {
    for (const line of assessSafety(balanced, SAFETY_TABLES).lines) {
      const excessParts = ((line.levelPercent - line.limitPercent) * formula.targetTotal) / 100;
      expect(excessParts).toBeLessThanOrEqual(toleranceParts);
    }
  });
});

test('the safety verdict is no longer over', () => {
  checkBalancedFormulas(['safety'], ({ balanced }) => {
    expect(assessSafety(balanced, SAFETY_TABLES).verdict).not.toBe('over');
  });
});

test('the parts are whole millionths that add up to the target total', () => {
  checkBalancedFormulas([], ({ formula, parts }) => {
    expect(parts).toEqual(parts.map((value) => Math.abs(Number(value.toFixed(6)))));
    expect(sumParts(parts)).toBe(formula.targetTotal);
  });
});

test('locked rows keep their parts', () => {
  const getLockedRows = ({ items }) => items.filter((item) => item.locked);
  checkBalancedFormulas([], ({ formula, balanced }) => {
    expect(getLockedRows(balanced.formula)).toEqual(getLockedRows(formula));
  });
});

test('a second Balance changes nothing', () => {
  checkBalancedFormulas([], ({ parts, balanced, options }) => {
    expect(balanceFormula(balanced, options)).toEqual(parts);
  });
});
