import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Batch } from '@/shared/formulation/batch';
import type { FormulaHeader } from '@/shared/formulation/records/formula';
import { SOLVENT_PROPERTIES } from '@/shared/formulation/vocabulary';
import { SPACING } from '@/shared/theme/tokens';
import { useHasLargeText } from '@/shared/theme/use-has-large-text';
import { Card, ListCard } from '@/shared/ui/card';
import { Row } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { Stat } from '@/shared/ui/stat';
import { useFormatter } from '@/shared/use-formatter';

interface BatchMassesProps {
  formula: FormulaHeader;
  batch: Batch;
}

export function BatchMasses({ formula, batch }: BatchMassesProps): ReactElement {
  const { formatGrams, formatCarrierGrams } = useFormatter();
  const cardStyle = [styles.card, useHasLargeText() && styles.fullWidth];
  return (
    <Row gap="md" align="stretch" isWrapping>
      <Card style={cardStyle}>
        <Stat label="Concentrate" value={`${formatGrams(batch.concentrateGrams)} g`} />
      </Card>
      {batch.carrierGrams > 0 && (
        <Card style={cardStyle}>
          <Stat
            label={SOLVENT_PROPERTIES[formula.carrier].name}
            value={`${formatCarrierGrams(batch.carrierGrams)} g`}
          />
        </Card>
      )}
    </Row>
  );
}

export function BatchStrengthSection({ batch }: { batch: Batch }): ReactElement {
  const { formatFixed, formatAmount, formatCarrierGrams } = useFormatter();
  const formatPercent = (percent: number): string =>
    `${percent < 1 ? formatAmount(percent) : formatFixed(percent, 1)}%`;
  return (
    <Section title="Finished batch">
      <ListCard>
        <ListRow title="Total mass" value={`${formatCarrierGrams(batch.totalGrams)} g`} />
        <ListRow title="Concentrate by weight" value={formatPercent(batch.concentratePercent)} />
        <ListRow title="Neat aromatics by weight" value={formatPercent(batch.aromaticsPercent)} />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: SPACING.md },
  fullWidth: { minWidth: '100%' },
});
