import { buildMaterial } from '@test/builders';
import { describeRescaling } from './describe-rescaling';

/** Each entry is a material's neat share in A and in B. */
function createDeltas(sharesByName: Record<string, [number, number]>) {
  const createAmount = (neatShare: number) => ({
    neatShare,
    tiers: neatShare > 0 ? ['Heart' as const] : [],
  });
  return Object.entries(sharesByName).map(([name, [a, b]]) => ({
    material: buildMaterial(name),
    a: createAmount(a),
    b: createAmount(b),
    points: b - a,
    isChanged: a !== b,
  }));
}

test('names the one material that was edited', () => {
  const deltas = createDeltas({ Fig: [40, 70], Iris: [30, 15], Musk: [20, 10], Rose: [10, 5] });
  expect(describeRescaling(deltas)).toBe(
    'The real change is in Fig. The other 3 keep their ratios to one another.',
  );
});

test('names a material that was added', () => {
  const deltas = createDeltas({ Fig: [0, 50], Iris: [50, 25], Musk: [30, 15], Rose: [20, 10] });
  expect(describeRescaling(deltas)).toMatch(/^The real change is in Fig\./);
});

test('does not name a locked material that kept its share', () => {
  const deltas = createDeltas({
    Fig: [20, 50],
    Oud: [20, 20],
    Iris: [30, 15],
    Musk: [20, 10],
    Rose: [10, 5],
  });
  expect(describeRescaling(deltas)).toMatch(/^The real change is in Fig\. The other 3 /);
});

test('names the solvent when every material moved by one factor', () => {
  const deltas = createDeltas({ Iris: [50, 25], Musk: [30, 15], Rose: [20, 10] });
  expect(describeRescaling(deltas)).toMatch(/solvent/);
});

test('says nothing when the other materials kept their shares', () => {
  const deltas = createDeltas({
    Fig: [20, 30],
    Oud: [20, 10],
    Iris: [30, 30],
    Musk: [20, 20],
    Rose: [10, 10],
  });
  expect(describeRescaling(deltas)).toBeUndefined();
});

test('says nothing when the materials moved by different factors', () => {
  const deltas = createDeltas({ Fig: [40, 10], Iris: [30, 20], Musk: [20, 30], Rose: [10, 40] });
  expect(describeRescaling(deltas)).toBeUndefined();
});
