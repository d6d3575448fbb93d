import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspaceField } from '@/data/workspace/use-query';
import type { Composition } from '@/shared/formulation/composition';
import { TARGET_KEY_BY_TIER } from '@/shared/formulation/records/settings';
import { calculateTierRatios, getBandStatus } from '@/shared/formulation/tier-ratios';
import { TIERS } from '@/shared/formulation/vocabulary';
import { getSheetHref } from '@/shared/routes';
import { SPACING } from '@/shared/theme/tokens';
import { TextButton } from '@/shared/ui/button';
import { Card, Divider } from '@/shared/ui/card';
import { Column, Row } from '@/shared/ui/layout';
import { Text } from '@/shared/ui/text';
import { TierBar } from './tier-bar';

export function PyramidCard({ composition }: { composition: Composition }): ReactElement {
  const { id: formulaId, isAccord } = composition.formula;
  const { targets } = useWorkspaceField('settings');
  const ratios = calculateTierRatios(composition);
  const bars = TIERS.map((tier) => ({
    tier,
    ratio: ratios[tier],
    band: isAccord ? undefined : targets[TARGET_KEY_BY_TIER[tier]],
  }));
  const deviations = bars.flatMap(({ tier, ratio, band }) => {
    const status = band ? getBandStatus(ratio, band) : 'inside';
    return status === 'inside' ? [] : `${tier} is ${status === 'below' ? 'light' : 'heavy'}`;
  });
  const summary = deviations.join(', ') || 'Every tier is on target';

  return (
    <Card style={styles.card}>
      <Column gap="md" style={styles.bars}>
        {bars.map((bar) => (
          <TierBar key={bar.tier} {...bar} />
        ))}
      </Column>
      <Divider />
      <Row>
        <Text variant="secondary" color="textMuted" isFlexible style={styles.summary}>
          {isAccord ? 'An accord has no tier targets' : summary}
        </Text>
        <TextButton
          label="Balance"
          icon={Scale}
          onPress={() => router.push(getSheetHref(formulaId, 'balance'))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: 0 },
  bars: { paddingBottom: SPACING.md },
  summary: { paddingVertical: SPACING.sm },
});
