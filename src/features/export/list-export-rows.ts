import { assertWithinLimit } from '@/data/workspace/assert-within-limit';
import { roundParts, sumBy } from '@/shared/formulation/arithmetic';
import type { ComposedRow, Composition } from '@/shared/formulation/composition';
import {
  SOLVENT_PROPERTIES,
  SOLVENTS,
  type Solvent,
  type Tier,
} from '@/shared/formulation/vocabulary';

export interface ExportRow {
  name: string;
  casNumber: string;
  /** Absent on a solvent row. */
  tier?: Tier;
  parts: number;
  dilutionPercent: number;
  diluent: Solvent;
}

type SolventFractions = Partial<Record<Solvent, number>>;

const NEAT = { dilutionPercent: 100, diluent: 'Alcohol96' } as const;

/** Returns the formula's rows, with each accord replaced by its neat materials and its solvents. */
export function listExportRows({ rows, formula }: Composition): ExportRow[] {
  const fractionsByAccord = new Map<Composition, SolventFractions>();
  const exportRows = rows.flatMap((row): ExportRow[] => {
    const { parts, dilutionPercent, diluent } = row.item;
    if (!row.accord) {
      const tier = 'tier' in row.item ? row.item.tier : undefined;
      const casNumber = row.material?.casNumber ?? '';
      const dilution = tier ? { dilutionPercent, diluent } : NEAT;
      return [{ name: row.name, casNumber, tier, parts, ...dilution }];
    }
    const materialRows = row.components.map(({ material, tier, neatPartsPerPart }) => ({
      ...NEAT,
      name: material.name,
      casNumber: material.casNumber,
      tier,
      parts: roundParts(parts * neatPartsPerPart),
    }));
    const fractions = getRowSolventFractions(row, fractionsByAccord);
    const solventRows = SOLVENTS.filter((solvent) => fractions[solvent]).map((solvent) => {
      const { name, specificGravity } = SOLVENT_PROPERTIES[solvent];
      const mass = parts * row.massPerPart * (fractions[solvent] ?? 0);
      const solventParts = formula.partsBasis === 'volume' ? mass / specificGravity : mass;
      return { ...NEAT, name, casNumber: '', parts: roundParts(solventParts) };
    });
    return [...materialRows, ...solventRows];
  });
  assertWithinLimit('rowsPerFormula', exportRows.length);
  return exportRows;
}

export function sumExportParts(rows: ExportRow[]): number {
  return roundParts(sumBy(rows, (row) => row.parts));
}

/** Returns the mass fraction of each solvent in the row as poured. */
function getRowSolventFractions(
  { item, accord }: ComposedRow,
  fractionsByAccord: Map<Composition, SolventFractions>,
): SolventFractions {
  const strength = item.dilutionPercent / 100;
  const fractions: SolventFractions = { [item.diluent]: 1 - strength };
  if ('solvent' in item) addFractions(fractions, { [item.solvent]: 1 }, strength);
  if (accord) addFractions(fractions, getSolventFractions(accord, fractionsByAccord), strength);
  return fractions;
}

/** Each accord is summed once, so accords that reuse one another cost linear time. */
function getSolventFractions(
  accord: Composition,
  fractionsByAccord: Map<Composition, SolventFractions>,
): SolventFractions {
  const cachedFractions = fractionsByAccord.get(accord);
  if (cachedFractions) return cachedFractions;
  const fractions: SolventFractions = {};
  const totalMass = sumBy(accord.rows, (row) => row.item.parts * row.massPerPart);
  for (const row of accord.rows.filter(({ item }) => item.parts > 0)) {
    const weight = (row.item.parts * row.massPerPart) / totalMass;
    addFractions(fractions, getRowSolventFractions(row, fractionsByAccord), weight);
  }
  fractionsByAccord.set(accord, fractions);
  return fractions;
}

function addFractions(target: SolventFractions, source: SolventFractions, weight: number): void {
  for (const solvent of SOLVENTS) {
    target[solvent] = (target[solvent] ?? 0) + (source[solvent] ?? 0) * weight;
  }
}
