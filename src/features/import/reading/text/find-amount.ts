import { hasLetters } from '../extract-dilution';
import { NUMBER_SOURCE } from '../parse-number';
import type { RawQuantity } from '../raw-import';
import { findUnit, UNIT_SOURCE } from '../units';

/** How most lines of the text are written. It decides the lines that can be read two ways. */
export interface LineStyle {
  isAmountFirst: boolean;
  isAmountPercent: boolean;
}

export interface Token extends RawQuantity {
  before: string;
  after: string;
  isEnclosed: boolean;
}

// A space groups thousands only where it cannot follow a number in a name: "1 000", "Rose: 1 250".
const SPACED_NUMBER_SOURCE = String.raw`(?:(?<=^|[-–—:=\t] ?|total )[1-9]\d{0,2} \d{3}|[1-9]\d{0,2} 0\d\d)(?:[.,]\d+)?`;

// The lookarounds leave out digits that belong to a name or a range: "1,8-Cineole", "C-12", "5-10".
const TOKEN_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d.,#/°+<>~≈'’-]|\d:)(${SPACED_NUMBER_SOURCE}|${NUMBER_SOURCE})` +
    String.raw`(?:[ \t]*(%)|(?:[ \t]*(${UNIT_SOURCE})\.?)?(?![\p{L}\d/°'’+-]|[.,:]\d| ?%))`,
  'giu',
);

/** What may follow a trailing amount: the line's end, a separator, a remark, a diluent or a percentage. */
const AFTER_AMOUNT_PATTERN = new RegExp(
  String.raw`^[)\]]? *(?:$|[-–—:=,;|([#\t]|\/\/|in |${NUMBER_SOURCE} ?%)`,
);

/** The carbon count of "Aldehyde C 12" and the number of "Rose no 5" are not amounts. */
const NUMBERED_NAME_PATTERN = /(?:(?:aldehyde|alcohol) c|\bno\.?|n°) $/i;

function listTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap((match) => {
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + match[0].length);
    const isEnclosed = /[([] ?$/.test(before) && /^ ?[)\]]/.test(after);
    const isInRemark = !isEnclosed && /\([^()]*$/.test(before) && /^[^()]*\)/.test(after);
    const unit = findUnit(match[2] ?? match[3] ?? '');
    if (isInRemark || (!unit && NUMBERED_NAME_PATTERN.test(before))) return [];
    return [{ text: match[1] ?? '', unit, before, after, isEnclosed }];
  });
}

/** Among tokens of one kind, picks the one that starts the line or that follows the name. */
function selectByPosition(tokens: Token[], { isAmountFirst }: LineStyle): Token | undefined {
  const unenclosedTokens = tokens.filter((token) => !token.isEnclosed);
  const candidates = unenclosedTokens.length > 0 ? unenclosedTokens : tokens;
  const leadingToken = candidates.find(({ before }) => !hasLetters(before));
  const trailingToken = candidates
    .filter(({ before, after }) => hasLetters(before) && AFTER_AMOUNT_PATTERN.test(after))
    .pop();
  return isAmountFirst ? (leadingToken ?? trailingToken) : (trailingToken ?? leadingToken);
}

/** A number with a unit outranks a bare number, which outranks a percentage. */
export function findAmount(text: string, style: LineStyle): Token | undefined {
  const tokens = listTokens(text);
  const measuredTokens = tokens.filter(({ unit }) => unit && unit !== '%');
  const unenclosedMeasuredToken = measuredTokens.find((token) => !token.isEnclosed);
  if (unenclosedMeasuredToken) return unenclosedMeasuredToken;

  const bareToken = selectByPosition(
    tokens.filter(({ unit }) => !unit),
    style,
  );
  const percentToken = selectByPosition(
    tokens.filter(({ unit }) => unit === '%'),
    style,
  );
  // Among percentages, "Calone 1951 2%" is 2% of Calone 1951.
  const edgeToken = style.isAmountFirst ? tokens[0] : tokens.at(-1);
  if (style.isAmountPercent && percentToken === edgeToken) return percentToken;
  return bareToken ?? measuredTokens[0] ?? percentToken;
}
