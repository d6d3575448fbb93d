import { buildComposition } from '@test/builders';
import { buildPerfume, SAFETY_MATERIALS } from '@test/safety-fixtures';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { createNumberFormatter } from '../../format/number-formatter';
import { assessSafety } from './assess-safety';
import { describeStrength, describeVerdict, formatMaxStrength } from './describe-safety';

const format = createNumberFormatter({ decimalSeparator: '.', groupingSeparator: ',' });

function assessRow(materialId, parts) {
  const formula = buildPerfume([{ materialId, parts }]);
  return assessSafety(buildComposition(formula, { materials: SAFETY_MATERIALS }), SAFETY_TABLES);
}

test.each([
  ['eugenol', 15, '16.6%'],
  ['eugenol', 25, '10%'],
  ['eugenol', 12.52, '19.96%'],
  ['heptine', 60, '0.016%'],
])('rounds the highest strength of %s at %d parts down to %s', (materialId, parts, expected) => {
  expect(formatMaxStrength(assessRow(materialId, parts), format)).toBe(expected);
});

test.each([
  ['filler', 'Within limits at any strength. This batch holds 20%.'],
  ['lilial', 'It holds a prohibited substance, so it is over at any strength.'],
  [
    'house-base',
    '1 material is not checked. What is known stays within limits at any strength. This batch holds 20%.',
  ],
])('describes the strength of a formula with %s', (materialId, expected) => {
  expect(describeStrength(assessRow(materialId, 1), format)).toBe(expected);
});

test('does not show a batch that is within limits as stronger than the highest strength', () => {
  expect(describeStrength(assessRow('eugenol', 12.501), format)).toBe(
    'Within limits up to 19.99% concentrate by weight. This batch is at that strength.',
  );
});

test('does not count a group sum as a substance', () => {
  expect(describeVerdict(assessRow('oakmoss-absolute', 1), format)).toBe('2 limits exceeded');
});
