/** Σ coefficients[index] × parts[index] ≤ bound. */
export interface LinearConstraint {
  coefficients: number[];
  bound: number;
}

export function evaluateConstraint(
  { coefficients }: LinearConstraint,
  parts: readonly number[],
): number {
  return coefficients.reduce(
    (sum, coefficient, index) => sum + coefficient * (parts[index] ?? 0),
    0,
  );
}

/** True for a limit, ceiling or band of 0: it holds only if its positive terms have no parts at all. */
export function isExclusion({ coefficients, bound }: LinearConstraint): boolean {
  return bound === 0 && coefficients.every((coefficient) => coefficient >= 0);
}
