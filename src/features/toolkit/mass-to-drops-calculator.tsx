import { useState, type ReactElement } from 'react';
import { useOpenRequest } from '@/data/requests/use-request';
import { useWorkspace } from '@/data/workspace/workspace-context';
import type { ItemSource } from '@/shared/formulation/records/formula-item';
import { materialSchema, type Material } from '@/shared/formulation/records/material';
import { convertMassToDrops } from '@/shared/formulation/toolkit';
import { Banner } from '@/shared/ui/banner';
import { ListCard } from '@/shared/ui/card';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { ListRow } from '@/shared/ui/list-row';
import { useFormatter } from '@/shared/use-formatter';
import { massGramsSchema } from './calculator-schemas';
import { ResultCard, type CalculatorResult } from './result-card';
import { useCalculatorField } from './use-calculator-field';

export function MassToDropsCalculator(): ReactElement {
  const { store } = useWorkspace();
  const openRequest = useOpenRequest();
  const { formatDrops, formatGrams, formatNumber } = useFormatter();
  const grams = useCalculatorField(1, massGramsSchema);
  const specificGravity = useCalculatorField(0.9, materialSchema.shape.specificGravity);
  const dropMassMg = useCalculatorField(20, materialSchema.shape.dropMassMg);
  const [pickedMaterial, setPickedMaterial] = useState<Material>();
  // Typing over either figure makes the entry manual again.
  const isPickedMaterialUnedited =
    pickedMaterial?.specificGravity === specificGravity.value &&
    pickedMaterial?.dropMassMg === dropMassMg.value;
  const material = isPickedMaterialUnedited ? pickedMaterial : undefined;

  function handlePick([source]: ItemSource[]): boolean {
    const picked =
      source && 'materialId' in source && store.getState().materialsById.get(source.materialId);
    if (!picked) return false;
    setPickedMaterial(picked);
    specificGravity.setValue(picked.specificGravity);
    dropMassMg.setValue(picked.dropMassMg);
    return true;
  }

  function calculateResult(): CalculatorResult | undefined {
    if (grams.value === undefined || !specificGravity.value || !dropMassMg.value) return undefined;
    const { drops, volumeMl } = convertMassToDrops(grams.value, {
      specificGravity: specificGravity.value,
      dropMassMg: dropMassMg.value,
    });
    return {
      headline: `${formatDrops(drops)} ${drops > 0 && drops < 1.5 ? 'drop' : 'drops'}`,
      details: [
        { label: 'Mass', value: `${formatGrams(grams.value)} g` },
        { label: 'Volume', value: `${formatNumber(volumeMl, 3)} mL` },
      ],
    };
  }

  return (
    <>
      <ListCard>
        <DecimalRow label="Mass" unit="g" {...grams.rowProps} />
        <ListRow
          title="Material"
          value={material?.name ?? 'Choose'}
          onPress={() =>
            openRequest({
              kind: 'picker',
              title: 'Choose a material',
              allowsMultiple: false,
              onPick: handlePick,
            })
          }
        />
        <DecimalRow label="Specific gravity" {...specificGravity.rowProps} />
        <DecimalRow label="Drop mass" unit="mg" {...dropMassMg.rowProps} />
      </ListCard>
      {material && material.physicalState !== 'liquid' ? (
        <Banner
          tone="warning"
          title={`${material.name} has no drops`}
          message={`It is a ${material.physicalState}. Weigh it, or dilute it first.`}
        />
      ) : (
        <ResultCard title="In drops" result={calculateResult()} />
      )}
    </>
  );
}
