import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/shared/database-driver';
import type { Formula } from '@/shared/formulation/records/formula';
import type { InventoryEntry } from '@/shared/formulation/records/inventory-entry';
import type { Material } from '@/shared/formulation/records/material';
import { DEFAULT_TIER_TARGETS, type Settings } from '@/shared/formulation/records/settings';
import type { Services } from '@/shared/services';
import { createMutex, type Mutex } from '../database/mutex';
import { BUILT_IN_MATERIALS } from '../reference/built-in-materials';
import { selectInventory } from '../repositories/inventory-repository';
import { selectCustomMaterials } from '../repositories/material-repository';
import { selectSettings, upsertSettings } from '../repositories/settings-repository';
import type { RouteRequest } from '../requests/request';

export interface EditHistory {
  undoStack: readonly Formula[];
  redoStack: readonly Formula[];
  /** Consecutive edits with this key are one undo step. */
  mergeKey?: string;
}

/** The committed data. Every commit replaces this object, which is what re-runs the queries. */
export interface WorkspaceState {
  database: Database;
  /** Changes when all data is replaced, after which an earlier state must not be queried. */
  generation: symbol;
  /** Built-in and custom. */
  materialsById: ReadonlyMap<string, Material>;
  inventoryByMaterialId: ReadonlyMap<string, InventoryEntry>;
  settings: Settings;
  historyByFormulaId: ReadonlyMap<string, EditHistory>;
}

/** The first parameter of every action. */
export interface Workspace {
  services: Services;
  store: StoreApi<WorkspaceState>;
  requestsById: Map<string, RouteRequest>;
  /** Held by restores, imports, exports and restore points, so that none sees half of another. */
  mutex: Mutex;
}

export function createWorkspace(services: Services, database: Database): Workspace {
  const store = createStore(() => loadWorkspaceState(services, database));
  return { services, store, requestsById: new Map(), mutex: createMutex() };
}

export function loadWorkspaceState(services: Services, database: Database): WorkspaceState {
  const materials = [...BUILT_IN_MATERIALS, ...selectCustomMaterials(database)];
  const inventory = selectInventory(database);
  return {
    database,
    generation: Symbol('generation'),
    materialsById: new Map(materials.map((material) => [material.id, material])),
    inventoryByMaterialId: new Map(inventory.map((entry) => [entry.materialId, entry])),
    settings: selectSettings(database) ?? initializeSettings(services, database),
    historyByFormulaId: new Map(),
  };
}

/** The currency is stored at first launch, so a later change of region does not relabel prices. */
function initializeSettings({ locale }: Services, database: Database): Settings {
  const settings: Settings = {
    unitsFirst: 'grams',
    targets: DEFAULT_TIER_TARGETS,
    currencyCode: locale.currencyCode,
  };
  upsertSettings(database, settings);
  return settings;
}
