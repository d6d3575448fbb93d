import type { Composition } from '@/shared/formulation/composition';
import { SOLVENT_PROPERTIES, TIERS } from '@/shared/formulation/vocabulary';
import { listExportRows, sumExportParts, type ExportRow } from './list-export-rows';

/** Plain text for a message or a forum. Its second line tells the import to keep names as they are. */
export function formatFormulaText(composition: Composition): string {
  const { name, trialNumber, partsBasis } = composition.formula;
  const rows = listExportRows(composition);
  const sections = [...TIERS, undefined].flatMap((tier) => {
    const lines = rows.filter((row) => row.tier === tier).map(formatRow);
    return lines.length > 0 ? [[`${tier ?? 'Solvents'}:`, ...lines].join('\n')] : [];
  });
  return [
    `${joinLines(name)}\nTrial ${trialNumber}, parts by ${partsBasis}, from Mouillette`,
    ...sections,
    `Total ${sumExportParts(rows)}\n`,
  ].join('\n\n');
}

function formatRow({ name, parts, dilutionPercent, diluent }: ExportRow): string {
  const dilution = `${dilutionPercent}% in ${SOLVENT_PROPERTIES[diluent].name}`;
  return [joinLines(name), ...(dilutionPercent < 100 ? [dilution] : []), parts].join(' – ');
}

function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}
