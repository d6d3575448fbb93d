import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { findSubstanceByName } from '@/data/reference/known-substances';
import type { Material } from '@/shared/formulation/records/material';
import { FAMILIES } from '@/shared/formulation/vocabulary';
import { Banner } from '@/shared/ui/banner';
import { ListCard } from '@/shared/ui/card';
import type { Option } from '@/shared/ui/segmented-control';
import { SelectRow } from '@/shared/ui/select';
import { FormTextField } from '../fields/form-fields';
import type { MaterialForm } from './material-form-schema';

const FAMILY_OPTIONS = FAMILIES.map((value) => ({ value, label: value }));
const PHYSICAL_STATE_OPTIONS: Option<Material['physicalState']>[] = [
  { value: 'liquid', label: 'Liquid' },
  { value: 'paste', label: 'Paste' },
  { value: 'solid', label: 'Solid' },
];

export function IdentityFields({
  form,
  isNameMissing,
}: {
  form: MaterialForm;
  isNameMissing: boolean;
}): ReactElement {
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Everything else is optional."
        autoFocus={isNameMissing}
        autoCorrect={false}
        returnKeyType="done"
      />
      <CasSuggestion form={form} />
      <ListCard>
        <Controller
          control={control}
          name="family"
          render={({ field: { value, onChange } }) => (
            <SelectRow title="Family" options={FAMILY_OPTIONS} value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={control}
          name="physicalState"
          render={({ field: { value, onChange } }) => (
            <SelectRow
              title="Physical state"
              options={PHYSICAL_STATE_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </ListCard>
    </>
  );
}

function CasSuggestion({
  form: { control, setValue },
}: {
  form: MaterialForm;
}): ReactElement | null {
  const [name, casNumber] = useWatch({ control, name: ['name', 'casNumber'] });
  const substance = casNumber === '' && name.trim() !== '' ? findSubstanceByName(name) : undefined;
  if (!substance) return null;
  return (
    <Banner
      icon={Sparkles}
      title={`Is it CAS ${substance.casNumber}?`}
      message={`The safety tables list it as ${substance.name}.`}
      action={{
        label: 'Use it',
        onPress: () =>
          setValue('casNumber', substance.casNumber, { shouldDirty: true, shouldValidate: true }),
      }}
    />
  );
}
