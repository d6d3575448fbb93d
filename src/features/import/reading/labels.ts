import { foldText } from '@/shared/format/fold-text';
import { TIERS, type Family, type Tier } from '@/shared/formulation/vocabulary';

const TIER_SOURCES: Record<Tier, string> = {
  Top: 'top|head|opening|tete|kopf|salida|testa',
  Heart: 'heart|middle|mid|body|coeur|herz|corazon|cuore',
  Base: 'base|bottom|dry ?down|fond|basis|fondo',
};

/** A tier's word, with optional "note" and further tiers: "Notes de tête", "Top to middle notes". */
const TIER_PATTERNS = TIERS.map((tier) => ({
  tier,
  pattern: new RegExp(
    `^(?:(?:notes?|notas?) d[ei] )?(?:${TIER_SOURCES[tier]})(?: (?:to )?(?:${Object.values(TIER_SOURCES).join('|')}))*(?: ?note[sn]?)?$`,
  ),
}));

const FAMILY_PATTERNS: [Family, RegExp][] = [
  ['Citrus', /citr[ui]|hesperid|agrume/],
  ['Floral', /flor[ae]l|flower|\brose|jasmin|muguet/],
  ['Woody', /wood|boise/],
  ['Resin & Balsam', /resin|balsam|incense/],
  ['Herbal & Green', /herb|green/],
  ['Spice', /spic[ey]|epice/],
  ['Amber & Musk', /amber|ambre|mus[kc]/],
];

/** A word for "total" with optional qualifiers: "Grand total", "Total weight in g". */
const TOTAL_PATTERN =
  /^(?:(?:grand|formula|batch|concentrate|net) )?(?:total[es]?|totaal|sum|summe|somme|gesamt|σ)(?: (?:weight|amount|parts|quantity|mass|volume|formula|batch|concentrate|drops|grams|in|g|ml|%))*$/;
const SECTION_PATTERN =
  /^(?:the )?(?:solvents?|carriers?|diluents?|fixatives?|modifiers?|others?|ingredients?|(?:raw )?materials?|formula|recipe|concentrate)$/;

/** Returns lower-case words without accents, separated by single spaces. */
export function normalizeLabel(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\d%]+/gu, ' ')
    .trim();
}

/** Matches the whole label. Of a range such as "Top/Heart", returns the first tier. */
export function findTier(text: string): Tier | undefined {
  const label = normalizeLabel(text);
  return TIER_PATTERNS.find(({ pattern }) => pattern.test(label))?.tier;
}

export function findFamily(text: string): Family {
  const label = normalizeLabel(text);
  return FAMILY_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'Other';
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_PATTERN.test(normalizeLabel(text));
}

export function isSubtotalLabel(text: string): boolean {
  if (!/total/i.test(text)) return false;
  const label = normalizeLabel(text);
  if (/\b(?:sub|sous) ?total\b/.test(label)) return true;
  return /\btotal\b/.test(label) && findTier(label.replace('total', '')) !== undefined;
}

/** A heading that introduces rows without giving them a tier. */
export function isSectionLabel(text: string): boolean {
  return SECTION_PATTERN.test(normalizeLabel(text));
}

/** A line about the formula, which is neither a row nor its title: "Date: 3 May", or a link. */
export function isNoteLine(text: string): boolean {
  return [
    /^(?:notes?|comments?|date|created|exported|author|by|perfumer|source|version|batch(?: size)?|concentration|strength|description|maceration) ?: *\S/i,
    /^(?:trial \d+, )?\(?(?:all )?parts by (?:weight|volume)(?:\)?|, from Mouillette)$/i,
    /^https?:\/\/\S+$/,
  ].some((pattern) => pattern.test(text));
}

/** What spreadsheets and other apps write in a cell that has no value. */
export function isPlaceholder(text: string): boolean {
  return /^(?:[-–—?]*|n\/?a|none|null|unknown)$/i.test(text);
}
