import type { ItemSource } from '@/shared/formulation/records/formula-item';
import type { Material } from '@/shared/formulation/records/material';
import type { PickedFile } from '@/shared/services';
import type { KnownSubstance } from '../reference/known-substances';
import type { ReferenceOil } from '../reference/reference-oils';

export interface PickerRequest {
  kind: 'picker';
  title: string;
  allowsMultiple: boolean;
  /** Set when picking rows for a formula: adds the Accords and Solvents tabs, and suggestions. */
  formulaId?: string;
  initialQuery?: string;
  /** Returns false when the choice was refused, which keeps the picker open. */
  onPick(sources: ItemSource[]): boolean;
}

interface NewMaterialRequest {
  kind: 'newMaterial';
  query: string;
  onCreate(material: Material): void;
}

interface SubstanceRequest {
  kind: 'substance';
  onPick(substance: KnownSubstance): void;
}

interface ReferenceOilRequest {
  kind: 'referenceOil';
  onPick(oil: ReferenceOil): void;
}

export interface BackupImportRequest {
  kind: 'backupImport';
  file: PickedFile;
}

export interface ImportReviewRequest {
  kind: 'importReview';
  text: string;
  /** Absent for pasted text. */
  fileName?: string;
}

/** What one route hands to another when it does not fit in a URL. */
export type RouteRequest =
  | PickerRequest
  | NewMaterialRequest
  | SubstanceRequest
  | ReferenceOilRequest
  | BackupImportRequest
  | ImportReviewRequest;
