import { foldText } from '@/shared/format/fold-text';
import { SOLVENTS, type Solvent } from '@/shared/formulation/vocabulary';

const ALCOHOL_QUALIFIER = String.raw`(?:perfumer['’]?s?['’]?|perfumery|perfume|denatured|ethyl|grain|pure)`;

const SOLVENT_SOURCES: Record<Solvent, string> = {
  Alcohol96: String.raw`(?:${ALCOHOL_QUALIFIER} )?(?:[eé]thanol|etanol|alcohol|alcool|alkohol)(?: denat(?:ured)?)?|etoh|eth|alc|everclear|sda? ?(?:alcohol )?-?(?:39|40)-?[bc]?`,
  DPG: 'di-? ?propylene? ?glycol|dipg|dpg',
  Jojoba: '(?:golden |clear )?jojoba(?: oil)?',
  IPM: 'iso-? ?propyl ?myristate?|ipm',
  TEC: 'tri-? ?ethyl ?citrate?|tec',
  DEP: 'di-? ?ethyl ?ph?th?alate?|dep',
  PG: '(?:mono ?)?propylene? ?glycol|m?pg',
};

export const SOLVENT_SOURCE = Object.values(SOLVENT_SOURCES).join('|');

/** Recognized after a percentage, so that they are reported and not taken for part of the name. */
export const UNSUPPORTED_DILUENT_SOURCE =
  'bb|benzyl (?:benzoate|alcohol)|mct(?: oil)?|fco|dpm|dpgme|triacetin|hercolyn(?: d)?';

/** What may follow a solvent's name: "96%", "190 proof", "carrier", "SDA 40B". */
const GRADE_SOURCE = String.raw`(?:[ ,]*(?:9\d(?:[.,]\d)? ?(?:%|°|vol)*|(?:190|200) proof|solvent|carrier|sda? ?-?40-?b))*`;
const SOLVENT_PATTERNS = SOLVENTS.map((solvent) => ({
  solvent,
  pattern: new RegExp(`^(?:solvent:? )?(?:${SOLVENT_SOURCES[solvent]})${GRADE_SOURCE}$`),
}));

/** Matches the whole name only: "Ethanol 96% (solvent)" is a solvent, "Alcohol C-12" is not. */
export function findSolvent(name: string): Solvent | undefined {
  const bareName = foldText(name)
    .replace(/\([^()]*\)$/, '')
    .replace(/(?<=[a-z])\./g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return SOLVENT_PATTERNS.find(({ pattern }) => pattern.test(bareName))?.solvent;
}
