import { sumBy } from './arithmetic';
import type { Component, ComposedRow, Composition } from './composition';
import type { FormulaItem } from './records/formula-item';
import type { Material } from './records/material';
import { SOLVENT_PROPERTIES, TIERS, type PartsBasis, type Solvent, type Tier } from './vocabulary';

/** What a row pours, before its dilution. */
export interface RowSource {
  name: string;
  material?: Material;
  accord?: Composition;
  specificGravity: number;
  dropMassMg: number;
  components: Component[];
}

const DROP_VOLUME_MICROLITERS = 20 / 0.9;

export function createMaterialSource(material: Material, tier: Tier): RowSource {
  const { name, specificGravity, dropMassMg } = material;
  const components = [{ material, tier, massFraction: 1 }];
  return { name, material, specificGravity, dropMassMg, components };
}

export function createSolventSource(solvent: Solvent): RowSource {
  const { name, specificGravity } = SOLVENT_PROPERTIES[solvent];
  const dropMassMg = specificGravity * DROP_VOLUME_MICROLITERS;
  return { name, specificGravity, dropMassMg, components: [] };
}

export function createAccordSource(accord: Composition): RowSource {
  const { specificGravity } = accord;
  // A material's neat share is proportional to its mass, so the shares split its mass by tier.
  const components = accord.neatMaterials.flatMap((neat) =>
    TIERS.filter((tier) => neat.neatShareByTier[tier] > 0).map((tier) => ({
      material: neat.material,
      tier,
      massFraction: neat.massFraction * (neat.neatShareByTier[tier] / neat.neatShare),
    })),
  );
  const dropMassMg = specificGravity * DROP_VOLUME_MICROLITERS;
  return { name: accord.formula.name, accord, specificGravity, dropMassMg, components };
}

/** Volumes add: 1 / SG = w / SG_undiluted + (1 − w) / SG_diluent, for strength w by weight. */
export function calculateDilutedSpecificGravity(
  undilutedSpecificGravity: number,
  { dilutionPercent, diluent }: Pick<FormulaItem, 'dilutionPercent' | 'diluent'>,
): number {
  if (dilutionPercent === 100) return undilutedSpecificGravity;
  const strength = dilutionPercent / 100;
  const diluentVolume = (1 - strength) / SOLVENT_PROPERTIES[diluent].specificGravity;
  return 1 / (strength / undilutedSpecificGravity + diluentVolume);
}

/** The relative mass of one part of a liquid of `specificGravity`. */
export function getMassPerPart(specificGravity: number, partsBasis: PartsBasis): number {
  return partsBasis === 'volume' ? specificGravity : 1;
}

export function composeRow(
  item: FormulaItem,
  source: RowSource,
  share: number,
  partsBasis: PartsBasis,
): ComposedRow {
  const specificGravity = calculateDilutedSpecificGravity(source.specificGravity, item);
  const massPerPart = getMassPerPart(specificGravity, partsBasis);
  const components = source.components.map(({ material, tier, massFraction: sourceFraction }) => {
    const massFraction = sourceFraction * (item.dilutionPercent / 100);
    const basisFactor = massPerPart / getMassPerPart(material.specificGravity, partsBasis);
    const neatPartsPerPart = massFraction * basisFactor;
    return { material, tier, massFraction, neatPartsPerPart, neatShare: share * neatPartsPerPart };
  });
  return {
    item,
    name: source.name,
    material: source.material,
    accord: source.accord,
    share,
    neatShare: sumBy(components, (component) => component.neatShare),
    specificGravity,
    undilutedSpecificGravity: source.specificGravity,
    dropMassMg: source.dropMassMg * (specificGravity / source.specificGravity),
    massPerPart,
    relativeMass: item.parts * massPerPart,
    components,
  };
}
