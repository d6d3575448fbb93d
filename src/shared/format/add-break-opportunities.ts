const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a chemical name wrap after a bracket, as in "(4-methylpentyl)cyclohexene", and not mid-word. */
export function addBreakOpportunities(name: string): string {
  return name.replace(/[)\]](?=\p{L})/gu, `$&${ZERO_WIDTH_SPACE}`);
}
