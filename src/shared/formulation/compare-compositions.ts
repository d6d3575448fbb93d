import type { Composition, NeatMaterial } from './composition';
import type { Material } from './records/material';
import { TIERS, type Tier } from './vocabulary';

/** In points. Above the error that storing parts in millionths leaves in a share. */
const SHARE_TOLERANCE = 1e-5;

/** A material in one of the compared formulas. */
interface MaterialAmount {
  neatShare: number;
  /** Empty when the formula does not hold the material. */
  tiers: Tier[];
}

export interface MaterialDelta {
  material: Material;
  a: MaterialAmount;
  b: MaterialAmount;
  /** B − A, in points of neat share. */
  points: number;
  isChanged: boolean;
}

/** Returns one entry for each neat material of either formula, the largest difference first. */
export function compareCompositions(a: Composition, b: Composition): MaterialDelta[] {
  const neatByIdInA = indexNeatMaterials(a);
  const neatByIdInB = indexNeatMaterials(b);
  return [...new Map([...neatByIdInB, ...neatByIdInA])]
    .map(([id, { material }]) => createDelta(material, neatByIdInA.get(id), neatByIdInB.get(id)))
    .sort(
      (first, second) =>
        Math.abs(second.points) - Math.abs(first.points) || second.b.neatShare - first.b.neatShare,
    );
}

function indexNeatMaterials({ neatMaterials }: Composition): Map<string, NeatMaterial> {
  const presentMaterials = neatMaterials.filter((neat) => neat.neatShare > 0);
  return new Map(presentMaterials.map((neat) => [neat.material.id, neat]));
}

function createDelta(
  material: Material,
  neatA?: NeatMaterial,
  neatB?: NeatMaterial,
): MaterialDelta {
  const a = getAmount(neatA);
  const b = getAmount(neatB);
  const isChanged = TIERS.some((tier) =>
    areSharesDifferent(neatA?.neatShareByTier[tier] ?? 0, neatB?.neatShareByTier[tier] ?? 0),
  );
  const points = areSharesDifferent(a.neatShare, b.neatShare) ? b.neatShare - a.neatShare : 0;
  return { material, a, b, points, isChanged };
}

function getAmount(neat: NeatMaterial | undefined): MaterialAmount {
  if (!neat) return { neatShare: 0, tiers: [] };
  return {
    neatShare: neat.neatShare,
    tiers: TIERS.filter((tier) => neat.neatShareByTier[tier] > 0),
  };
}

/** A trace that only one side holds is a difference, however small. */
function areSharesDifferent(shareA: number, shareB: number): boolean {
  return Math.sign(shareA) !== Math.sign(shareB) || Math.abs(shareB - shareA) > SHARE_TOLERANCE;
}
