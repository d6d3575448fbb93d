import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { TextButton } from '@/shared/ui/button';
import { Tag } from '@/shared/ui/tag';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useFormatter } from '@/shared/use-formatter';
import { formatShares } from '../format-shares';
import { openRowSheet } from '../formula-links';
import { CeilingBadge } from './ceiling-badge';
import type { RowEntry } from './list-entries';
import { LockButton } from './lock-button';
import { PartsField } from './parts-field';
import type { RowFocus } from './use-row-focus';

interface FormulaRowProps {
  entry: RowEntry;
  rowFocus: RowFocus;
  onToggleAccord(itemId: string): void;
}

// Each keystroke changes every row's share. The children take primitive props, so that only the
// share's text renders again.
export function FormulaRow({ entry, rowFocus, onToggleAccord }: FormulaRowProps): ReactElement {
  const formatter = useFormatter();
  const { row, overCeilingMaterials, isOpen } = entry;
  const { name } = row;
  const { id: itemId, formulaId, parts, locked, dilutionPercent } = row.item;
  return (
    <>
      <View style={styles.line}>
        <View style={styles.amount}>
          <Touchable
            accessibilityHint="Opens the row's options"
            onPress={() => openRowSheet(formulaId, itemId)}
            style={styles.label}
          >
            <View style={styles.title}>
              <Text variant="bodyMedium" style={styles.name}>
                {name}
              </Text>
              {dilutionPercent < 100 && (
                <Tag label={`${formatter.formatNumber(dilutionPercent)}%`} />
              )}
            </View>
            <Text variant="secondary" color="textMuted" isTabular>
              {formatShares(row, formatter)}
            </Text>
          </Touchable>
          <PartsField
            key={itemId}
            formulaId={formulaId}
            itemId={itemId}
            name={name}
            parts={parts}
            rowFocus={rowFocus}
          />
        </View>
        <LockButton formulaId={formulaId} itemId={itemId} name={name} isLocked={locked} />
      </View>
      {overCeilingMaterials.map((material) => (
        <CeilingBadge
          key={material.id}
          formulaId={formulaId}
          material={material}
          isInAccord={row.accord !== undefined}
        />
      ))}
      {row.accord && row.components.length > 0 && (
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
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs, gap: SPACING.xs },
  // Wraps, so that the field's error takes a line of its own.
  amount: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
  },
  label: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  disclosure: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, marginTop: -SPACING.sm },
});
