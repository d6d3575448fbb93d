import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { BUILT_IN_MATERIALS } from '../reference/built-in-materials';
import type { Backup } from './backup';

type MapId = (id: string) => string;

/**
 * Screens are opened by id, in a URL. The router decodes `%` twice and resolves `.` and `..`, the
 * routes beside `/materials/[materialId]` shadow their names, and a lone surrogate cannot be encoded.
 */
const UNROUTABLE_ID_PATTERN =
  /%|[\ud800-\udfff]|^(\.\.?|new|estimated|substances|reference-oils)$/u;

const ID_FIELDS = ['id', 'rootId', 'parentId', 'formulaId', 'materialId', 'accordFormulaId'];

/**
 * Replaces each id that the app cannot use, in its record and in every reference: a built-in's id on
 * a custom material, and an id that a route cannot carry.
 */
export function reassignIds(backup: Backup): Backup {
  const ids = listIds(backup);
  const customIds = new Set(backup.materials.map(({ id }) => id));
  const builtInIds = BUILT_IN_MATERIALS.map(({ id }) => id).filter((id) => customIds.has(id));
  const unroutableIds = new Set(ids.filter((id) => UNROUTABLE_ID_PATTERN.test(id)));
  if (builtInIds.length + unroutableIds.size === 0) return backup;

  const takenIds = new Set(ids);
  const createId = (prefix: string): string => {
    let suffix = 1;
    while (takenIds.has(`${prefix}-${suffix}`)) suffix += 1;
    return `${prefix}-${suffix}`;
  };
  const newIdsById = new Map([
    ...builtInIds.map((id) => [id, createId(`${id}-custom`)] as const),
    ...[...unroutableIds].map((id, index) => [id, createId(`imported-${index + 1}`)] as const),
  ]);
  return mapBackupIds(backup, (id) => newIdsById.get(id) ?? id);
}

/** Includes the ids that may name a deleted record. */
function listIds({ materials, formulas, batchRecords }: Backup): string[] {
  const ids = materials.map(({ id }) => id);
  for (const { id, rootId, items } of formulas)
    ids.push(id, rootId, ...items.map((item) => item.id));
  for (const { id, lines } of batchRecords) {
    ids.push(id);
    for (const { materialId } of lines.flatMap((line) => line.components)) ids.push(materialId);
  }
  return ids;
}

function mapBackupIds(backup: Backup, mapId: MapId): Backup {
  function mapRecord<Value extends object>(record: Value): Value {
    const fields = Object.entries(record).map(([field, value]) =>
      ID_FIELDS.includes(field) && value !== null ? [field, mapId(value)] : [field, value],
    );
    return Object.fromEntries(fields) as Value;
  }

  function mapBatchRecord(record: BatchRecord): BatchRecord {
    const lines = record.lines.map((line) => ({
      ...line,
      source: line.source && mapRecord(line.source),
      components: line.components.map(mapRecord),
    }));
    return { ...mapRecord(record), lines, deductions: record.deductions.map(mapRecord) };
  }

  return {
    ...backup,
    materials: backup.materials.map((material) => ({
      ...mapRecord(material),
      pairingIds: material.pairingIds.map(mapId),
    })),
    formulas: backup.formulas.map((formula) => ({
      ...mapRecord(formula),
      items: formula.items.map(mapRecord),
    })),
    evaluations: backup.evaluations.map(mapRecord),
    macerations: backup.macerations.map(mapRecord),
    inventory: backup.inventory.map(mapRecord),
    batchRecords: backup.batchRecords.map(mapBatchRecord),
  };
}
