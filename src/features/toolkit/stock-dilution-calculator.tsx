import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { calculateStockDilution } from '@/shared/formulation/toolkit';
import { SPACING } from '@/shared/theme/tokens';
import { ListCard } from '@/shared/ui/card';
import { Chip } from '@/shared/ui/chip';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { Row } from '@/shared/ui/layout';
import { useFormatter } from '@/shared/use-formatter';
import { massGramsSchema, stockStrengthSchema } from './calculator-schemas';
import { ResultCard, type CalculatorResult } from './result-card';
import { useCalculatorField } from './use-calculator-field';

const COMMON_STRENGTHS = [1, 5, 10, 20, 50];

export function StockDilutionCalculator(): ReactElement {
  const { formatGrams } = useFormatter();
  const neatGrams = useCalculatorField(0.25, massGramsSchema);
  const strength = useCalculatorField(10, stockStrengthSchema);

  function calculateResult(): CalculatorResult | undefined {
    if (neatGrams.value === undefined || strength.value === undefined) return undefined;
    const { stockGrams, solventGrams } = calculateStockDilution(neatGrams.value, strength.value);
    return {
      headline: `${formatGrams(stockGrams)} g`,
      fraction: strength.value / 100,
      details: [
        { label: 'Neat material', value: `${formatGrams(neatGrams.value)} g` },
        { label: 'Solvent in it', value: `${formatGrams(solventGrams)} g` },
      ],
    };
  }

  return (
    <>
      <ListCard>
        <DecimalRow label="Neat amount" unit="g" {...neatGrams.rowProps} />
        <DecimalRow label="Stock strength" unit="%" {...strength.rowProps} />
        <Row gap="xs" isWrapping style={styles.strengths}>
          {COMMON_STRENGTHS.map((percent) => (
            <Chip
              key={percent}
              label={`${percent}%`}
              isSelected={percent === strength.value}
              isFlexible
              onPress={() => strength.setValue(percent)}
            />
          ))}
        </Row>
      </ListCard>
      <ResultCard title="Stock to weigh" result={calculateResult()} />
    </>
  );
}

const styles = StyleSheet.create({
  strengths: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
