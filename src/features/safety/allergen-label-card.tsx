import type { ReactElement } from 'react';
import {
  LABEL_THRESHOLD_PERCENT,
  type SafetyAssessment,
} from '@/shared/formulation/safety/assess-safety';
import { formatAllergenLabel } from '@/shared/formulation/safety/describe-safety';
import { Card } from '@/shared/ui/card';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

export function AllergenLabelCard({ assessment }: { assessment: SafetyAssessment }): ReactElement {
  const format = useFormatter();
  const { allergens, uncheckedMaterials } = assessment;
  const threshold = `${format.formatNumber(LABEL_THRESHOLD_PERCENT)}%`;
  return (
    <Card>
      {allergens.length > 0 ? (
        <>
          <Text selectable>{formatAllergenLabel(assessment)}</Text>
          <Text variant="secondary" color="textMuted">
            EU allergens above {threshold}, largest first. Add them to your ingredients.
          </Text>
        </>
      ) : (
        <Text color="textMuted">No known EU allergen is above {threshold} in this batch.</Text>
      )}
      {uncheckedMaterials.length > 0 && (
        <Text variant="secondaryMedium" color="warning">
          {format.formatCount(uncheckedMaterials.length, 'unchecked material')} may bring others.
        </Text>
      )}
    </Card>
  );
}
