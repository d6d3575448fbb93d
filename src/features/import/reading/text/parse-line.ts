import {
  extractMarkedDilution,
  extractNameDilution,
  hasLetters,
  trimSeparators,
} from '../extract-dilution';
import { findTier } from '../labels';
import { NUMBER_SOURCE } from '../parse-number';
import type { RawRow } from '../raw-import';
import { findSolvent, SOLVENT_SOURCE } from '../solvents';
import { MAX_LINE_LENGTH } from './clean-lines';
import { findAmount, type LineStyle, type Token } from './find-amount';

export type ParsedLine = Omit<RawRow, 'key' | 'sourceText'> & { isAmountFirst?: boolean };

const CAS_PATTERN = /[([]?(?:cas(?: no\.?|#|:)? ?)?\b(\d{2,7}-\d\d-\d)\b[)\]]?/i;
const PERCENT_PATTERN = new RegExp(String.raw`^[\s\-–—:=,;|]*[([]?(${NUMBER_SOURCE}) ?%[)\]]?`);
const TRAILING_PERCENT_PATTERN = new RegExp(
  String.raw`[([]?(?<![\d.,])(${NUMBER_SOURCE}) ?%[)\]]?$`,
);
/** A word of prose anywhere, an instruction at the start, or a preposition at the end. */
const SENTENCE_PATTERN =
  /\b(?:it|this|my|thanks|i(?= [a-z])|was|is|are|you|we|then|hours?|days|weeks?|months?|years?)\b|^(?:add|dilute|mix|use|let|makes?|posted|page)\b|\b(?:to|at|for|of|about|around|than|or|on|by)$/i;
const TIER_SUFFIX_PATTERN = / [([]((?:top|heart|mid|middle|base)(?: note)?)[)\]]/i;
/** "q.s. 100" is whatever fills the formula up to 100. */
const NO_AMOUNT_PATTERN = /[-–—:(]? ?\b(?:traces?$|q\.?s\.?p?\b.*)/i;

const UNREAD_NUMBER_PATTERNS = [
  // A ratio or a bound.
  /(?<!\d)\d ?[/:] ?\d|[<>~≈]/,
  // A dilution without its percent sign. The 50 of "Galaxolide 50 IPM" is part of a trade name.
  new RegExp(String.raw`@ ?\d| (?:1|5|10|20) (?:in )?(?:${SOLVENT_SOURCE})$`, 'i'),
  // A kitchen measure.
  /^(?:tsp|tbsp|teaspoons?|tablespoons?|cups?|lbs?|lit(?:re|er)s?)\b/i,
  // A second amount, or a second row on the line.
  /\d ?[-–—,;] \p{L}|\d ?(?:g|mg|ml|drops|pct|percent)\b/iu,
  /\p{L}{4}(?<!trans) \d{1,3}(?:[.,]\d+)? (?!fold)\p{L}{4}/iu,
];
/** A remark with a percentage or a ratio, or that is a number or looks like another row. */
const NUMERIC_REMARK_PATTERN = /%|\d:\d|^[\d.,]+$|^[A-Z].* [\d.,]+ ?(?:g|mg|ml|drops)?$/;
const MAX_NAME_WORD_COUNT = 10;

/** Reads one line as a row. A line that is not a row has no `amount`. */
export function parseLine(lineText: string, style: LineStyle): ParsedLine {
  if (lineText.length > MAX_LINE_LENGTH) return { name: '' };
  const casNumber = CAS_PATTERN.exec(lineText)?.[1];
  const { text, ...markedDilution } = extractMarkedDilution(
    lineText.replace(CAS_PATTERN, ' ').replace(TIER_SUFFIX_PATTERN, ''),
  );
  const suffixTier = findTier(TIER_SUFFIX_PATTERN.exec(lineText)?.[1] ?? '');
  const nameAndAmount = text.trim().replace(NO_AMOUNT_PATTERN, '');
  const token = findAmount(nameAndAmount, style);
  if (!token) return { name: trimSeparators(nameAndAmount), casNumber, ...markedDilution };

  const isAmountFirst = !hasLetters(token.before);
  const { nameText, percentTexts, remark } = isAmountFirst
    ? splitAmountFirst(token)
    : splitAmountLast(token);
  const { text: name, ...nameDilution } = extractNameDilution(nameText);
  if (isSentence(name)) return { name: lineText };

  const dilutionTexts = [markedDilution.dilutionText ?? [], nameDilution.dilutionText ?? []].flat();
  // Beside an amount in percent, or before a second percentage, a percentage is no share.
  const percentText = token.unit === '%' ? undefined : percentTexts.pop();
  dilutionTexts.push(...percentTexts);
  const tier = findTier(remark);
  const remarkDiluent = /^(?:in )?(.*)/i.exec(remark)?.[1] ?? '';
  const hasRemarkDiluent = findSolvent(remarkDiluent) !== undefined;
  const hasUnreadNumber =
    dilutionTexts.length > 1 ||
    hasUnreadNumberInName(name) ||
    NUMERIC_REMARK_PATTERN.test(remark) ||
    (isAmountFirst && /\d$/.test(trimSeparators(token.before)));
  return {
    name,
    amount: { text: token.text, unit: token.unit },
    dilutionText: dilutionTexts[0],
    diluentText:
      markedDilution.diluentText ??
      nameDilution.diluentText ??
      (hasRemarkDiluent ? remarkDiluent : undefined),
    percentText,
    tier: tier ?? suffixTier,
    casNumber,
    note: tier || hasRemarkDiluent ? undefined : remark,
    fault: hasUnreadNumber ? 'has another number that could not be read' : undefined,
    isAmountFirst,
  };
}

/** The number of a solvent, as in "Alcohol 190 proof", is its grade. */
function hasUnreadNumberInName(name: string): boolean {
  const bareName = name.replace(/\(.*\)/, '');
  return UNREAD_NUMBER_PATTERNS.some((pattern) => pattern.test(bareName)) && !findSolvent(name);
}

function isSentence(name: string): boolean {
  const bareName = name.replace(/\(.*\)/, '').trim();
  return SENTENCE_PATTERN.test(bareName) || bareName.split(' ').length > MAX_NAME_WORD_COUNT;
}

interface LineSegments {
  nameText: string;
  /** The percentages after the amount, in order. */
  percentTexts: string[];
  remark: string;
}

function takeLeadingPercents(text: string): { percentTexts: string[]; remainder: string } {
  const [phrase, percentText] = PERCENT_PATTERN.exec(text) ?? [];
  if (!phrase || !percentText) return { percentTexts: [], remainder: text };
  const { percentTexts, remainder } = takeLeadingPercents(text.slice(phrase.length));
  return { percentTexts: [percentText, ...percentTexts], remainder };
}

function getTextAfter({ after, isEnclosed }: Token): string {
  return isEnclosed ? after.replace(/^ ?[)\]]/, '') : after;
}

function cleanRemark(text: string): string {
  return trimSeparators(text.replace(/^\s*(?:\/\/|#)/, '')).replace(/^[([]([^()]*)[)\]]$/, '$1');
}

function splitAmountLast(token: Token): LineSegments {
  const { percentTexts, remainder } = takeLeadingPercents(getTextAfter(token));
  return {
    nameText: token.before.replace(/ [x×] $/, ''),
    percentTexts,
    remark: cleanRemark(remainder),
  };
}

function splitAmountFirst(token: Token): LineSegments {
  const { percentTexts, remainder } = takeLeadingPercents(`${token.before} ${getTextAfter(token)}`);
  const [body = '', ...remarks] = trimSeparators(remainder)
    .replace(/^(?:of|de|x) /i, '')
    .split(/ (?:[-–—#]|\/\/) (?=\D)/);
  const [phrase = '', trailingPercentText] = TRAILING_PERCENT_PATTERN.exec(body) ?? [];
  return {
    nameText: body.slice(0, body.length - phrase.length),
    percentTexts: trailingPercentText ? [...percentTexts, trailingPercentText] : percentTexts,
    remark: cleanRemark(remarks.join(' - ')),
  };
}
