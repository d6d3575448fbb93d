import { useState, type ReactElement } from 'react';
import { createRangeSchema } from '@/shared/formulation/records/field-schemas';
import { materialSchema } from '@/shared/formulation/records/material';
import { calculateFlaconYield } from '@/shared/formulation/toolkit';
import type { Grade } from '@/shared/formulation/vocabulary';
import { ListCard } from '@/shared/ui/card';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { GRADE_OPTIONS } from '@/shared/ui/options';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { useFormatter } from '@/shared/use-formatter';
import { massGramsSchema } from './calculator-schemas';
import { ResultCard, type CalculatorResult } from './result-card';
import { useCalculatorField } from './use-calculator-field';

// Wider than a formula's bottle, so that sample vials can be counted too.
const bottleMlSchema = createRangeSchema(0.5, 1000);

export function FlaconYieldCalculator(): ReactElement {
  const { formatCount, formatGrams } = useFormatter();
  const stockGrams = useCalculatorField(100, massGramsSchema);
  const bottleMl = useCalculatorField(50, bottleMlSchema);
  const specificGravity = useCalculatorField(0.95, materialSchema.shape.specificGravity);
  const [grade, setGrade] = useState<Grade>('EDP');

  function calculateResult(): CalculatorResult | undefined {
    if (stockGrams.value === undefined || !bottleMl.value || !specificGravity.value)
      return undefined;
    const { bottleCount, gramsPerBottle, leftoverGrams } = calculateFlaconYield({
      stockGrams: stockGrams.value,
      bottleMl: bottleMl.value,
      specificGravity: specificGravity.value,
      grade,
    });
    return {
      headline: formatCount(bottleCount, 'bottle'),
      fraction: stockGrams.value > 0 ? 1 - leftoverGrams / stockGrams.value : 0,
      details: [
        { label: 'Per bottle', value: `${formatGrams(gramsPerBottle)} g` },
        { label: 'Left over', value: `${formatGrams(leftoverGrams)} g` },
      ],
    };
  }

  return (
    <>
      <ListCard>
        <DecimalRow label="Concentrate in stock" unit="g" {...stockGrams.rowProps} />
        <DecimalRow label="Bottle volume" unit="mL" {...bottleMl.rowProps} />
        <DecimalRow label="Average specific gravity" {...specificGravity.rowProps} />
      </ListCard>
      <SegmentedControl label="Grade" options={GRADE_OPTIONS} value={grade} onChange={setGrade} />
      <ResultCard title="It fills" result={calculateResult()} />
    </>
  );
}
