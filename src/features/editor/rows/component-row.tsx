import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RowComponent } from '@/shared/formulation/composition';
import { SPACING } from '@/shared/theme/tokens';
import { TierDot } from '@/shared/ui/color-dot';
import { Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

/** One material that an accord row brings, with its neat share of the whole formula. */
export function ComponentRow({ component }: { component: RowComponent }): ReactElement {
  const { material, tier, neatShare } = component;
  const share = `${useFormatter().formatAmount(neatShare)}%`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${material.name}, ${tier}, ${share}`}
      style={styles.row}
    >
      <TierDot tier={tier} />
      <Text variant="secondary" isFlexible>
        {material.name}
      </Text>
      <Text variant="secondary" color="textMuted" isTabular>
        {`${tier} · ${share}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.xl, paddingRight: SPACING.lg, paddingVertical: SPACING.sm },
});
