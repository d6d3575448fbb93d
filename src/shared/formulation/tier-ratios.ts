import { roundHalfUp, sumBy } from './arithmetic';
import { hasAromatics, type Composition } from './composition';
import type { Tier } from './vocabulary';

/** Each tier's percentage of all neat shares. */
export function calculateTierRatios(composition: Composition): Record<Tier, number> {
  const calculateRatio = (tier: Tier): number => {
    if (!hasAromatics(composition)) return 0;
    const neatShare = sumBy(composition.neatMaterials, (neat) => neat.neatShareByTier[tier]);
    return (neatShare / composition.totalNeatShare) * 100;
  };
  return {
    Top: calculateRatio('Top'),
    Heart: calculateRatio('Heart'),
    Base: calculateRatio('Base'),
  };
}

type BandStatus = 'below' | 'inside' | 'above';

/** Judges `ratio` at the one decimal that is displayed, so the color agrees with the figure. */
export function getBandStatus(ratio: number, [minimum, maximum]: [number, number]): BandStatus {
  const displayedRatio = roundHalfUp(ratio, 1);
  if (displayedRatio < minimum) return 'below';
  return displayedRatio > maximum ? 'above' : 'inside';
}
