import type { Formula } from './records/formula';
import type { FormulaItem } from './records/formula-item';
import type { Material } from './records/material';
import type { Tier } from './vocabulary';

/** Resolves the ids that rows refer to. */
export interface Catalog {
  findMaterial(materialId: string): Material | undefined;
  findFormula(formulaId: string): Formula | undefined;
}

/** A neat material, in one tier, inside a mixture. */
export interface Component {
  material: Material;
  tier: Tier;
  /** Neat mass over the mixture's mass. */
  massFraction: number;
}

export interface RowComponent extends Component {
  /** Neat parts that one part of the row brings, in the formula's basis. */
  neatPartsPerPart: number;
  neatShare: number;
}

export interface ComposedRow {
  item: FormulaItem;
  /** The material's, accord's or solvent's name. */
  name: string;
  /** Set on material rows. */
  material?: Material;
  /** Set on accord rows. */
  accord?: Composition;
  /** Percent of all parts, as poured. */
  share: number;
  neatShare: number;
  /** Of the stock as poured, diluent included. */
  specificGravity: number;
  undilutedSpecificGravity: number;
  dropMassMg: number;
  /** Relative mass of one part: the row's specific gravity by volume, 1 by weight. */
  massPerPart: number;
  /** `parts × massPerPart`: proportional to the row's grams in any batch. */
  relativeMass: number;
  components: RowComponent[];
}

/** A neat material summed over all rows and tiers. */
export interface NeatMaterial {
  material: Material;
  neatShare: number;
  neatShareByTier: Record<Tier, number>;
  /** Neat mass over the concentrate's mass. */
  massFraction: number;
}

/** A formula resolved to its neat materials. `rows` is in the order of `formula.items`. */
export interface Composition {
  formula: Formula;
  rows: ComposedRow[];
  totalParts: number;
  totalNeatShare: number;
  neatMaterials: NeatMaterial[];
  /** Of the whole concentrate. */
  specificGravity: number;
  /** 0 without accord rows, otherwise the deepest nesting level. */
  accordDepth: number;
}

/** Bench, Batch, Safety and the PDF need at least one material with a positive amount. */
export function hasAromatics(composition: Composition): boolean {
  return composition.totalNeatShare > 0;
}
