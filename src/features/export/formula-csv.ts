import type { Composition } from '@/shared/formulation/composition';
import { SOLVENT_PROPERTIES } from '@/shared/formulation/vocabulary';
import { formatCsv } from './format-csv';
import { listExportRows, sumExportParts } from './list-export-rows';

export function formatFormulaCsv(composition: Composition): string {
  const { name, trialNumber, partsBasis } = composition.formula;
  const rows = listExportRows(composition);
  const totalParts = sumExportParts(rows);
  return formatCsv([
    [
      'Formula',
      'Trial',
      'Material',
      `Parts by ${partsBasis}`,
      'Share %',
      'Dilution %',
      'Diluent',
      'Tier',
      'CAS',
      'Row type',
    ],
    ...rows.map((row) => [
      name,
      trialNumber,
      row.name,
      row.parts,
      (totalParts > 0 ? (row.parts / totalParts) * 100 : 0).toFixed(2),
      row.dilutionPercent,
      row.dilutionPercent < 100 ? SOLVENT_PROPERTIES[row.diluent].name : '',
      row.tier,
      row.casNumber,
      row.tier ? 'Material' : 'Solvent',
    ]),
    [name, trialNumber, 'Total', totalParts, '', '', '', '', '', ''],
  ]);
}
