import type { Tier } from '@/shared/formulation/vocabulary';
import { hasLetters } from '../extract-dilution';
import { findTier, isNoteLine, isSectionLabel, isSubtotalLabel, isTotalLabel } from '../labels';
import type { RawQuantity } from '../raw-import';
import { isHeaderLine } from '../table/column-roles';
import { cleanLines, MAX_LINE_LENGTH, type Line } from './clean-lines';
import type { LineStyle } from './find-amount';
import { parseLine, type ParsedLine } from './parse-line';

type Content =
  | { kind: 'row'; row: ParsedLine }
  | { kind: 'heading'; tier?: Tier }
  | { kind: 'total'; total?: RawQuantity }
  | { kind: 'title'; name: string }
  | { kind: 'note' };

export type Entry = Content & { line: Line };

const DEFAULT_STYLE: LineStyle = { isAmountFirst: false, isAmountPercent: false };
const TITLE_PATTERN = /^(?:formula(?: name)?|name|title|recipe|perfume|fragrance) ?: *(\S.*)/i;
/** "Base: Vanillin 5" or "Base - Vanillin 5". Groups: the prefix and the remainder. */
const PREFIXED_LINE_PATTERN = /^([^:]+?)(?::| [-–—] )(.*)/;
/** Two numbers in the amount's position: "Rose 1 250", "Rose: 40 2" or "Rose 2.5 40". */
const SPLIT_NUMBER_PATTERN = /\p{L}{2} \d \d{3}\b|[-–—:\t] ?\d+\s+\d| \d+[.,]\d+\s+\d/u;

function isMajority<Value>(values: Value[], predicate: (value: Value) => unknown): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function detectStyle(lines: Line[]): LineStyle {
  // A line with a number at each end says nothing about the order.
  const rows = lines.flatMap(({ text }) => {
    const row = parseLine(text, DEFAULT_STYLE);
    const otherRow = parseLine(text, { ...DEFAULT_STYLE, isAmountFirst: true });
    return row.amount && row.isAmountFirst === otherRow.isAmountFirst ? row : [];
  });
  return {
    isAmountFirst: isMajority(rows, (row) => row.isAmountFirst),
    isAmountPercent: isMajority(rows, (row) => row.amount?.unit === '%'),
  };
}

/** "Bergamot 30, Lemon 20" is two rows, but only when each segment has a name and an amount. */
function parseRows(text: string, style: LineStyle): ParsedLine[] {
  const segments = text.split(/[,;+] /);
  const rows = segments.length > 1 ? segments.map((segment) => parseLine(segment, style)) : [];
  const isList = rows.length > 1 && rows.every(({ name, amount }) => amount && hasLetters(name));
  // In "Ambroxan 2 g, 10% DPG" the second segment is the dilution.
  const hasOneUnit = new Set(rows.map(({ amount }) => amount?.unit === '%')).size === 1;
  return isList && hasOneUnit ? rows : [parseLine(text, style)];
}

function classifyText(text: string, style: LineStyle): Content[] {
  if (text.length > MAX_LINE_LENGTH) return [{ kind: 'row', row: { name: '' } }];
  const titleName = TITLE_PATTERN.exec(text)?.[1];
  if (titleName) return [{ kind: 'title', name: titleName }];
  if (isNoteLine(text)) return [{ kind: 'note' }];
  if (isSectionLabel(text) || isHeaderLine(text)) return [{ kind: 'heading' }];

  const tier = findTier(text) ?? findTier(text.replace(/\([^()]*\)/, ''));
  if (tier) return [{ kind: 'heading', tier }];

  const [, prefix = '', remainder = ''] = PREFIXED_LINE_PATTERN.exec(text) ?? [];
  const prefixTier = findTier(prefix);
  const inlineRows = prefixTier || isSectionLabel(prefix) ? parseRows(remainder.trim(), style) : [];
  if (inlineRows.some(({ name }) => hasLetters(name))) {
    const contents = inlineRows.map((row): Content => ({ kind: 'row', row }));
    return [{ kind: 'heading', tier: prefixTier }, ...contents];
  }
  return parseRows(text, style).flatMap(classifyRow);
}

function classifyRow(row: ParsedLine): Content[] {
  const label = row.name.replace(/\([^()]*\)/, '');
  if (isSubtotalLabel(label)) return [];
  if (isTotalLabel(label)) return [{ kind: 'total', total: row.amount }];
  const tier = findTier(label);
  if (!tier) return [{ kind: 'row', row }];
  // "Top notes 30" and "Top: 30%" state a tier's subtotal, but "Base 30" may be a pre-mixed base.
  if (/note/i.test(label) || row.amount?.unit === '%') return [{ kind: 'heading', tier }];
  return [{ kind: 'row', row: { ...row, fault: 'could be a heading or a material' } }];
}

/** Flags "Rose 5 - 10" and "Rose 1 250", and "Rose 40 2.5" when most rows have two numbers. */
function flagNumberedNames(entries: Entry[]): Entry[] {
  const rowEntries = entries.filter((entry) => entry.kind === 'row' && entry.row.amount);
  const hasTwoNumbers = (entry: Entry): boolean =>
    entry.kind === 'row' && /\s\d+(?:[.,]\d+)?$/.test(entry.row.name);
  const isDashStyle = isMajority(rowEntries, ({ line }) => /\D [-–—] /.test(line.text));
  const isTwoColumnStyle = rowEntries.length > 2 && isMajority(rowEntries, hasTwoNumbers);
  return entries.map((entry) => {
    if (entry.kind !== 'row' || !hasTwoNumbers(entry)) return entry;
    const { text } = entry.line;
    const [, lowerBound, upperBound] = /(\d+) [-–—] (\d+)/.exec(text) ?? [];
    const isRange =
      Number(lowerBound) <= Number(upperBound) &&
      (!isDashStyle || /[-–—:] [\d.,]+ [-–—] /.test(text));
    const isSplitNumber = SPLIT_NUMBER_PATTERN.test(text);
    if (!isRange && !isSplitNumber && !isTwoColumnStyle) return entry;
    return { ...entry, row: { ...entry.row, fault: 'has two numbers that could be the amount' } };
  });
}

/** A last line that holds only a number is the total. */
function markBareTotal(entries: Entry[]): Entry[] {
  const last = entries.at(-1);
  if (last?.kind !== 'row' || last.row.name !== '' || !last.row.amount) return entries;
  if (entries.some(({ kind }) => kind === 'total')) return entries;
  return [...entries.slice(0, -1), { kind: 'total', total: last.row.amount, line: last.line }];
}

export function classifyLines(text: string): Entry[] {
  const lines = cleanLines(text);
  const style = detectStyle(lines);
  const entries = lines.flatMap((line) =>
    classifyText(line.text, style).map((content) => ({ ...content, line })),
  );
  return markBareTotal(flagNumberedNames(entries));
}
