import type { Tier } from '@/shared/formulation/vocabulary';
import { trimSeparators } from '../extract-dilution';
import type { RawFormula, RawRow } from '../raw-import';
import { classifyLines, type Entry } from './classify-lines';
import { MAX_LINE_LENGTH } from './clean-lines';

type RowEntry = Extract<Entry, { kind: 'row' }>;

/** What stands in for an amount: "traces", "q.s.", "a dash", a range, a bound or a fraction. */
const MISSING_AMOUNT_PATTERN =
  /\b(?:traces?|q\.?s|a (?:few|dash|touch|drop))\b|\d-\d{1,2}\b|[?<~½¼¾]|\d\/\d/i;
/** A title that ends in a version or a year: "Rose trial 4", "Rose (2021)". */
const NUMBERED_TITLE_PATTERN =
  /\b(?:version|ver|v|trial|essai|mod|batch|formula|test|attempt|draft|experiment|take)\.? \d+$|\((?:18|19|20)\d\d\)$/i;

const MIN_SHARE_ROW_COUNT = 3;
/** "Cologne (100 g)". */
const ENCLOSED_AMOUNT_PATTERN = /^\D+\(\d[^()%]*\)$/;

function hasAmount(entry: Entry | undefined): entry is RowEntry {
  return entry?.kind === 'row' && entry.row.amount !== undefined;
}

/** `entry` comes before any row of its formula, and `nextEntry` follows it. */
function isTitle(entry: RowEntry, nextEntry: Entry | undefined): boolean {
  const { row, line } = entry;
  if (line.text.length > MAX_LINE_LENGTH || nextEntry === undefined) return false;
  if (line.isMarkdownHeading) return true;
  if (!row.amount) {
    const looksLikeRow = row.dilutionText !== undefined || MISSING_AMOUNT_PATTERN.test(line.text);
    return line.precedesBlankLine || !looksLikeRow;
  }
  if (row.amount.unit !== undefined) return false;
  if (NUMBERED_TITLE_PATTERN.test(line.text)) return true;
  if (nextEntry.kind === 'heading') return nextEntry.tier === 'Top';
  const precedesAmountFirstRows = hasAmount(nextEntry) && nextEntry.row.isAmountFirst === true;
  return line.precedesBlankLine && precedesAmountFirstRows && !row.isAmountFirst;
}

/** A name and a number that stand apart from the rows below, as in "Santal 33" or "Cologne (100 g)". */
function mayBeTitle({ row, line }: RowEntry, nextEntry: Entry | undefined): boolean {
  if (nextEntry === undefined || !row.amount) return false;
  if (
    ENCLOSED_AMOUNT_PATTERN.test(line.text) &&
    row.dilutionText === undefined &&
    row.percentText === undefined
  ) {
    return !ENCLOSED_AMOUNT_PATTERN.test(nextEntry.line.text);
  }
  if (!/^\D+ \d+$/.test(line.text)) return false;
  return (
    nextEntry.kind === 'heading' || (line.precedesBlankLine && !nextEntry.line.precedesBlankLine)
  );
}

/** Reads typed text. A title after a total starts another formula. */
export function readText(text: string): RawFormula[] {
  const entries = classifyLines(text);
  let formula: RawFormula = { name: '', notes: [], rows: [] };
  const formulas = [formula];
  let tier: Tier | undefined;

  function setTitle(name: string): void {
    if (formula.rows.length > 0) {
      formula = { name: '', notes: [], rows: [] };
      formulas.push(formula);
      tier = undefined;
    }
    if (formula.name === '') formula.name = trimSeparators(name);
    else formula.notes.push(name);
  }

  for (const [index, entry] of entries.entries()) {
    const nextEntry = entries[index + 1];
    if (entry.kind === 'title') setTitle(entry.name);
    if (entry.kind === 'note') formula.notes.push(entry.line.sourceText);
    if (entry.kind === 'heading') tier = entry.tier;
    if (entry.kind === 'total') formula.total = entry.total;
    if (entry.kind !== 'row') continue;

    const isFirstLine = formula.name === '' && formula.rows.length === 0 && tier === undefined;
    const startsFormula =
      entries[index - 1]?.kind === 'total' &&
      (hasAmount(nextEntry) || nextEntry?.kind === 'heading');
    if ((isFirstLine || startsFormula) && isTitle(entry, nextEntry)) {
      setTitle(entry.line.text);
      continue;
    }
    const row: RawRow = {
      ...entry.row,
      key: `${entry.line.lineNumber}.${index}`,
      sourceText: entry.line.sourceText,
      tier: entry.row.tier ?? tier,
      mayBeTitle: isFirstLine && mayBeTitle(entry, nextEntry),
    };
    formula.rows.push(row);
  }
  return formulas.filter(({ rows }) => rows.length > 0).map(reclassifyLeadingPercents);
}

/** A percentage before the amount is a dilution, unless every row has one: then they may be shares. */
function reclassifyLeadingPercents(formula: RawFormula): RawFormula {
  const mayBeShare = ({ dilutionText, diluentText, percentText }: RawRow): boolean =>
    dilutionText !== undefined && diluentText === undefined && percentText === undefined;
  if (formula.rows.length < MIN_SHARE_ROW_COUNT || !formula.rows.every(mayBeShare)) return formula;
  const rows = formula.rows.map((row) => ({
    ...row,
    dilutionText: undefined,
    percentText: row.dilutionText,
  }));
  return { ...formula, rows };
}
