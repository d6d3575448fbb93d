export const SIZE_LIMITS = {
  rowsPerFormula: 500,
  /** A formula's rows and those of each accord in it. Composing it costs up to their square. */
  rowsWithAccords: 3000,
  formulas: 20_000,
  materials: 20_000,
  rowsPerWorkspace: 300_000,
  backupBytes: 100_000_000,
  importFileBytes: 10_000_000,
  partsPerRow: 1_000_000,
  accordDepth: 8,
} as const;
