declare module 'quadprog' {
  /**
   * Minimizes xᵀDx / 2 − dᵀx subject to Aᵀx ≥ b, where the first `equalityCount` constraints are
   * equalities. Every array is indexed from 1, and the arguments are overwritten.
   * With `isFactorized[1]` set to 1, `D` holds R⁻¹, where D = RᵀR. `message` is empty on success.
   */
  export function solveQP(
    D: number[][],
    d: number[],
    A: number[][],
    b: number[],
    equalityCount: number,
    isFactorized: [0, 0 | 1],
  ): { solution: number[]; message: string };
}
