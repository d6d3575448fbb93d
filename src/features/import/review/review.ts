import type { Carrier, PartsBasis, Solvent, Tier } from '@/shared/formulation/vocabulary';
import type { Match } from '../matching/material-matcher';
import type { DraftMaterial, DraftRow } from '../reading/draft';
import type { RowEdit } from './decisions';

export interface ReviewMatch extends Match {
  /** The user has said that a bare "bergamot" is not the FCF grade. */
  isExpressedBergamot?: boolean;
}

/** A formula's row, or a listed material, with the user's decisions applied. */
export interface ReviewEntry {
  key: string;
  /** As written, less the dilution. */
  name: string;
  sourceText: string;
  match: ReviewMatch;
  tier: Tier;
  solvent?: Solvent;
  fault?: string;
  disposal?: RowEdit['disposal'];
}

export type ReviewRow = Omit<DraftRow, 'tier'> & ReviewEntry;

/** A row that will be written. */
export type ImportedRow = ReviewRow & { parts: number };

export type ReviewMaterial = DraftMaterial & ReviewEntry & { isRepeated: boolean };

export interface ReviewFormula {
  key: string;
  name: string;
  version?: string;
  partsBasis: PartsBasis;
  notes: string;
  rows: ReviewRow[];
  importedRows: ImportedRow[];
  totalParts: number;
  /** Set when an alcohol or jojoba row means that the formula may be a finished perfume. */
  carrier?: Carrier;
  isFinishedPerfume: boolean;
}

export type Problem = { key: string } & (
  | { kind: 'inferredColumns' }
  | { kind: 'ambiguousNumber'; text: string }
  | { kind: 'entryFault'; entry: ReviewRow | ReviewMaterial; formula?: ReviewFormula }
  | { kind: 'assumedGrade'; entry: ReviewEntry }
  | { kind: 'mixedUnits'; formula: ReviewFormula; units: string[]; isConvertible: boolean }
  | { kind: 'totalMismatch'; formula: ReviewFormula; statedTotal: number }
  | { kind: 'longNotes'; formula: ReviewFormula }
);

export interface Review {
  formulas: ReviewFormula[];
  materials: ReviewMaterial[];
  /** Nothing is written while one remains. */
  problems: Problem[];
  newMaterialCount: number;
}
