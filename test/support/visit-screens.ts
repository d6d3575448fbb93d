import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import type { Formula } from '@/shared/formulation/records/formula';

/** Returns the path of each route in the directory, relative to it, so that new routes are visited too. */
function listSubroutes(directory: string) {
  return readdirSync(join(__dirname, '../../src/app', directory)).map((fileName) =>
    fileName === 'index.tsx' ? '' : `/${parse(fileName).name}`,
  );
}

const FORMULA_TOOLS = listSubroutes('formulas/[formulaId]');
const FORMULA_SHEETS = ['balance', 'export', 'formula-menu', 'maceration'];
const MATERIAL_PAGES = listSubroutes('materials/[materialId]');

// A bare "undefined" is a valid prop of react-native-screens.
const BROKEN_VALUE_PATTERN = /NaN|Infinity|∞|Invalid Date|.undefined|undefined./;
const FAILURE_PATTERN = /Something went wrong|not found/i;

export function listFormulaUrls({ id, items }: Formula) {
  const formulaId = encodeURIComponent(id);
  return [
    ...FORMULA_TOOLS.map((tool) => `/formulas/${formulaId}${tool}`),
    ...FORMULA_SHEETS.map((sheet) => `/sheets/${sheet}?formulaId=${formulaId}`),
    ...items
      .slice(0, 1)
      .map((item) => `/sheets/row?formulaId=${formulaId}&itemId=${encodeURIComponent(item.id)}`),
    `/materials/estimated?formulaId=${formulaId}`,
  ];
}

export function listMaterialUrls(materialId: string) {
  return MATERIAL_PAGES.map((page) => `/materials/${encodeURIComponent(materialId)}${page}`);
}

/** Returns every text, label, field value, SVG path and style value of the rendered views. */
function listRenderedValues(node: unknown): string[] {
  if (typeof node === 'string') return [node];
  if (typeof node === 'number') return Number.isFinite(node) ? [] : [String(node)];
  if (typeof node !== 'object' || node === null || '_owner' in node) return [];
  return Object.values(node).flatMap(listRenderedValues);
}

/** Returns the rendered values that show a failed calculation, a crash or a missing record. */
export function findScreenFaults() {
  return listRenderedValues(screen.toJSON()).filter(
    (value) => BROKEN_VALUE_PATTERN.test(value) || FAILURE_PATTERN.test(value),
  );
}

/** Opens each URL over the current screen, and returns to that screen. */
export async function expectScreensToOpen(urls: string[]) {
  for (const url of urls) {
    await act(async () => router.push(url));
    expect({ url, faults: findScreenFaults() }).toEqual({ url, faults: [] });
    await act(async () => router.back());
  }
}
