import { calculateFlaconYield, calculateStockDilution, convertMassToDrops } from './toolkit';

test('0.25 g neat is 2.5 g of a 10% stock', () => {
  expect(calculateStockDilution(0.25, 10)).toEqual({ stockGrams: 2.5, solventGrams: 2.25 });
});

test('8.1 g at SG 0.9 and 20 mg a drop is 405 drops and 9 mL', () => {
  expect(convertMassToDrops(8.1, { specificGravity: 0.9, dropMassMg: 20 })).toEqual({
    drops: expect.closeTo(405),
    volumeMl: expect.closeTo(9),
  });
});

describe('calculateFlaconYield', () => {
  const bottle = { bottleMl: 50, grade: 'EDP', specificGravity: 0.92 } as const;

  test('counts an exact fit as a full bottle', () => {
    expect(calculateFlaconYield({ ...bottle, stockGrams: 82.8 })).toMatchObject({
      bottleCount: 10,
      leftoverGrams: 0,
    });
  });

  test('leaves over what is a milligram short of a bottle', () => {
    expect(calculateFlaconYield({ ...bottle, stockGrams: 82.799 })).toMatchObject({
      bottleCount: 9,
      leftoverGrams: 8.279,
    });
  });
});
