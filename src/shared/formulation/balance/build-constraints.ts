import { sumBy } from '../arithmetic';
import { calculateProductMassPerPart } from '../batch';
import type { Composition } from '../composition';
import { TARGET_KEY_BY_TIER, type TierTargets } from '../records/settings';
import { findLimitLinks } from '../safety/safety-limits';
import type { SafetyTables } from '../safety/safety-tables';
import { TIERS, type Tier } from '../vocabulary';
import type { LinearConstraint } from './linear-constraint';

export const CONSTRAINT_KINDS = ['tiers', 'ceilings', 'safety'] as const;
export type ConstraintKind = (typeof CONSTRAINT_KINDS)[number];

export interface BalanceOptions {
  /** The switches that are on. */
  kinds: readonly ConstraintKind[];
  targets: TierTargets;
  tables: SafetyTables;
}

export interface BalanceConstraint extends LinearConstraint {
  kind: ConstraintKind;
}

/** Returns constraints on the rows' parts. They depend on neither the current parts nor the locks. */
export function buildConstraints(
  composition: Composition,
  { kinds, targets, tables }: BalanceOptions,
): BalanceConstraint[] {
  // The solver relaxes earlier constraints less, and safety limits have the smallest figures.
  return [
    ...(kinds.includes('safety') ? buildSafetyConstraints(composition, tables) : []),
    ...(kinds.includes('ceilings') ? buildCeilingConstraints(composition) : []),
    ...(kinds.includes('tiers') ? buildTierConstraints(composition, targets) : []),
  ];
}

/** minimum × all neat parts ≤ the tier's neat parts ≤ maximum × all neat parts. */
function buildTierConstraints({ rows }: Composition, targets: TierTargets): BalanceConstraint[] {
  const calculateExcesses = (tier: Tier, percent: number): number[] =>
    rows.map(({ components }) =>
      sumBy(
        components,
        (component) =>
          component.neatPartsPerPart * (Number(component.tier === tier) - percent / 100),
      ),
    );
  return TIERS.flatMap((tier) => {
    const [minimum, maximum] = targets[TARGET_KEY_BY_TIER[tier]];
    const shortfalls = calculateExcesses(tier, minimum).map((excess) => -excess);
    return [
      { kind: 'tiers', coefficients: shortfalls, bound: 0 },
      { kind: 'tiers', coefficients: calculateExcesses(tier, maximum), bound: 0 },
    ];
  });
}

/** The material's neat parts ≤ its ceiling's share of the target total. */
function buildCeilingConstraints({ formula, rows }: Composition): BalanceConstraint[] {
  const constraintsByMaterialId = new Map<string, BalanceConstraint>();
  for (const [rowIndex, { components }] of rows.entries()) {
    for (const { material, neatPartsPerPart } of components) {
      const constraint = constraintsByMaterialId.get(material.id) ?? {
        kind: 'ceilings',
        coefficients: new Array<number>(rows.length).fill(0),
        bound: (material.ceilingPercent * formula.targetTotal) / 100,
      };
      addToCoefficient(constraint, rowIndex, neatPartsPerPart);
      constraintsByMaterialId.set(material.id, constraint);
    }
  }
  return [...constraintsByMaterialId.values()];
}

/** The substance's mass ≤ its limit × the finished product's mass. */
function buildSafetyConstraints(
  { formula, rows }: Composition,
  tables: SafetyTables,
): BalanceConstraint[] {
  const productMasses = rows.map((row) => calculateProductMassPerPart(formula, row));
  const constraintsByKey = new Map<string, BalanceConstraint>();
  for (const [rowIndex, { components, massPerPart }] of rows.entries()) {
    for (const { material, massFraction } of components) {
      for (const { entry: limit, massPercent } of findLimitLinks(material, tables)) {
        // A prohibited addition and the limit on natural contributions share one id.
        const key = `${limit.id}:${limit.limitPercent}`;
        const constraint = constraintsByKey.get(key) ?? {
          kind: 'safety',
          coefficients: productMasses.map((productMass) => -limit.limitPercent * productMass),
          bound: 0,
        };
        addToCoefficient(constraint, rowIndex, massPerPart * massFraction * massPercent);
        constraintsByKey.set(key, constraint);
      }
    }
  }
  return [...constraintsByKey.values()];
}

function addToCoefficient({ coefficients }: LinearConstraint, index: number, amount: number): void {
  coefficients[index] = (coefficients[index] ?? 0) + amount;
}
