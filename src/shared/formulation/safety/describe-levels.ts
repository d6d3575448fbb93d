import type { NumberFormatter } from '../../format/number-formatter';
import type { SafetyLine } from './assess-safety';
import { getSignificantDecimals } from './describe-safety';

const TRACE_PERCENT = 0.001;
/** A level above this fraction of its limit is shown exactly, however small. */
const MAX_TRACE_LIMIT_FRACTION = 0.1;
const MAX_MAIN_SOURCE_COUNT = 3;
/** Of the largest source's level. */
const MIN_MAIN_SOURCE_FRACTION = 0.1;

/** "0.924%", or "<0.001%" for a trace that is far from its limit. */
export function formatLevel(line: SafetyLine, format: NumberFormatter): string {
  return isTrace(line)
    ? `<${format.formatNumber(TRACE_PERCENT)}%`
    : `${format.formatAmount(line.levelPercent)}%`;
}

/** "Litsea Oil 0.541%", "Lemon Oil 0.031%": all to the third significant digit of the largest. */
export function describeSources(sources: SafetyLine['sources'], format: NumberFormatter): string[] {
  const decimals = getSignificantDecimals(sources[0]?.levelPercent ?? 1, 3);
  return sources.map(
    ({ material, levelPercent }) =>
      `${material.name}\u00A0${format.formatNumber(levelPercent, decimals)}%`,
  );
}

/** "Litsea Oil 0.541% · 2 more". A sole source and the sources of a trace have no figures. */
export function summarizeSources(line: SafetyLine, format: NumberFormatter): string {
  const mainSources = listMainSources(line);
  const minorCount = line.sources.length - mainSources.length;
  const entries =
    line.sources.length === 1 || isTrace(line)
      ? mainSources.map(({ material }) => material.name)
      : describeSources(mainSources, format);
  if (minorCount > 0) entries.push(`${minorCount}\u00A0more`);
  return entries.join(' · ');
}

/** True when `summarizeSources` leaves a source out. */
export function hasMinorSources(line: SafetyLine): boolean {
  return listMainSources(line).length < line.sources.length;
}

function listMainSources({ sources }: SafetyLine): SafetyLine['sources'] {
  const minLevelPercent = (sources[0]?.levelPercent ?? 0) * MIN_MAIN_SOURCE_FRACTION;
  return sources
    .slice(0, MAX_MAIN_SOURCE_COUNT)
    .filter(({ levelPercent }) => levelPercent >= minLevelPercent);
}

function isTrace({ levelPercent, limitFraction }: SafetyLine): boolean {
  return levelPercent < TRACE_PERCENT && limitFraction < MAX_TRACE_LIMIT_FRACTION;
}
