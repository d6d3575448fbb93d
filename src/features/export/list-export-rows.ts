import { assertWithinLimit } from '@/data/workspace/assert-within-limit';
import { roundParts, sumBy } from '@/shared/formulation/arithmetic';
import type { Composition } from '@/shared/formulation/composition';
import { expandAccord } from '@/shared/formulation/expand-accord';
import { SOLVENT_PROPERTIES, type Solvent, type Tier } from '@/shared/formulation/vocabulary';

export interface ExportRow {
  name: string;
  casNumber?: string;
  /** Absent on a solvent row. */
  tier?: Tier;
  parts: number;
  dilutionPercent: number;
  diluent: Solvent;
}

/** Returns the formula's rows, each accord as its own rows. Refuses more than import accepts. */
export function listExportRows({ rows, formula, neatMaterials }: Composition): ExportRow[] {
  const materialsById = new Map(neatMaterials.map(({ material }) => [material.id, material]));
  const stocks = rows.flatMap((row) =>
    row.accord ? expandAccord(row, formula.partsBasis) : [row.item],
  );
  assertWithinLimit('rowsPerFormula', stocks.length);
  return stocks.map((stock) => {
    const { parts, dilutionPercent, diluent } = stock;
    if ('solvent' in stock) {
      return { name: SOLVENT_PROPERTIES[stock.solvent].name, parts, dilutionPercent: 100, diluent };
    }
    const material = 'materialId' in stock && materialsById.get(stock.materialId);
    if (!material) throw new Error(`Formula ${formula.id} has a row without a neat material`);
    const { name, casNumber } = material;
    return { name, casNumber, tier: stock.tier, parts, dilutionPercent, diluent };
  });
}

export function sumExportParts(rows: ExportRow[]): number {
  return roundParts(sumBy(rows, (row) => row.parts));
}
