// What the workspace should hold after any sequence of actions. It imports nothing from the app.

/** Every row is neat and by weight. `sourceId` names a material, or a formula when `isAccord`. */
export interface ModelRow {
  sourceId: string;
  isAccord: boolean;
  parts: number;
}

export interface ModelBatch {
  id: string;
  isFinished: boolean;
  /** Neat grams by material id: to be poured while in progress, and deducted once finished. */
  grams: Record<string, number>;
}

export interface ModelFormula {
  rootId: string;
  parentId: string | null;
  trialNumber: number;
  rows: ModelRow[];
  note: string;
  batches: ModelBatch[];
}

/** What a backup and a restore point hold. */
export interface ModelData {
  formulas: Record<string, ModelFormula>;
  customMaterialIds: string[];
  stock: Record<string, number>;
}

/** What a restart or a replacement of the data discards. */
interface ModelSession {
  histories: Record<string, { undo: ModelRow[][]; redo: ModelRow[][] }>;
  undoFormulaDeletion?(): void;
  undoMaterialDeletion?(): void;
}

export interface Model {
  data: ModelData;
  session: ModelSession;
  backup?: { data: ModelData; bytes: Uint8Array };
  /** The data of the latest restore point. */
  restorePoint?: ModelData;
}

const BUILT_IN_IDS = ['hedione', 'lemon'];
const MAX_ACCORD_DEPTH = 8;

export function createSession(): ModelSession {
  return { histories: {} };
}

export function createModelFormula(id: string, rows: ModelRow[] = []): ModelFormula {
  return { rootId: id, parentId: null, trialNumber: 1, rows, note: '', batches: [] };
}

export function listMaterialIds(data: ModelData) {
  return [...BUILT_IN_IDS, ...data.customMaterialIds];
}

export function listTrialNumbers({ formulas }: ModelData, rootId: string) {
  return Object.values(formulas)
    .filter((formula) => formula.rootId === rootId)
    .map(({ trialNumber }) => trialNumber);
}

export function isSourceUsed({ formulas }: ModelData, sourceId: string) {
  return Object.values(formulas).some(({ rows }) => rows.some((row) => row.sourceId === sourceId));
}

/** False if, with these rows, any formula would lack a source, contain itself or nest too deep. */
export function canStoreRows(data: ModelData, formulaId: string, rows: ModelRow[]) {
  const rowsById = new Map(Object.entries(data.formulas).map(([id, { rows }]) => [id, rows]));
  rowsById.set(formulaId, rows);
  const isResolvable = (id: string, depth: number): boolean =>
    depth <= MAX_ACCORD_DEPTH &&
    !!rowsById
      .get(id)
      ?.every(({ sourceId, isAccord }) =>
        isAccord ? isResolvable(sourceId, depth + 1) : listMaterialIds(data).includes(sourceId),
      );
  return [...rowsById.keys()].every((id) => isResolvable(id, 0));
}

/** Returns the neat grams by material id when 1 g of each row is poured. */
export function calculateNeatGrams({ formulas }: ModelData, rows: ModelRow[]) {
  const gramsByMaterialId: Record<string, number> = {};
  function pourRow({ sourceId, isAccord }: ModelRow, grams: number) {
    if (!isAccord) {
      gramsByMaterialId[sourceId] = (gramsByMaterialId[sourceId] ?? 0) + grams;
      return;
    }
    const accordRows = formulas[sourceId].rows;
    const totalParts = accordRows.reduce((total, { parts }) => total + parts, 0);
    accordRows.forEach((row) => pourRow(row, (grams * row.parts) / totalParts));
  }
  rows.forEach((row) => pourRow(row, 1));
  return gramsByMaterialId;
}
