import type { PartsBasis, Tier } from '@/shared/formulation/vocabulary';
import { findTier } from './labels';
import type { RawFormula, RawImport } from './raw-import';

const SIGNATURE_PATTERN = /^Trial \d+, parts by (weight|volume), from Mouillette$/;
const HEADING_PATTERN = /^(?:Top|Heart|Base|Solvents):$/;
const ROW_PATTERN = /^(.+?)(?: – ([\d.]+)% in (Alcohol 96%|\w+))? – ([\d.]+)$/;
const TOTAL_PATTERN = /^Total ([\d.]+)$/;

/**
 * Reads the text that Mouillette copies, with every name as it is. Returns `undefined` for any other
 * text, and for a copy in which a line has been rewritten.
 */
export function readExportedText(text: string): RawImport | undefined {
  const [name = '', signature = '', ...lines] = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const partsBasis = SIGNATURE_PATTERN.exec(signature)?.[1] as PartsBasis | undefined;
  if (!partsBasis) return undefined;

  const formula: RawFormula = { name, partsBasis, notes: [], rows: [] };
  let tier: Tier | undefined;
  for (const [index, line] of lines.entries()) {
    const [, rowName, dilutionText, diluentText, amountText] = ROW_PATTERN.exec(line) ?? [];
    const totalText = TOTAL_PATTERN.exec(line)?.[1];
    if (rowName && amountText) {
      formula.rows.push({
        key: String(index),
        sourceText: line,
        name: rowName,
        amount: { text: amountText },
        dilutionText,
        diluentText,
        tier,
        isMaterial: tier !== undefined,
      });
    } else if (HEADING_PATTERN.test(line)) tier = findTier(line);
    else if (totalText) formula.total = { text: totalText };
    else return undefined;
  }
  return { formulas: [formula], materials: [], decimalSeparator: '.' };
}
