import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TIER_DEFAULTS } from '@/shared/formulation/records/material';
import type { Tier } from '@/shared/formulation/vocabulary';
import { Banner } from '@/shared/ui/banner';
import { ListCard } from '@/shared/ui/card';
import { TIER_OPTIONS } from '@/shared/ui/options';
import { Section } from '@/shared/ui/section';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { useFormatter } from '@/shared/use-formatter';
import { FormDecimalRow } from '../fields/form-fields';
import type { MaterialForm, PropertyName } from './material-form-schema';

const PROPERTY_ROWS: { name: PropertyName; label: string; hint: string; unit?: string }[] = [
  { name: 'volatilityIndex', label: 'Volatility', hint: '1 lingers, 100 flashes off' },
  { name: 'impactWeight', label: 'Odour impact', hint: '0.1 is faint, 10 overwhelms' },
  { name: 'specificGravity', label: 'Specific gravity', hint: 'Grams per millilitre' },
  { name: 'dropMassMg', label: 'Drop mass', hint: 'One drop, neat', unit: 'mg' },
  { name: 'ceilingPercent', label: 'Ceiling', hint: 'Highest share of a formula', unit: '%' },
];
const TIER_PROPERTY_NAMES = [
  'volatilityIndex',
  'impactWeight',
  'specificGravity',
  'dropMassMg',
] as const;

interface PropertyFieldsProps {
  form: MaterialForm;
  /** Whether the form opened on an estimated material, whose untouched values follow its tier. */
  followsTier: boolean;
}

export function PropertyFields({ form, followsTier }: PropertyFieldsProps): ReactElement {
  const { control, getValues, setValue } = form;
  const { formatEditable } = useFormatter();
  const { value: tier, onChange: setTier } = useController({ control, name: 'defaultTier' }).field;
  const { value: isEstimated, onChange: setIsEstimated } = useController({
    control,
    name: 'isEstimated',
  }).field;

  function changeTier(nextTier: Tier): void {
    setTier(nextTier);
    if (!followsTier) return;
    for (const name of TIER_PROPERTY_NAMES) {
      if (getValues(name) !== formatEditable(TIER_DEFAULTS[tier][name])) continue;
      setValue(name, formatEditable(TIER_DEFAULTS[nextTier][name]), { shouldDirty: true });
    }
  }

  return (
    <Section title="Tier and properties">
      <SegmentedControl label="Tier" options={TIER_OPTIONS} value={tier} onChange={changeTier} />
      <ListCard>
        {PROPERTY_ROWS.map((row) => (
          <FormDecimalRow
            key={row.name}
            control={control}
            {...row}
            onChangeText={() => setIsEstimated(false)}
          />
        ))}
      </ListCard>
      {isEstimated && (
        <Banner
          icon={CircleDashed}
          title="Estimated"
          message={`Typical values for a ${tier} material, until you change or confirm them.`}
          action={{ label: 'Confirm', onPress: () => setIsEstimated(false) }}
        />
      )}
    </Section>
  );
}
