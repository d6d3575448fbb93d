import { sumBy } from './arithmetic';
import { calculateTermIntensity, type DecayTerm, type EvaporationModel } from './evaporation';
import type { Material } from './records/material';
import type { Tier } from './vocabulary';

interface MaterialStrength {
  material: Material;
  /** For a material in several tiers, the one that holds most of it. */
  tier: Tier;
  /** Percent of the total that remains at that time. */
  percent: number;
}

/** Returns every material of `model`, the strongest at `hours` first. */
export function rankMaterials(model: EvaporationModel, hours: number): MaterialStrength[] {
  const entriesByMaterialId = new Map<string, { mainTerm: DecayTerm; intensity: number }>();
  for (const term of model) {
    const entry = entriesByMaterialId.get(term.material.id) ?? { mainTerm: term, intensity: 0 };
    if (term.startIntensity > entry.mainTerm.startIntensity) entry.mainTerm = term;
    entry.intensity += calculateTermIntensity(term, hours);
    entriesByMaterialId.set(term.material.id, entry);
  }
  const entries = [...entriesByMaterialId.values()];
  const totalIntensity = sumBy(entries, (entry) => entry.intensity);
  return entries
    .map(({ mainTerm: { material, tier }, intensity }) => ({
      material,
      tier,
      percent: (intensity / totalIntensity) * 100,
    }))
    .sort((first, second) => second.percent - first.percent);
}
