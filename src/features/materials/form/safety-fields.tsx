import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, ListCard } from '@/shared/ui/card';
import { Section } from '@/shared/ui/section';
import { FormSwitchRow, FormTextField } from '../fields/form-fields';
import { OwnStandards } from '../own-standards';
import type { MaterialForm } from './material-form-schema';

export function SafetyFields({ form: { control } }: { form: MaterialForm }): ReactElement {
  const [casNumber, isFurocoumarinFree] = useWatch({
    control,
    name: ['casNumber', 'isFurocoumarinFree'],
  });
  return (
    <Section title="Safety">
      <Card>
        <FormTextField
          control={control}
          name="casNumber"
          label="CAS number"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          returnKeyType="done"
        />
        <OwnStandards casNumber={casNumber} isFurocoumarinFree={isFurocoumarinFree} />
      </Card>
      <ListCard>
        <FormSwitchRow
          control={control}
          name="isSingleChemical"
          title="Single aroma chemical"
          subtitle="Its CAS number is enough to check it"
        />
        <FormSwitchRow
          control={control}
          name="isFurocoumarinFree"
          title="Furocoumarin-free"
          subtitle="An FCF or distilled citrus grade"
        />
      </ListCard>
    </Section>
  );
}
