import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { bandLimitSchema } from '@/shared/formulation/records/settings';
import type { Tier } from '@/shared/formulation/vocabulary';
import { TIER_COLOR_NAMES } from '@/shared/theme/colors';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useColors } from '@/shared/theme/use-colors';
import { TierDot } from '@/shared/ui/color-dot';
import { DecimalInput } from '@/shared/ui/decimal-input';
import { FieldError } from '@/shared/ui/field-frame';
import { Column, Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { useNumberField } from '@/shared/ui/use-autosave-field';

const NAME_WIDTH = 46;
const FIELD_WIDTH = 58;

interface TierBandRowProps {
  tier: Tier;
  band: [number, number];
  onChange(band: [number, number], mergeKey: string): void;
}

export function TierBandRow({
  tier,
  band: [minimum, maximum],
  onChange,
}: TierBandRowProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const minimumField = useNumberField({
    value: minimum,
    schema: bandLimitSchema,
    onSave: (value, mergeKey) => onChange([value, maximum], mergeKey),
  });
  const maximumField = useNumberField({
    value: maximum,
    schema: bandLimitSchema,
    onSave: (value, mergeKey) => onChange([minimum, value], mergeKey),
  });
  const isReversed = minimum > maximum;
  const bandStyle = {
    left: `${minimum}%`,
    width: `${Math.max(0, maximum - minimum)}%`,
    backgroundColor: colors[TIER_COLOR_NAMES[tier]],
  } as const;
  return (
    <Column gap="xs" style={styles.row}>
      <Row isWrapping>
        <TierDot tier={tier} />
        <Text variant="bodyMedium" style={{ minWidth: NAME_WIDTH * fontScale }}>
          {tier}
        </Text>
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View style={[styles.band, bandStyle]} />
        </View>
        <Row>
          <DecimalInput
            label={`${tier} minimum`}
            width={FIELD_WIDTH}
            isInvalid={isReversed || minimumField.error !== undefined}
            {...minimumField.inputProps}
          />
          <Text color="textMuted">–</Text>
          <DecimalInput
            label={`${tier} maximum`}
            width={FIELD_WIDTH}
            isInvalid={isReversed || maximumField.error !== undefined}
            {...maximumField.inputProps}
          />
        </Row>
      </Row>
      <FieldError message={minimumField.error ?? maximumField.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },

  track: { flex: 1, minWidth: SPACING.xl, borderRadius: RADIUS.pill, overflow: 'hidden' },
  band: { height: 8, minWidth: 2, borderRadius: RADIUS.pill },
});
