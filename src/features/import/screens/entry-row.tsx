import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatMoney } from '@/data/workspace/use-format-money';
import { Icon } from '@/shared/ui/icon';
import { Column } from '@/shared/ui/layout';
import { listRowStyles } from '@/shared/ui/list-row';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';
import type { SuggestMaterial } from '../matching/suggest-material';
import type { ReviewMaterial, ReviewRow } from '../review/review';
import { describeEntry, getEntryTitle, isUnread } from './describe-entry';

interface EntryRowProps {
  entry: ReviewRow | ReviewMaterial;
  suggestMaterial: SuggestMaterial;
  pricedGrams: number;
  onPress(): void;
}

function isNewMaterial(entry: ReviewRow | ReviewMaterial): boolean {
  const isRepeated = 'isRepeated' in entry && entry.isRepeated;
  return !(
    entry.match.material ||
    entry.solvent ||
    entry.disposal ||
    isRepeated ||
    isUnread(entry)
  );
}

function EntryStatus({ entry }: Pick<EntryRowProps, 'entry'>): ReactElement | null {
  if (entry.disposal) return null;
  if (entry.fault || entry.match.isGradeAssumed) return <Tag label="Check" tone="warning" />;
  return isNewMaterial(entry) ? (
    <Tag label="New" />
  ) : (
    <Icon icon={Check} color="success" size={18} />
  );
}

function InventoryLine({
  material,
  pricedGrams,
}: {
  material: ReviewMaterial;
  pricedGrams: number;
}): ReactElement | null {
  const { formatNumber } = useFormatter();
  const formatMoney = useFormatMoney();
  const { price, inventory } = material;
  const details = [
    price && `${formatMoney(price.amount)} for ${formatNumber(price.grams ?? pricedGrams, 3)} g`,
    typeof inventory.stockGrams === 'number' && `${formatNumber(inventory.stockGrams, 3)} g left`,
    inventory.supplier,
  ].filter(Boolean);
  if (details.length === 0) return null;
  return (
    <Text variant="secondary" color="textMuted">
      {details.join(' · ')}
    </Text>
  );
}

export function EntryRow({
  entry,
  suggestMaterial,
  pricedGrams,
  onPress,
}: EntryRowProps): ReactElement {
  const formatter = useFormatter();
  const suggestion = isNewMaterial(entry) ? suggestMaterial(entry.name) : undefined;
  const row = 'fields' in entry || entry.disposal ? undefined : entry;
  return (
    <Touchable onPress={onPress} style={listRowStyles.row}>
      <Column isFlexible>
        <Text variant="bodyMedium" color={entry.disposal ? 'textMuted' : 'text'} numberOfLines={3}>
          {getEntryTitle(entry)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {describeEntry(entry, formatter)}
        </Text>
        {'fields' in entry && !entry.disposal && !entry.solvent && (
          <InventoryLine material={entry} pricedGrams={pricedGrams} />
        )}
        {suggestion && (
          <Text variant="secondary" color="accent">
            Similar to {suggestion.name}
          </Text>
        )}
      </Column>
      <EntryStatus entry={entry} />
      {row && (
        <Column align="flex-end" style={styles.amount}>
          <Text variant="bodyStrong" isTabular>
            {row.parts === undefined ? '–' : formatter.formatNumber(row.parts)}
            {row.parts !== undefined && row.unit && row.unit !== 'parts' && (
              <Text variant="secondary" color="textMuted">
                {row.unit === '%' ? '%' : ` ${row.unit}`}
              </Text>
            )}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: 40 } });
