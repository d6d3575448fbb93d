import { RefusalError } from '../refusal-error';
import {
  calculateRemainder,
  canFillRemainder,
  fillRemainder,
  MILLIONTHS_PER_PART,
  type FixedParts,
} from './allocate-parts';
import { exceedsLimit, roundHalfUp, sumBy } from './arithmetic';
import { isOverCeiling } from './ceilings';
import type { Composition, NeatMaterial } from './composition';
import { getLockedParts, getParts } from './normalize';

/** A row with a positive amount of one material. */
interface Contribution {
  rowIndex: number;
  parts: number;
  neatPartsPerPart: number;
}

interface Ceiling {
  /** The material's ceiling at the formula's target total. */
  maxNeatParts: number;
  contributions: Contribution[];
}

/** Scaling `contributions` by `factor` puts their material at its ceiling. */
interface Hold {
  contributions: Contribution[];
  factor: number;
}

/**
 * Returns each row's parts with the material at its ceiling and a total of `targetTotal`.
 * A material that the rescaling would push over its own ceiling is held at that ceiling.
 */
export function clampMaterial(composition: Composition, materialId: string): number[] {
  const { formula, neatMaterials } = composition;
  const clamped = neatMaterials.find(({ material }) => material.id === materialId);
  const parts = getParts(formula);
  if (!clamped || !isOverCeiling(clamped)) return parts;

  // The clamped material's rows are scaled even when they are locked.
  const clampedHold = createHold(createCeiling(composition, clamped), new Map());
  const plainParts = applyHold(getLockedParts(formula), clampedHold);
  if (!canFillRemainder(calculateRemainder(parts, plainParts, formula.targetTotal))) {
    throw new RefusalError(
      plainParts.size > clampedHold.contributions.length
        ? `The locks prevent clamping ${clamped.material.name}. Unlock a row and try again`
        : `No other row can take the place of ${clamped.material.name}. Add one first`,
    );
  }
  const heldParts = holdCeilings(composition, plainParts) ?? plainParts;
  return fillRemainder(parts, heldParts, formula.targetTotal);
}

/** Returns `undefined` when holding leaves no row to take up the remainder. */
function holdCeilings(composition: Composition, plainParts: FixedParts): FixedParts | undefined {
  const { formula, neatMaterials } = composition;
  const parts = getParts(formula);
  const ceilings = neatMaterials
    .filter((neat) => !isOverCeiling(neat))
    .map((neat) => createCeiling(composition, neat));

  let fixedParts = plainParts;
  let remainder = calculateRemainder(parts, fixedParts, formula.targetTotal);
  while (remainder.freeParts > 0) {
    const hold = findNextHold(ceilings, fixedParts, remainder.remainingParts / remainder.freeParts);
    if (!hold) break;
    fixedParts = applyHold(fixedParts, hold);
    remainder = calculateRemainder(parts, fixedParts, formula.targetTotal);
  }
  return canFillRemainder(remainder) ? fixedParts : undefined;
}

/**
 * Of the materials that scaling the free rows by `freeFactor` pushes over, returns the one that
 * reaches its ceiling first, so that an accord row satisfies all of its materials.
 */
function findNextHold(
  ceilings: Ceiling[],
  fixedParts: FixedParts,
  freeFactor: number,
): Hold | undefined {
  return ceilings
    .filter(({ contributions, maxNeatParts }) => {
      const neatParts = sumBy(
        contributions,
        (row) => (fixedParts.get(row.rowIndex) ?? row.parts * freeFactor) * row.neatPartsPerPart,
      );
      return exceedsLimit(neatParts, maxNeatParts);
    })
    .map((ceiling) => createHold(ceiling, fixedParts))
    .filter(({ factor }) => factor > 0)
    .sort((a, b) => a.factor - b.factor)[0];
}

function createCeiling({ formula, rows }: Composition, { material }: NeatMaterial): Ceiling {
  const contributions = rows.flatMap(({ item: { parts }, components }, rowIndex) => {
    const neatPartsPerPart = sumBy(components, (component) =>
      component.material.id === material.id ? component.neatPartsPerPart : 0,
    );
    return parts * neatPartsPerPart > 0 ? { rowIndex, parts, neatPartsPerPart } : [];
  });
  return { contributions, maxNeatParts: (material.ceilingPercent / 100) * formula.targetTotal };
}

/** The factor is 0 when the fixed rows alone reach the ceiling. */
function createHold({ contributions, maxNeatParts }: Ceiling, fixedParts: FixedParts): Hold {
  const freeRows = contributions.filter(({ rowIndex }) => !fixedParts.has(rowIndex));
  const freeNeatParts = sumBy(freeRows, (row) => row.parts * row.neatPartsPerPart);
  const fixedNeatParts = sumBy(
    contributions,
    (row) => (fixedParts.get(row.rowIndex) ?? 0) * row.neatPartsPerPart,
  );
  const factor = freeNeatParts > 0 ? Math.max(0, maxNeatParts - fixedNeatParts) / freeNeatParts : 0;
  return { contributions: freeRows, factor };
}

/** Rounds down, so that rounding cannot exceed a small ceiling. Only a ceiling of 0 erases a row. */
function applyHold(fixedParts: FixedParts, { contributions, factor }: Hold): FixedParts {
  const heldParts = new Map(fixedParts);
  for (const { rowIndex, parts } of contributions) {
    const millionths = Math.floor(roundHalfUp(parts * factor * MILLIONTHS_PER_PART, 3));
    heldParts.set(rowIndex, Math.max(millionths, factor > 0 ? 1 : 0) / MILLIONTHS_PER_PART);
  }
  return heldParts;
}
