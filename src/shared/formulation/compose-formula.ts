import { RefusalError } from '../refusal-error';
import { sumBy } from './arithmetic';
import {
  composeRow,
  createAccordSource,
  createMaterialSource,
  createSolventSource,
  type RowSource,
} from './compose-row';
import type { Catalog, ComposedRow, Composition, NeatMaterial } from './composition';
import type { Formula } from './records/formula';
import type { FormulaItem } from './records/formula-item';
import { SIZE_LIMITS } from './size-limits';

interface Traversal {
  catalog: Catalog;
  /** Each accord is composed once, so accords that reuse one another cost linear time. */
  sourcesByAccordId: Map<string, RowSource>;
}

/**
 * Resolves a formula to its neat materials, through dilutions and accords.
 * Refuses a missing material or accord, a cycle, and nesting past `SIZE_LIMITS.accordDepth`.
 */
export function composeFormula(formula: Formula, catalog: Catalog): Composition {
  return composeNestedFormula(formula, [], { catalog, sourcesByAccordId: new Map() });
}

function composeNestedFormula(
  formula: Formula,
  ancestors: Formula[],
  traversal: Traversal,
): Composition {
  const path = [...ancestors, formula];
  const totalParts = sumBy(formula.items, (item) => item.parts);
  const rows = formula.items.map((item) => {
    const share = totalParts > 0 ? (item.parts / totalParts) * 100 : 0;
    return composeRow(item, resolveSource(item, path, traversal), share, formula.partsBasis);
  });
  const mass = sumBy(rows, (row) => row.relativeMass);
  const volume = sumBy(rows, (row) => row.relativeMass / row.specificGravity);
  return {
    formula,
    rows,
    totalParts,
    totalNeatShare: sumBy(rows, (row) => row.neatShare),
    neatMaterials: sumNeatMaterials(rows, mass),
    specificGravity: volume > 0 ? mass / volume : 1,
    accordDepth: Math.max(0, ...rows.map(({ accord }) => (accord ? accord.accordDepth + 1 : 0))),
  };
}

function resolveSource(item: FormulaItem, path: Formula[], traversal: Traversal): RowSource {
  if ('solvent' in item) return createSolventSource(item.solvent);
  if ('accordFormulaId' in item) return resolveAccordSource(item.accordFormulaId, path, traversal);
  const material = traversal.catalog.findMaterial(item.materialId);
  if (!material) throw new RefusalError('A material of this formula has been deleted');
  return createMaterialSource(material, item.tier);
}

function resolveAccordSource(accordId: string, path: Formula[], traversal: Traversal): RowSource {
  const cycleStartIndex = path.findIndex((ancestor) => ancestor.id === accordId);
  if (cycleStartIndex >= 0) {
    const names = path.slice(cycleStartIndex).map(({ name }) => `“${name}”`);
    throw new RefusalError(`A formula can't contain itself: ${[...names, names[0]].join(' → ')}`);
  }
  const cachedSource = traversal.sourcesByAccordId.get(accordId);
  if (path.length + (cachedSource?.accord?.accordDepth ?? 0) > SIZE_LIMITS.accordDepth) {
    throw new RefusalError(`Accords can nest at most ${SIZE_LIMITS.accordDepth} deep`);
  }
  if (cachedSource) return cachedSource;

  const accord = traversal.catalog.findFormula(accordId);
  if (!accord) throw new RefusalError('An accord of this formula has been deleted');
  const source = createAccordSource(composeNestedFormula(accord, path, traversal));
  traversal.sourcesByAccordId.set(accordId, source);
  return source;
}

function sumNeatMaterials(rows: ComposedRow[], totalMass: number): NeatMaterial[] {
  const neatByMaterialId = new Map<string, NeatMaterial>();
  for (const row of rows) {
    const rowMassFraction = totalMass > 0 ? row.relativeMass / totalMass : 0;
    for (const { material, tier, massFraction, neatShare } of row.components) {
      const neat = neatByMaterialId.get(material.id) ?? {
        material,
        neatShare: 0,
        neatShareByTier: { Top: 0, Heart: 0, Base: 0 },
        massFraction: 0,
      };
      neat.neatShare += neatShare;
      neat.neatShareByTier[tier] += neatShare;
      neat.massFraction += rowMassFraction * massFraction;
      neatByMaterialId.set(material.id, neat);
    }
  }
  return [...neatByMaterialId.values()];
}
