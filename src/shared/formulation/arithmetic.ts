const LIMIT_TOLERANCE_FACTOR = 1.0001;
const PARTS_DECIMALS = 6;

export function sumBy<Value>(
  values: readonly Value[],
  getAmount: (value: Value) => number,
): number {
  return values.reduce((total, value) => total + getAmount(value), 0);
}

/** Rounds half away from zero. Binary error is discarded first, so 0.2125 rounds to 0.213. */
export function roundHalfUp(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const scaledMagnitude = Number((Math.abs(value) * scale).toPrecision(14));
  const magnitude = Math.round(scaledMagnitude) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Rounds to the millionths in which parts are stored. */
export function roundParts(parts: number): number {
  return roundHalfUp(parts, PARTS_DECIMALS);
}

export function exceedsLimit(value: number, limit: number): boolean {
  return value > limit * LIMIT_TOLERANCE_FACTOR;
}
