import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MaterialDelta } from '@/shared/formulation/compare-compositions';
import { TIER_COLOR_NAMES } from '@/shared/theme/colors';
import { useColors } from '@/shared/theme/use-colors';
import { Column } from '@/shared/ui/layout';
import { listRowStyles } from '@/shared/ui/list-row';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

const MAX_BAR_WIDTH = 36;
const MIN_BAR_WIDTH = 2;
const POINTS_WIDTH = 60;
/** Above this text scale the bar gives its width to the text. */
const MAX_FONT_SCALE_WITH_BAR = 1.3;

interface DeltaRowProps {
  delta: MaterialDelta;
  /** The magnitude, in points, that fills a bar. */
  maxPoints: number;
}

export function DeltaRow({ delta, maxPoints }: DeltaRowProps): ReactElement {
  const { formatAmount } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { material, a, b, points } = delta;
  const name = material.name;
  const shares = `${formatAmount(a.neatShare)} → ${formatAmount(b.neatShare)}%`;
  const tierChange = describeTierChange(delta);
  const sign = points > 0 ? '+' : '−';
  const difference = `${points === 0 ? '' : sign}${formatAmount(Math.abs(points))}`;
  return (
    <View
      accessible
      role="group"
      aria-label={[`${name}: ${difference} points`, shares, tierChange].filter(Boolean).join(', ')}
      style={listRowStyles.row}
    >
      <Column isFlexible>
        <Text variant="bodyMedium">{name}</Text>
        <Text variant="secondary" color="textMuted" isTabular>
          {shares}
        </Text>
        {tierChange !== undefined && (
          <Text variant="captionStrong" color="textMuted">
            {tierChange}
          </Text>
        )}
      </Column>
      {fontScale <= MAX_FONT_SCALE_WITH_BAR && <DeltaBar delta={delta} maxPoints={maxPoints} />}
      <Text variant="bodyStrong" align="right" isTabular style={styles.points}>
        {difference}
      </Text>
    </View>
  );
}

function describeTierChange({ a, b }: MaterialDelta): string | undefined {
  if (a.tiers.length === 0) return 'Added';
  if (b.tiers.length === 0) return 'Removed';
  const tiersA = a.tiers.join(' + ');
  const tiersB = b.tiers.join(' + ');
  return tiersA === tiersB ? undefined : `${tiersA} → ${tiersB}`;
}

/** Grows right of the axis for an increase and left of it for a decrease. */
function DeltaBar({ delta: { a, b, points }, maxPoints }: DeltaRowProps): ReactElement {
  const colors = useColors();
  const tier = b.tiers[0] ?? a.tiers[0];
  const width = Math.max(MIN_BAR_WIDTH, (Math.abs(points) / maxPoints) * MAX_BAR_WIDTH);
  return (
    <View style={styles.track}>
      <View style={[styles.axis, { backgroundColor: colors.border }]} />
      {tier !== undefined && points !== 0 && (
        <View
          style={[
            styles.bar,
            points > 0 ? styles.increase : styles.decrease,
            { width, backgroundColor: colors[TIER_COLOR_NAMES[tier]] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { minWidth: POINTS_WIDTH },
  track: { width: 2 * MAX_BAR_WIDTH, alignItems: 'center', justifyContent: 'center' },
  axis: { width: 1, height: 22 },
  bar: { position: 'absolute', height: 8, borderRadius: 3 },
  increase: { left: '50%' },
  decrease: { right: '50%' },
});
