import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { TextButton } from '@/shared/ui/button';
import { CardSegment } from '@/shared/ui/card';
import { useFormatter } from '@/shared/use-formatter';
import { useOpenComposition } from '../composition-context';
import { formatShares } from '../format-shares';
import { CeilingBadge } from './ceiling-badge';
import type { RowEntry } from './list-entries';
import { LockButton } from './lock-button';
import { PartsField } from './parts-field';
import { RowLabel, SharesTextContext } from './row-label';
import type { RowFocus } from './use-row-focus';

interface FormulaRowProps {
  entry: RowEntry;
  rowFocus: RowFocus;
  onToggleAccord(itemId: string): void;
}

// `row` is new after every edit. The children take primitives, so an unchanged row skips them.
export function FormulaRow({
  entry,
  rowFocus,
  onToggleAccord,
}: FormulaRowProps): ReactElement | null {
  const formatter = useFormatter();
  const row = useOpenComposition().rows.find(({ item }) => item.id === entry.key);
  // The list keeps a removed row's cell for reuse.
  if (!row) return null;

  const { overCeilingMaterials, isOpen, isFirst, isLast } = entry;
  const { name } = row;
  const { id: itemId, formulaId, parts, locked, dilutionPercent } = row.item;
  const isAccord = row.accord !== undefined;
  const canOpen = isAccord && row.components.length > 0;
  const identity = { formulaId, itemId, name };
  const ceilingBadges =
    overCeilingMaterials.length > 0 &&
    overCeilingMaterials.map((material) => (
      <CeilingBadge
        key={material.id}
        formulaId={formulaId}
        material={material}
        isInAccord={isAccord}
      />
    ));

  return (
    <SharesTextContext value={formatShares(row, formatter)}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <View style={styles.line}>
          <View style={styles.amount}>
            <RowLabel {...identity} dilutionPercent={dilutionPercent} />
            <PartsField key={itemId} {...identity} parts={parts} rowFocus={rowFocus} />
          </View>
          <LockButton {...identity} isLocked={locked} />
        </View>
        {ceilingBadges}
        {canOpen && (
          <View style={styles.disclosure}>
            <TextButton
              label={isOpen ? 'Hide what it brings' : 'What it brings'}
              accessibilityLabel={`${isOpen ? 'Hide' : 'Show'} what ${name} brings`}
              icon={isOpen ? ChevronUp : ChevronDown}
              color="accent"
              onPress={() => onToggleAccord(itemId)}
            />
          </View>
        )}
      </CardSegment>
    </SharesTextContext>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  // Wraps, so that the field's error takes a line of its own.
  amount: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  disclosure: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, marginTop: -SPACING.sm },
});
