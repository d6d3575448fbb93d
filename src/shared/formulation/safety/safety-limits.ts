import { findStandardLinks, type Link, type MaterialIdentity } from './material-links';
import type { SafetyTables, Standard, SumGroupId } from './safety-tables';

/** The figure that applies to one substance or to the sum of a group. */
export interface SafetyLimit {
  /** The standard's or the group's. */
  id: string;
  name: string;
  /** The level of a `ratioSum` is Σ (member's level / member's limit) × 100, against 100. */
  kind: 'substance' | 'sum' | 'ratioSum';
  limitPercent: number;
  authority: 'IFRA' | 'EU' | 'IFRA and EU';
  conditions?: string;
}

const GROUP_LIMITS: Record<SumGroupId, Omit<SafetyLimit, 'id'>> = {
  'furocoumarin-oils': {
    name: 'Phototoxic oils together',
    kind: 'ratioSum',
    limitPercent: 100,
    authority: 'IFRA',
    conditions: 'Each oil counts as a percentage of its own limit.',
  },
  'oakmoss-treemoss': {
    name: 'Oakmoss and treemoss together',
    kind: 'sum',
    limitPercent: 0.1,
    authority: 'IFRA',
  },
  'methyl-heptine-octine-carbonate': {
    name: 'Methyl heptine and octine carbonates together',
    kind: 'sum',
    limitPercent: 0.01,
    authority: 'EU',
  },
};

/** Returns the lower of the IFRA and EU figures, or `undefined` when there is neither. */
export function getStandardLimit(standard: Standard): SafetyLimit | undefined {
  const { id, name, conditions, ifraLimitPercent = Infinity, euLimitPercent = Infinity } = standard;
  const limitPercent = Math.min(ifraLimitPercent, euLimitPercent);
  if (limitPercent === Infinity) return undefined;
  const lowerAuthority = ifraLimitPercent < euLimitPercent ? 'IFRA' : 'EU';
  return {
    id,
    name,
    kind: 'substance',
    limitPercent,
    authority: ifraLimitPercent === euLimitPercent ? 'IFRA and EU' : lowerAuthority,
    conditions,
  };
}

/**
 * Returns what `material` adds to each substance and group. A limit can occur more than once.
 * A prohibited addition is linked to a limit of 0 under its standard's id.
 */
export function findLimitLinks(
  material: MaterialIdentity,
  tables: SafetyTables,
): Link<SafetyLimit>[] {
  return findStandardLinks(material, tables).flatMap(createLimitLinks);
}

function createLimitLinks(link: Link<Standard>): Link<SafetyLimit>[] {
  const { restrictionType, sumGroupId } = link.entry;
  const limit = getStandardLimit(link.entry);
  if (!limit) return [];
  if (link.isDirect && restrictionType === 'naturalContributionLimit') {
    return [{ ...link, entry: { ...limit, limitPercent: 0, authority: 'IFRA' } }];
  }
  if (!sumGroupId) return [{ ...link, entry: limit }];

  const groupLimit = { id: sumGroupId, ...GROUP_LIMITS[sumGroupId] };
  const weight = groupLimit.kind === 'ratioSum' ? 100 / limit.limitPercent : 1;
  return [
    { ...link, entry: limit },
    { ...link, entry: groupLimit, massPercent: link.massPercent * weight },
  ];
}
