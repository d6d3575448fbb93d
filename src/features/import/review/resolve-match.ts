import type { MatchMaterial } from '../matching/material-matcher';
import type { Decisions } from './decisions';
import type { ReviewMatch } from './review';

export interface ReviewContext {
  decisions: Decisions;
  matchMaterial: MatchMaterial;
  /** The name of a formula that has no title. */
  defaultName: string;
}

export function resolveMatch(
  { decisions, matchMaterial }: ReviewContext,
  name: string,
  casText?: string,
): ReviewMatch {
  const match = matchMaterial(name, casText);
  const chosenMaterial = decisions.chosenMaterials.get(match.nameKey);
  if (chosenMaterial === undefined) return match;
  return {
    nameKey: match.nameKey,
    material: chosenMaterial ?? undefined,
    isGradeAssumed: false,
    isExpressedBergamot: match.isGradeAssumed && chosenMaterial === null,
  };
}
