import { selectFamilies } from '@/data/repositories/family-repository';
import { selectFamilyTrials } from '@/data/repositories/formula-repository';
import type { Database } from '@/shared/database-driver';

export interface FamilyEntry {
  kind: 'family';
  formulaId: string;
  rootId: string;
  otherTrialCount: number;
  isExpanded: boolean;
}

export interface TrialEntry {
  kind: 'trial';
  formulaId: string;
  /** The name on the family's card, which a trial row does not repeat. */
  familyName: string | undefined;
  isLast: boolean;
}

export type ListEntry = FamilyEntry | TrialEntry;

interface ListOptions {
  searchText: string;
  familyLimit: number;
  expandedRootIds: readonly string[];
}

/** One card a family, followed by its other trials, newest first, when it is expanded. */
export function loadListEntries(
  database: Database,
  { searchText, familyLimit, expandedRootIds }: ListOptions,
): ListEntry[] {
  return selectFamilies(database, searchText, familyLimit).flatMap(
    ({ rootId, formulaId, trialCount }): ListEntry[] => {
      const isExpanded = trialCount > 1 && expandedRootIds.includes(rootId);
      const family: FamilyEntry = {
        kind: 'family',
        formulaId,
        rootId,
        otherTrialCount: trialCount - 1,
        isExpanded,
      };
      return isExpanded ? [family, ...loadTrialEntries(database, family)] : [family];
    },
  );
}

function loadTrialEntries(database: Database, family: FamilyEntry): TrialEntry[] {
  const trials = selectFamilyTrials(database, family.rootId).reverse();
  const familyName = trials.find(({ id }) => id === family.formulaId)?.name;
  return trials
    .filter(({ id }) => id !== family.formulaId)
    .map(({ id }, index) => ({
      kind: 'trial',
      formulaId: id,
      familyName,
      isLast: index === family.otherTrialCount - 1,
    }));
}
