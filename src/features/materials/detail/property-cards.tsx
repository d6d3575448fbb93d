import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import type { Material } from '@/shared/formulation/records/material';
import { getMaterialHref } from '@/shared/routes';
import { TIER_COLOR_NAMES, type ColorName } from '@/shared/theme/colors';
import { Banner } from '@/shared/ui/banner';
import { Card } from '@/shared/ui/card';
import { Column, Row } from '@/shared/ui/layout';
import { Meter } from '@/shared/ui/meter';
import { Stat } from '@/shared/ui/stat';
import { Text } from '@/shared/ui/text';
import { useFormatter } from '@/shared/use-formatter';

export function PropertyCards({ material }: { material: Material }): ReactElement {
  const { formatNumber, formatFixed } = useFormatter();
  const { defaultTier, ceilingPercent } = material;
  const color = TIER_COLOR_NAMES[defaultTier];
  return (
    <>
      {material.isEstimated && (
        <Banner
          icon={CircleDashed}
          title="Estimated"
          message={`These are typical values for a ${defaultTier} material.`}
          action={{
            label: 'Review',
            onPress: () => router.push(getMaterialHref(material.id, 'edit')),
          }}
        />
      )}
      <Card>
        <PropertyMeter
          label="Volatility"
          value={material.volatilityIndex}
          maximum={100}
          color={color}
        />
        <PropertyMeter
          label="Odour impact"
          value={material.impactWeight}
          maximum={10}
          color={color}
        />
      </Card>
      <Card>
        <Row gap="md" justify="space-between" isWrapping>
          <Stat label="Specific gravity" value={formatFixed(material.specificGravity, 3)} />
          <Stat label="Drop mass" value={`${formatNumber(material.dropMassMg, 1)} mg`} />
          <Stat
            label="Ceiling"
            value={ceilingPercent === 0 ? 'Not allowed' : `${formatNumber(ceilingPercent)}%`}
          />
        </Row>
        <Text variant="caption" color="textMuted">
          {describeCeiling(material)}
        </Text>
      </Card>
    </>
  );
}

function describeCeiling({ ceilingReason, ceilingPercent }: Material): string {
  if (ceilingReason === 'typical use') {
    return 'The ceiling is the most that a concentrate typically holds.';
  }
  if (ceilingReason) return `At the ceiling, a Parfum reaches the ${ceilingReason}.`;
  return ceilingPercent === 100 ? 'You have set no ceiling.' : 'The ceiling is your own figure.';
}

interface PropertyMeterProps {
  label: string;
  value: number;
  maximum: number;
  color: ColorName;
}

function PropertyMeter({ label, value, maximum, color }: PropertyMeterProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <Column gap="xs">
      <Row>
        <Text variant="secondary" color="textMuted" isFlexible>
          {label}
        </Text>
        <Text variant="secondaryStrong">{`${formatNumber(value, 1)} of ${maximum}`}</Text>
      </Row>
      <Meter fraction={value / maximum} color={color} />
    </Column>
  );
}
