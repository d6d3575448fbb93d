import { sumBy } from './arithmetic';
import type { Composition } from './composition';
import type { Material } from './records/material';
import { TIERS, type Carrier, type Tier } from './vocabulary';

/** Longevity is the time at which the total falls to this intensity. */
export const FADED_INTENSITY = 10;

const MIN_RATE_PER_HOUR = 0.02;
const RATE_PER_VOLATILITY_POINT = 0.006;
const CARRIER_DAMPING: Record<Carrier, number> = { Alcohol96: 1, DPG: 0.8, Jojoba: 0.6 };
const LONGEVITY_TOLERANCE_HOURS = 1e-9;

/** The exponential decay of one neat material in one tier. */
export interface DecayTerm {
  material: Material;
  tier: Tier;
  /** Percent of the total at 0 h. */
  startIntensity: number;
  /** Damped by the formula's carrier. */
  ratePerHour: number;
}

/** Empty for a formula without aromatics. */
export type EvaporationModel = readonly DecayTerm[];

/** Percentages of the total at 0 h. */
export type Intensities = Record<Tier | 'total', number>;

export function createEvaporationModel({ formula, neatMaterials }: Composition): EvaporationModel {
  const totalImpact = sumBy(neatMaterials, (neat) => neat.neatShare * neat.material.impactWeight);
  return neatMaterials.flatMap(({ material, neatShareByTier }) =>
    TIERS.filter((tier) => neatShareByTier[tier] > 0).map((tier) => ({
      material,
      tier,
      startIntensity: ((neatShareByTier[tier] * material.impactWeight) / totalImpact) * 100,
      ratePerHour:
        (MIN_RATE_PER_HOUR + material.volatilityIndex * RATE_PER_VOLATILITY_POINT) *
        CARRIER_DAMPING[formula.carrier],
    })),
  );
}

export function calculateTermIntensity(term: DecayTerm, hours: number): number {
  return term.startIntensity * Math.exp(-term.ratePerHour * hours);
}

export function calculateIntensities(model: EvaporationModel, hours: number): Intensities {
  const byTier = { Top: 0, Heart: 0, Base: 0 };
  for (const term of model) byTier[term.tier] += calculateTermIntensity(term, hours);
  return { ...byTier, total: byTier.Top + byTier.Heart + byTier.Base };
}

/** Returns the hours until the total falls to `FADED_INTENSITY`, or 0 for an empty model. */
export function calculateLongevityHours(model: EvaporationModel): number {
  if (model.length === 0) return 0;
  // The total is convex and decreasing, so Newton's method from 0 h rises monotonically to the root.
  let hours = 0;
  let stepHours = Infinity;
  while (stepHours > LONGEVITY_TOLERANCE_HOURS) {
    const excess = calculateIntensities(model, hours).total - FADED_INTENSITY;
    stepHours = excess / calculateLossPerHour(model, hours);
    hours += stepHours;
  }
  return hours;
}

function calculateLossPerHour(model: EvaporationModel, hours: number): number {
  return sumBy(model, (term) => term.ratePerHour * calculateTermIntensity(term, hours));
}
