import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import type { MaterialDelta } from '@/shared/formulation/compare-compositions';
import { TIER_COLOR_NAMES } from '@/shared/theme/colors';
import { SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

const MAX_BAR_WIDTH = 44;
const MIN_BAR_WIDTH = 2;

interface DeltaRowProps {
  delta: MaterialDelta;
  /** The magnitude, in points, that fills a bar. */
  maxPoints: number;
}

export function DeltaRow({ delta, maxPoints }: DeltaRowProps): ReactElement {
  const formatter = useFormatter();
  const { material, a, b } = delta;
  const shares = `${formatter.formatAmount(a.neatShare)} → ${formatter.formatAmount(b.neatShare)}%`;
  const tierChange = describeTierChange(delta);
  const points = formatPoints(delta, formatter);
  const descriptions = [`${material.name}: ${points} points`, shares, tierChange];
  return (
    <View
      accessible
      role="group"
      aria-label={descriptions.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Row gap="md" align="flex-start">
        <Text variant="bodyMedium" isFlexible>
          {material.name}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {points}
        </Text>
      </Row>
      <Row>
        <Row isWrapping isFlexible>
          <Text variant="secondary" color="textMuted" isTabular>
            {shares}
          </Text>
          {tierChange !== undefined && (
            <Text variant="secondaryStrong" color="textMuted">
              {tierChange}
            </Text>
          )}
        </Row>
        <DeltaBar delta={delta} maxPoints={maxPoints} />
      </Row>
    </View>
  );
}

/** Two decimals, like shares of 1% and more. Traces and smaller differences get more digits. */
function formatPoints({ a, b, points }: MaterialDelta, formatter: NumberFormatter): string {
  if (points === 0) return formatter.formatFixed(0, 2);
  const magnitude = Math.abs(points);
  const needsMoreDigits = Math.max(a.neatShare, b.neatShare) < 1 || magnitude < 0.01;
  const digits = needsMoreDigits
    ? formatter.formatAmount(magnitude)
    : formatter.formatFixed(magnitude, 2);
  return `${points > 0 ? '+' : '−'}${digits}`;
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
      <View style={[styles.baseline, { backgroundColor: colors.surfaceVariant }]} />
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
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  track: { width: 2 * MAX_BAR_WIDTH, alignItems: 'center', justifyContent: 'center' },
  baseline: { position: 'absolute', width: '100%', height: 8, borderRadius: 3 },
  axis: { width: 1, height: 16 },
  bar: { position: 'absolute', height: 8, borderRadius: 3 },
  increase: { left: '50%' },
  decrease: { right: '50%' },
});
