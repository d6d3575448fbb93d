import { buildComposition } from '@test/builders';
import { buildPerfume, SAFETY_MATERIALS } from '@test/safety-fixtures';
import { SAFETY_TABLES } from '@/data/reference/safety-tables';
import { createNumberFormatter } from '../../format/number-formatter';
import { assessSafety } from './assess-safety';
import { formatLevel, summarizeSources } from './describe-levels';

const format = createNumberFormatter({ decimalSeparator: '.', groupingSeparator: ',' });

function assessFirstLine(...rows) {
  const composition = buildComposition(buildPerfume(rows), { materials: SAFETY_MATERIALS });
  return assessSafety(composition, SAFETY_TABLES).lines[0];
}

test('rounds a trace that is far from its limit', () => {
  const line = assessFirstLine({ materialId: 'eugenol', parts: 0.001 });
  expect(formatLevel(line, format)).toBe('<0.001%');
});

test('shows a trace of a prohibited substance exactly', () => {
  const line = assessFirstLine({ materialId: 'lilial', parts: 0.001 });
  expect(formatLevel(line, format)).toBe('0.0002%');
});

test('names a sole source without repeating the level', () => {
  expect(summarizeSources(assessFirstLine({ materialId: 'litsea' }), format)).toBe('litsea');
});
