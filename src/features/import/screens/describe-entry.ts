import type { NumberFormatter } from '@/shared/format/number-formatter';
import { materialSchema } from '@/shared/formulation/records/material';
import { SOLVENT_PROPERTIES } from '@/shared/formulation/vocabulary';
import type { ReviewMaterial, ReviewRow } from '../review/review';
import { quoteText } from './describe-problem';

const DISPOSAL_LABELS = {
  leftOut: 'Left out',
  note: 'Kept in the notes',
  title: 'Used as the name',
};

export function isUnread(entry: ReviewRow | ReviewMaterial): boolean {
  return 'fields' in entry
    ? !materialSchema.shape.name.safeParse(entry.name).success
    : entry.parts === undefined;
}

export function getEntryTitle(entry: ReviewRow | ReviewMaterial): string {
  if (isUnread(entry)) return entry.sourceText;
  return entry.solvent
    ? SOLVENT_PROPERTIES[entry.solvent].name
    : (entry.match.material?.name ?? entry.name);
}

function listRowDetails(row: ReviewRow, { formatNumber }: NumberFormatter): string[] {
  if (row.solvent) return ['Solvent'];
  const dilution = `${formatNumber(row.dilutionPercent)}% in ${SOLVENT_PROPERTIES[row.diluent].name}`;
  return row.dilutionPercent < 100 ? [dilution, row.tier] : [row.tier];
}

function listMaterialDetails({
  solvent,
  isRepeated,
  match,
  fields,
  tier,
}: ReviewMaterial): string[] {
  if (solvent) return ['Built in as a solvent, so not added'];
  if (isRepeated) return ['Listed twice, added once'];
  if (match.material) return ['Already in your materials'];
  return [fields.family ?? 'Other', tier, fields.casNumber ?? []].flat();
}

/** Returns the line under an entry's title: how it was read, or what became of it. */
export function describeEntry(
  entry: ReviewRow | ReviewMaterial,
  formatter: NumberFormatter,
): string {
  if (entry.disposal) return DISPOSAL_LABELS[entry.disposal];
  if (isUnread(entry)) return 'Not read';
  const details = 'fields' in entry ? listMaterialDetails(entry) : listRowDetails(entry, formatter);
  const source = getEntryTitle(entry) === entry.name ? [] : [`from ${quoteText(entry.name)}`];
  return [...details, ...source].join(' · ');
}
