import type { NumberFormatter } from '@/shared/format/number-formatter';
import type { ComposedRow } from '@/shared/formulation/composition';

/** "3.33%", followed by the neat share when the row holds a diluent: "3.33% · 0.333% neat". */
export function formatShares(row: ComposedRow, { formatAmount }: NumberFormatter): string {
  const share = formatAmount(row.share);
  const neatShare = formatAmount(row.neatShare);
  return neatShare === share || 'solvent' in row.item
    ? `${share}%`
    : `${share}% · ${neatShare}%\u00A0neat`;
}
