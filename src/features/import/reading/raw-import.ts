import type { PartsBasis, Tier } from '@/shared/formulation/vocabulary';
import type { DecimalSeparator } from './parse-number';
import type { ColumnRole } from './table/column-roles';
import type { Unit } from './units';

// What every reader returns. Numbers stay as text, because only the whole file shows what "1,000" is.

export interface RawQuantity {
  text: string;
  unit?: Unit;
}

export interface RawRow {
  /** Unique in the import, and the same each time that its text is read. */
  key: string;
  sourceText: string;
  name: string;
  amount?: RawQuantity;
  dilutionText?: string;
  diluentText?: string;
  /** A share when such percentages agree with the amounts, otherwise a dilution. */
  percentText?: string;
  /** Known to be a share. It is not imported, but it shows the decimal separator. */
  shareText?: string;
  tier?: Tier;
  casNumber?: string;
  note?: string;
  /** Mouillette exported it as a material, even if it is named like a solvent. */
  isMaterial?: boolean;
  /** A first line, such as "Santal 33", that reads both as a row and as a title. */
  mayBeTitle?: boolean;
  /** Why the user must check the row. It completes a sentence that starts with `sourceText`. */
  fault?: string;
}

export interface RawFormula {
  /** Empty when the source has no title. */
  name: string;
  version?: string;
  partsBasis?: PartsBasis;
  total?: RawQuantity;
  notes: string[];
  rows: RawRow[];
}

export interface RawMaterial {
  key: string;
  cells: Partial<Record<ColumnRole, string>>;
  hasExtraCells: boolean;
}

export interface TableColumn {
  header: string;
  role: ColumnRole;
  exampleText: string;
}

export interface RawImport {
  formulas: RawFormula[];
  materials: RawMaterial[];
  columns?: TableColumn[];
  /** Set when the columns' roles are inferred from their cells, not from their headers. */
  areColumnsInferred?: boolean;
  /** Set when the format defines it. */
  decimalSeparator?: DecimalSeparator;
}
