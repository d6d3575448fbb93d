import { roundHalfUp } from './arithmetic';

/** Masses are shown and weighed to the milligram. */
export const GRAM_DECIMALS = 3;

/** A carrier of 10 g or more is shown and weighed to 0.01 g. */
export function getCarrierDecimals(grams: number): number {
  return roundHalfUp(grams, GRAM_DECIMALS) >= 10 ? 2 : GRAM_DECIMALS;
}
