import { buildMaterial } from '@test/builders';
import { suggestPairings } from './suggest-pairings';

const rose = buildMaterial('rose', { pairingIds: ['oud', 'musk', 'iris'] });
const iris = buildMaterial('iris', { pairingIds: ['musk'] });

test('puts the pairing that most materials name first', () => {
  expect(suggestPairings([rose, iris])[0]).toBe('musk');
});

test('leaves out the materials themselves', () => {
  expect(suggestPairings([rose, iris])).not.toContain('iris');
});
