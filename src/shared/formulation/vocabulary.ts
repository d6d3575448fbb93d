export const TIERS = ['Top', 'Heart', 'Base'] as const;
export type Tier = (typeof TIERS)[number];

export const FAMILIES = [
  'Citrus',
  'Floral',
  'Woody',
  'Resin & Balsam',
  'Herbal & Green',
  'Spice',
  'Amber & Musk',
  'Other',
] as const;
export type Family = (typeof FAMILIES)[number];

export const CARRIERS = ['Alcohol96', 'DPG', 'Jojoba'] as const;
export type Carrier = (typeof CARRIERS)[number];

export const SOLVENTS = [...CARRIERS, 'IPM', 'TEC', 'DEP', 'PG'] as const;
export type Solvent = (typeof SOLVENTS)[number];

export const SOLVENT_PROPERTIES: Record<Solvent, { name: string; specificGravity: number }> = {
  Alcohol96: { name: 'Alcohol 96%', specificGravity: 0.8 },
  DPG: { name: 'DPG', specificGravity: 1.04 },
  Jojoba: { name: 'Jojoba', specificGravity: 0.86 },
  IPM: { name: 'IPM', specificGravity: 0.85 },
  TEC: { name: 'TEC', specificGravity: 1.14 },
  DEP: { name: 'DEP', specificGravity: 1.12 },
  PG: { name: 'PG', specificGravity: 1.04 },
};

export const GRADES = ['Cologne', 'EDT', 'EDP', 'Parfum', 'Pure'] as const;
export type Grade = (typeof GRADES)[number];

export const GRADE_PROPERTIES: Record<Grade, { name: string; volumePercent: number }> = {
  Cologne: { name: 'Cologne', volumePercent: 5 },
  EDT: { name: 'Eau de Toilette', volumePercent: 12 },
  EDP: { name: 'Eau de Parfum', volumePercent: 18 },
  Parfum: { name: 'Parfum', volumePercent: 25 },
  Pure: { name: 'Pure Concentrate', volumePercent: 100 },
};

export const PARTS_BASES = ['volume', 'weight'] as const;
export type PartsBasis = (typeof PARTS_BASES)[number];
