import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import type { Material } from '@/shared/formulation/records/material';
import type { PartsBasis, Solvent, Tier } from '@/shared/formulation/vocabulary';
import type { TableColumn } from './raw-import';
import type { Unit } from './units';

// The import with its numbers resolved, before matching and before the user's decisions.

export interface DraftRow {
  key: string;
  sourceText: string;
  name: string;
  /** Absent on a line that could not be read as a row. */
  parts?: number;
  unit?: Unit;
  dilutionPercent: number;
  diluent: Solvent;
  /** Set on a solvent row. */
  solvent?: Solvent;
  tier?: Tier;
  casNumber?: string;
  mayBeTitle?: boolean;
  /** Completes a sentence that starts with `sourceText`. */
  fault?: string;
}

export interface DraftFormula {
  key: string;
  name: string;
  version?: string;
  partsBasis: PartsBasis;
  /** In the rows' unit. */
  statedTotal?: number;
  notes: string[];
  rows: DraftRow[];
}

export interface DraftMaterial {
  key: string;
  sourceText: string;
  name: string;
  /** Set when the name is a solvent's. Solvents are built in, so it is not added. */
  solvent?: Solvent;
  /** Only the fields that the list gives. */
  fields: Partial<Material>;
  inventory: Partial<Omit<InventoryEntry, 'materialId' | 'price'>>;
  /** `grams` is absent when the list does not say what quantity the price is for. */
  price?: { amount: number; grams?: number };
  /** Completes a sentence that starts with `sourceText`. */
  fault?: string;
}

export interface Draft {
  formulas: DraftFormula[];
  materials: DraftMaterial[];
  columns?: TableColumn[];
  areColumnsInferred?: boolean;
  /** The first number, such as "1,000", that nothing in the source resolves. */
  ambiguousText?: string;
}
