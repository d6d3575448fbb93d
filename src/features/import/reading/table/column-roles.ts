import { normalizeLabel } from '../labels';

/** Each role's name in the review, in the order in which it is offered. */
export const COLUMN_LABELS = {
  ignored: 'Not imported',
  name: 'Material',
  amount: 'Amount',
  unit: 'Unit',
  dilution: 'Dilution',
  diluent: 'Diluted in',
  percent: 'Share or dilution',
  share: 'Share',
  formula: 'Formula',
  version: 'Version',
  tier: 'Tier',
  cas: 'CAS number',
  family: 'Family',
  density: 'Density',
  price: 'Price',
  packSize: 'Pack size',
  stock: 'Stock',
  supplier: 'Supplier',
  location: 'Location',
  notes: 'Notes',
  aliases: 'Other names',
  descriptors: 'Smells of',
  volatility: 'Volatility',
  impact: 'Impact',
  dropMass: 'Drop mass',
  ceiling: 'Ceiling',
  rowType: 'Row type',
} as const;
export type ColumnRole = keyof typeof COLUMN_LABELS;

const MATERIAL_SOURCE =
  '(?:raw |aroma |fragrance )?(?:materials?|ingredients?|components?|chemicals?|compounds?|substances?|aromachemicals?|odou?rants?)|essential oils?|oils?|rm|matieres?(?: premieres?)?|materia(?: prima|le)?|ingredientes?|rohstoffe?|riechstoffe?|zutat(?:en)?';

const VERSION_COLUMN_PATTERN =
  /^(?:v|ver|version|trial|mod|essai|test|t|batch) ?(?:\d+[a-z]?|\b[a-z])(?: (?:g|%|parts))?$/;

/** Matched against the normalized header, in this order. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['rowType', /^row type$/],
  ['volatility', /^volatility index$/],
  ['impact', /^impact weight$/],
  ['dropMass', /^drop mass/],
  ['ceiling', /^ceiling/],
  [
    'ignored',
    /^(?:molecular|mol|flash|ifra|max|min|limit|neat|pure|active|total (?:cost|price))\b/,
  ],
  ['name', new RegExp(`^(?:name of )?(?:${MATERIAL_SOURCE})(?: s)?(?: ?name| description)?$`)],
  [
    'name',
    /^(?:(?:trade|product|common|item) ?name|name|nom|nombre|nome|naam|product|item|produit)$/,
  ],
  [
    'formula',
    /^(?:formula|formule|recipe|perfume|fragrance|accord|project|blend)(?: ?name| title)?$/,
  ],
  ['version', /^(?:version|ver|trial|entry|mod|revision|rev|essai|variation)(?: no| number)?$/],
  ['cas', /^(?:n |no |numero )?cas(?: ?(?:no|nr|num|number|numbers|rn))?$/],
  ['unit', /^(?:units?|uom|unite|einheit)$/],
  ['dilution', /^(?:stock|material|solution) (?:dilution|conc\w*|strength|%)/],
  ['price', /\b(?:price|cost|prix|preis|precio|prezzo)|^(?:eur|usd|gbp) /],
  ['stock', /\b(?:stock|inventory|on hand|remaining|available|bestand)\b/],
  [
    'packSize',
    /^(?:pack|package|bottle|purchase|purchased) (?:size|weight|amount|quantity)|^size\b/,
  ],
  [
    'diluent',
    /^(?:diluent|dilutant|solvent|solvant|diluted (?:in|with)|carrier|dilution solvent)$/,
  ],
  [
    'dilution',
    /^(?:% ?|usual )?(?:dil|dilution|diluted|dilucion|diluizione|verdunnung|purity|strength|solution)\b/,
  ],
  [
    'share',
    /^(?:% ?)?(?:share|rel|relative|abs|absolute|final)\b|^% of|^concentration 100|%.*\b(?:formula|total|concentrate)\b|^(?:formula|total) %/,
  ],
  [
    'percent',
    /^(?:% ?)?(?:conc|concentration|percent|percentage|pct|pourcentage|prozent)\b|^%(?: w w)?$/,
  ],
  ['density', /^(?:density|specific ?gravity|sg|s g|densite|dichte|densidad)\b/],
  [
    'amount',
    /^(?:amounts?|amt|quantity|quantite|qty|weight|wt|mass|masse|poids|parts?|ppt|gramm?e?s?|gr?|mg|kg|ml|drops?|gouttes|volume|vol|dose|dosage|menge|gewicht|cantidad|peso|quantita)(?:\b|%)/,
  ],
  ['amount', VERSION_COLUMN_PATTERN],
  [
    'tier',
    /^(?:tier|pyramid|profile|layer|level|note (?:type|level|position)|top (?:heart|mid|middle) base)$/,
  ],
  [
    'family',
    /^(?:(?:odou?r|olfact\w+|scent|fragrance) )?(?:family|famille|familie|category|group|class)$/,
  ],
  [
    'supplier',
    /^(?:suppliers?|vendor|source|shop|seller|fournisseur|lieferant|proveedor)(?: name)?$/,
  ],
  ['location', /^(?:storage )?(?:location|shelf|storage|box)$/],
  ['aliases', /^(?:alias(?:es)?|synonyms?|other names)$/],
  ['descriptors', /^odou?r descriptors$/],
  [
    'notes',
    /^(?:notes?|comments?|remarks?|description|odou?r|smell|scent)(?: description| notes| profile)?$/,
  ],
];

const MAX_HEADER_LENGTH = 60;

export function findColumnRole(header: string): ColumnRole {
  if (header.length > MAX_HEADER_LENGTH) return 'ignored';
  if (/^[€$£] ?(?:\/|per)/.test(header)) return 'price';
  if (header === '‰') return 'amount';
  const label = normalizeLabel(header.replace(/([a-z]{2})([A-Z])/g, '$1 $2'));
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'ignored';
}

/** Amounts, as versions, and notes may be in several columns. */
export function isRepeatableRole(role: ColumnRole): boolean {
  return role === 'amount' || role === 'notes';
}

/** "V2" or "Trial 3": a table may hold each version's amounts in its own column. */
export function isVersionHeader(header: string): boolean {
  return VERSION_COLUMN_PATTERN.test(normalizeLabel(header));
}

/** "Ingredient Amount", above typed rows. */
export function isHeaderLine(text: string): boolean {
  if (/\d/.test(text)) return false;
  const roles = text
    .split(/[^\p{L}%]+/u)
    .filter(Boolean)
    .map(findColumnRole);
  const unknownCount = roles.filter((role) => role === 'ignored').length;
  const hasAmountRole = roles.includes('amount') || roles.includes('percent');
  return roles.includes('name') && hasAmountRole && unknownCount <= 1;
}
