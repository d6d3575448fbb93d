import {
  DECIMAL_SEPARATORS,
  findProvenSeparators,
  isAmbiguousNumber,
  type DecimalSeparator,
} from '../parse-number';
import type { RawFormula, RawImport, RawQuantity } from '../raw-import';
import { matchesTotal, resolveAmounts, sumAmounts } from './resolve-amounts';
import { splitPrice } from './parse-price';
import { splitQuantity } from '../units';

interface InferredSeparator {
  separator: DecimalSeparator;
  /** Set when `separator` is provisional. */
  ambiguousText?: string;
}

function listQuantities({ formulas, materials }: RawImport): RawQuantity[] {
  const formulaQuantities = formulas.flatMap(({ rows, total }) => [
    ...rows.map((row) => row.amount),
    total,
  ]);
  const materialQuantities = materials.flatMap(({ cells }) =>
    [cells.stock, cells.packSize, cells.price && splitPrice(cells.price).amountText].map((cell) =>
      cell ? splitQuantity(cell) : undefined,
    ),
  );
  return [...formulaQuantities, ...materialQuantities].filter((quantity) => quantity !== undefined);
}

function listSmallTexts({ formulas, materials }: RawImport): string[] {
  const rowTexts = formulas.flatMap(({ rows }) =>
    rows.flatMap(({ amount, dilutionText, percentText, shareText }) => [
      amount?.unit === '%' ? amount.text : undefined,
      dilutionText,
      percentText,
      shareText,
    ]),
  );
  const densityTexts = materials.map(({ cells }) => cells.density);
  return [...rowTexts, ...densityTexts].filter((text) => text !== undefined);
}

function matchesEveryTotal(formulas: RawFormula[], separator: DecimalSeparator): boolean {
  return formulas.every((formula) => {
    const { amounts, statedTotal } = resolveAmounts(formula, separator);
    return statedTotal === undefined || matchesTotal(sumAmounts(amounts), statedTotal);
  });
}

/** "1.250" is a scale reading, unless it stands among whole hundreds, where it may be 1,250. */
function isScaleReading({ text, unit }: RawQuantity, quantities: RawQuantity[]): boolean {
  const isWholeHundreds = (other: RawQuantity): boolean =>
    other.unit === unit && /^\d{3,}$/.test(other.text);
  return text.includes('.') && !quantities.some(isWholeHundreds);
}

/** Decides what "1,000" means from the stated totals, then from the other numbers. */
export function inferSeparator(rawImport: RawImport): InferredSeparator {
  if (rawImport.decimalSeparator) return { separator: rawImport.decimalSeparator };
  const quantities = listQuantities(rawImport);
  const ambiguousQuantities = quantities.filter(({ text }) => isAmbiguousNumber(text));
  const ambiguous =
    ambiguousQuantities.find(({ text }) => text.includes(',')) ?? ambiguousQuantities[0];
  if (!ambiguous) return { separator: '.' };

  const texts = quantities.map(({ text }) => text);
  const provenSeparators = findProvenSeparators(texts, listSmallTexts(rawImport));
  const matchingSeparators = DECIMAL_SEPARATORS.filter((separator) =>
    matchesEveryTotal(rawImport.formulas, separator),
  );
  const [separator] =
    [matchingSeparators, provenSeparators].find(({ length }) => length === 1) ?? [];
  if (separator) return { separator };
  if (provenSeparators.length === 0 && isScaleReading(ambiguous, quantities))
    return { separator: '.' };
  return { separator: '.', ambiguousText: ambiguous.text };
}
