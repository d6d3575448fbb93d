import { selectWeighingInProgress } from '@/data/repositories/batch-record-repository';
import { selectMaceration } from '@/data/repositories/maceration-repository';
import { selectAccordUsages } from '@/data/repositories/usage-repository';
import { loadComposition } from '@/data/workspace/load-composition';
import type { WorkspaceState } from '@/data/workspace/workspace';
import { findOverCeilingMaterials } from '@/shared/formulation/ceilings';
import type { Composition } from '@/shared/formulation/composition';
import { countFamilies } from '@/shared/formulation/count-families';
import type { Maceration } from '@/shared/formulation/records/maceration';

export interface TrialDetails {
  composition: Composition;
  maceration: Maceration | undefined;
  overCeilingCount: number;
  accordUsageCount: number;
  isBeingWeighed: boolean;
}

/** What the list shows of one trial. It is loaded for the visible entries only. */
export function loadTrialDetails(
  state: WorkspaceState,
  formulaId: string,
): TrialDetails | undefined {
  const composition = loadComposition(state, formulaId);
  if (!composition) return undefined;
  return {
    composition,
    maceration: selectMaceration(state.database, formulaId),
    overCeilingCount: composition.formula.isAccord
      ? 0
      : findOverCeilingMaterials(composition).length,
    accordUsageCount: countFamilies(selectAccordUsages(state.database, formulaId)),
    isBeingWeighed: selectWeighingInProgress(state.database, formulaId) !== undefined,
  };
}
