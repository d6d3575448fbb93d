import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import type { Evaluation } from '@/shared/formulation/records/evaluation';
import type { Formula } from '@/shared/formulation/records/formula';
import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import type { Maceration } from '@/shared/formulation/records/maceration';
import type { Material } from '@/shared/formulation/records/material';
import type { Settings } from '@/shared/formulation/records/settings';

export const BACKUP_SCHEMA_VERSION = 1;

/** The content of a valid backup file, in the file's order, with every default filled in. */
export interface Backup {
  exportedAt: string;
  /** Custom materials only. */
  materials: Material[];
  formulas: Formula[];
  evaluations: Evaluation[];
  macerations: Maceration[];
  inventory: InventoryEntry[];
  batchRecords: BatchRecord[];
  /** Without `currencyCode`, the device's currency applies. */
  settings: Omit<Settings, 'currencyCode'> & { currencyCode?: string };
}
