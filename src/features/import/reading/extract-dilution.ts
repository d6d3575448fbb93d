import { isPlaceholder } from './labels';
import { NUMBER_SOURCE } from './parse-number';
import type { RawRow } from './raw-import';
import { SOLVENT_SOURCE, UNSUPPORTED_DILUENT_SOURCE } from './solvents';

type Dilution = Pick<RawRow, 'dilutionText' | 'diluentText'>;

/** `text` is what is left of the input. */
type Extraction = Dilution & { text: string };

/** A solvent's name and its optional grade, as in "ethanol 96%". */
const DILUENT_SOURCE = String.raw`(?:${SOLVENT_SOURCE}|${UNSUPPORTED_DILUENT_SOURCE})(?: ?9\d ?[%°])?(?![a-z])\.?`;
const PREFIX_SOURCE = String.raw`@|\bat\b|\bdil(?:ution|uted|\.)?(?: to| at|:)?`;
const SUFFIX_SOURCE = String.raw`(?:dil(?:ution|uted)?|sol(?:ution|n)?|w\/w)(?![a-z])\.?`;

/** Groups: prefix, number, suffix, preposition, known diluent, any other diluent after "in". */
const PERCENT_PHRASE_PATTERN = new RegExp(
  String.raw`(${PREFIX_SOURCE})? ?(?<![\d.,<>])(${NUMBER_SOURCE}) ?%(?: ?(${SUFFIX_SOURCE}))?` +
    String.raw`(?:[ ,/)(]{0,3}((?:in|en|dans) )?(${DILUENT_SOURCE})| in ([a-z]+(?: [a-z]+)?))?`,
  'gi',
);
/** A percentage that starts the name (group 1), or ends it or precedes its last remark (group 2). */
const EDGE_PERCENT_PATTERN = new RegExp(
  String.raw`^[([]?(${NUMBER_SOURCE}) ?%[)\]]?|[([]?(?<![\d.,<>])(${NUMBER_SOURCE}) ?%[)\]]?(?=(?: \([^()]*\))?$)`,
);
const TRAILING_DILUENT_PATTERN = new RegExp(String.raw` \(?in (${DILUENT_SOURCE})\)?$`, 'i');
const NEAT_PATTERN = /[ ,]+[([]?(?:neat|undiluted)[)\]]?$/i;

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** Removes the separators and spaces around a name. */
export function trimSeparators(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^[ \-–—:=,;|→]+|[ \-–—:=,;|→([]+$/g, '')
    .trim();
}

function removeRange(text: string, startIndex: number, endIndex: number): string {
  const removedText = text.slice(startIndex, endIndex);
  let before = text.slice(0, startIndex);
  let after = text.slice(endIndex);
  if (removedText.includes(')')) before = before.replace(/\( ?$/, '');
  if (removedText.includes('(')) after = after.replace(/^ ?\)/, '');
  return `${before} ${after}`.replace(/[([] *[)\]]/, ' ').replace(/ +/g, ' ');
}

/** Extracts a percentage that words mark as a dilution: "10% in DPG", "@ 10%", "10% solution". */
export function extractMarkedDilution(text: string): Extraction {
  if (!text.includes('%')) return { text };
  for (const match of text.matchAll(PERCENT_PHRASE_PATTERN)) {
    const [phrase, prefix, dilutionText, suffix, preposition, knownDiluent, otherDiluent] = match;
    // In "80% ethanol" the percentage is the solvent's amount.
    const isDiluentNamed = knownDiluent && (preposition || hasLetters(text.slice(0, match.index)));
    if (prefix || suffix || isDiluentNamed || otherDiluent) {
      return {
        text: removeRange(text, match.index, match.index + phrase.length),
        dilutionText,
        diluentText: knownDiluent?.replace(/\.$/, '') ?? otherDiluent,
      };
    }
  }
  return { text };
}

/** Extracts the dilution from a name that holds no amount: "Ambroxan (10%)", "10% Ambroxan". */
export function extractNameDilution(name: string): Extraction {
  const marked = extractMarkedDilution(name);
  let text = trimSeparators(marked.text);
  let { dilutionText } = marked;

  const edgeMatch = dilutionText === undefined ? EDGE_PERCENT_PATTERN.exec(text) : null;
  if (edgeMatch) {
    dilutionText = edgeMatch[1] ?? edgeMatch[2];
    text = trimSeparators(
      removeRange(text, edgeMatch.index, edgeMatch.index + edgeMatch[0].length),
    );
  }
  return {
    text: trimSeparators(text.replace(TRAILING_DILUENT_PATTERN, '').replace(NEAT_PATTERN, '')),
    dilutionText,
    diluentText: marked.diluentText ?? TRAILING_DILUENT_PATTERN.exec(text)?.[1],
  };
}

/** Returns the dilution when `cell` holds nothing else: "10% in DPG", but not "harsh above 10%". */
export function findWholeDilution(cell: string): Dilution | undefined {
  if (!cell.includes('%')) return undefined;
  const { text, dilutionText, diluentText } = extractMarkedDilution(`dilution ${cell}`);
  const isWhole = dilutionText !== undefined && /^(?:dilution)?$/.test(text.trim());
  return isWhole ? { dilutionText, diluentText } : undefined;
}

/** Reads a dilution cell: "10", "10%", "10% in DPG", "neat". */
export function readDilutionCell(cell: string): Dilution {
  if (/^(?:neat|pure?|undiluted)$/i.test(cell)) return { dilutionText: '100' };
  if (isPlaceholder(cell)) return {};
  return findWholeDilution(cell) ?? { dilutionText: cell.replace(/\s?%$/, '') };
}
