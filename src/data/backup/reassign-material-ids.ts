import type { BatchRecord } from '@/shared/formulation/records/batch-record';
import { BUILT_IN_MATERIALS } from '../reference/built-in-materials';
import type { Backup } from './backup';

/** Gives each custom material that has a built-in's id a new one, and makes the references follow. */
export function reassignMaterialIds(backup: Backup): Backup {
  const customIds = new Set(backup.materials.map(({ id }) => id));
  const newIdsById = new Map<string, string>();
  for (const { id } of BUILT_IN_MATERIALS.filter((builtIn) => customIds.has(builtIn.id))) {
    let suffix = 1;
    while (customIds.has(`${id}-custom-${suffix}`)) suffix += 1;
    newIdsById.set(id, `${id}-custom-${suffix}`);
  }
  if (newIdsById.size === 0) return backup;

  const mapId = (id: string): string => newIdsById.get(id) ?? id;

  function mapReference<Value extends object>(value: Value): Value {
    return 'materialId' in value
      ? { ...value, materialId: mapId(value.materialId as string) }
      : value;
  }

  function mapBatchRecord(record: BatchRecord): BatchRecord {
    const lines = record.lines.map((line) => ({
      ...line,
      source: line.source && mapReference(line.source),
      components: line.components.map(mapReference),
    }));
    return { ...record, lines, deductions: record.deductions.map(mapReference) };
  }

  return {
    ...backup,
    materials: backup.materials.map((material) => ({
      ...material,
      id: mapId(material.id),
      pairingIds: material.pairingIds.map(mapId),
    })),
    formulas: backup.formulas.map((formula) => ({
      ...formula,
      items: formula.items.map(mapReference),
    })),
    inventory: backup.inventory.map(mapReference),
    batchRecords: backup.batchRecords.map(mapBatchRecord),
  };
}
