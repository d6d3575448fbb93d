import { joinNames } from '../../format/join-names';
import type { Composition } from '../composition';
import type { Formula } from '../records/formula';
import { TARGET_KEY_BY_TIER, type TierTargets } from '../records/settings';
import { TIERS, type Tier } from '../vocabulary';
import type { BalanceConstraint, BalanceOptions, ConstraintKind } from './build-constraints';
import { solveParts } from './solve-parts';

export const CONSTRAINT_KIND_NAMES: Record<ConstraintKind, string> = {
  tiers: 'Tier targets',
  ceilings: 'Ceilings',
  safety: 'Safety limits',
};

const REMEDY_BY_KIND: Record<ConstraintKind, string> = {
  tiers: 'Add a material to the tier that is light',
  ceilings: 'Add a material with a high ceiling',
  safety: 'Add an unrestricted material or lower the strength on Batch',
};

/** Each named lock costs one more run of the solver. */
const MAX_NAMED_LOCK_COUNT = 3;

/** Tells the user why `constraints`, which have no solution, cannot be met and what would help. */
export function describeObstacle(
  composition: Composition,
  constraints: BalanceConstraint[],
  { kinds, targets }: BalanceOptions,
): string {
  const emptyTiers = kinds.includes('tiers') ? findEmptyTiers(composition, targets) : [];
  if (emptyTiers.length > 0) {
    return `This formula has no ${emptyTiers.join(' or ')} material. Add one, or switch off Tier targets.`;
  }

  const conflictingKinds = findConflictingKinds(composition.formula, constraints, kinds);
  const kindNames = conflictingKinds.map((kind) => CONSTRAINT_KIND_NAMES[kind]);
  const problem = `${joinNames(kindNames)} can't be met${kindNames.length > 1 ? ' together' : ''}`;

  const lockNames = findBlockingLockNames(composition, constraints);
  if (lockNames.length > MAX_NAMED_LOCK_COUNT) {
    return `${problem} with so many rows locked. Unlock some, starting with ${lockNames[0]}.`;
  }
  if (lockNames.length > 0) {
    const [verb, pronoun] = lockNames.length === 1 ? ['is', 'it'] : ['are', 'them'];
    return `${problem} while ${joinNames(lockNames)} ${verb} locked. Unlock ${pronoun} in the formula.`;
  }

  const [onlyKind, secondKind] = conflictingKinds;
  const remedy =
    onlyKind && !secondKind
      ? `${REMEDY_BY_KIND[onlyKind]}, or switch off ${CONSTRAINT_KIND_NAMES[onlyKind]}.`
      : 'Add materials, or switch one of them off.';
  return `${problem} with these materials. ${remedy}`;
}

function findEmptyTiers({ neatMaterials }: Composition, targets: TierTargets): Tier[] {
  return TIERS.filter((tier) => {
    const [minimum] = targets[TARGET_KEY_BY_TIER[tier]];
    return minimum > 0 && neatMaterials.every((neat) => neat.neatShareByTier[tier] === 0);
  });
}

/** Leaves out each kind without which there is still no solution. */
function findConflictingKinds(
  formula: Formula,
  constraints: BalanceConstraint[],
  kinds: readonly ConstraintKind[],
): readonly ConstraintKind[] {
  let conflictingKinds = kinds;
  for (const omittedKind of kinds) {
    const otherKinds = conflictingKinds.filter((kind) => kind !== omittedKind);
    const otherConstraints = constraints.filter(({ kind }) => otherKinds.includes(kind));
    if (!solveParts(formula, otherConstraints)) conflictingKinds = otherKinds;
  }
  return conflictingKinds;
}

/** Returns locked rows whose unlocking gives a solution, or none when the locks are not the cause. */
function findBlockingLockNames(
  { formula, rows }: Composition,
  constraints: BalanceConstraint[],
): string[] {
  const lockedRows = [...rows.entries()].filter(([, row]) => row.item.locked && row.item.parts > 0);
  if (lockedRows.length === 0) return [];

  const solveUnlocked = (unlockedRows: typeof lockedRows): number[] | undefined => {
    const items = formula.items.map((item) =>
      unlockedRows.some(([, row]) => row.item === item) ? { ...item, locked: false } : item,
    );
    return solveParts({ ...formula, items }, constraints);
  };
  const unlockedParts = solveUnlocked(lockedRows);
  if (!unlockedParts) return [];

  // The rows that move furthest once they are free are the likeliest obstacles.
  const calculateMovement = ([index, { item }]: (typeof lockedRows)[number]): number =>
    Math.abs((unlockedParts[index] ?? 0) / item.parts - 1);
  lockedRows.sort((first, second) => calculateMovement(second) - calculateMovement(first));
  const names = lockedRows.map(([, row]) => row.name);
  for (let count = 1; count <= MAX_NAMED_LOCK_COUNT && count < names.length; count += 1) {
    if (solveUnlocked(lockedRows.slice(0, count))) return names.slice(0, count);
  }
  return names;
}
