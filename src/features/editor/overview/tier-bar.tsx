import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getBandStatus } from '@/shared/formulation/tier-ratios';
import type { Tier } from '@/shared/formulation/vocabulary';
import { TIER_COLOR_NAMES } from '@/shared/theme/colors';
import { RADIUS } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { TierDot } from '@/shared/ui/color-dot';
import { Row } from '@/shared/ui/layout';
import { Meter } from '@/shared/ui/meter';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

const INSIDE_COLORS = { text: 'success', fill: 'successFill', band: 'successSurface' } as const;
const OUTSIDE_COLORS = { text: 'warning', fill: 'warningFill', band: 'warningSurface' } as const;

/** In points at the default text size, so that the three bars line up. */
const COLUMN_WIDTHS = { tier: 40, ratio: 48, band: 40 };

interface TierBarProps {
  tier: Tier;
  ratio: number;
  /** Without a band, the ratio is not judged. */
  band: [minimum: number, maximum: number] | undefined;
}

export function TierBar({ tier, ratio, band }: TierBarProps): ReactElement {
  const colors = useColors();
  const { formatFixed, formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const status = band && getBandStatus(ratio, band);
  const statusColors = status === 'inside' ? INSIDE_COLORS : OUTSIDE_COLORS;
  const ratioText = `${formatFixed(ratio, 1)}%`;
  const bandText = band && `${formatNumber(band[0])}–${formatNumber(band[1])}`;
  const judgement = band ? `, ${status} its target of ${bandText}%` : '';

  return (
    <Row accessible role="img" aria-label={`${tier} ${ratioText}${judgement}`} isWrapping>
      <TierDot tier={tier} />
      <Text variant="secondaryMedium" style={{ minWidth: COLUMN_WIDTHS.tier * fontScale }}>
        {tier}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {band && (
          <View
            style={[
              styles.band,
              { left: `${band[0]}%`, width: `${band[1] - band[0]}%` },
              {
                backgroundColor: colors[statusColors.band],
                borderColor: colors[statusColors.fill],
              },
            ]}
          />
        )}
        <Meter
          fraction={ratio / 100}
          color={band ? statusColors.fill : TIER_COLOR_NAMES[tier]}
          hasTrack={false}
        />
      </View>
      <Text
        variant="secondaryStrong"
        color={band ? statusColors.text : 'text'}
        align="right"
        isTabular
        style={{ minWidth: COLUMN_WIDTHS.ratio * fontScale }}
      >
        {ratioText}
      </Text>
      {band && (
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          isTabular
          style={{ minWidth: COLUMN_WIDTHS.band * fontScale }}
        >
          {bandText}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minWidth: 56, height: 14, justifyContent: 'center', borderRadius: RADIUS.pill },
  band: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderRightWidth: 1 },
});
