import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { saveInventoryEntry } from '@/data/actions/save-inventory-entry';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { Material } from '@/shared/formulation/records/material';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui/button';
import { Card, ListCard } from '@/shared/ui/card';
import { goBack } from '@/shared/ui/go-back';
import { BackHeader } from '@/shared/ui/header';
import { SOLVENT_OPTIONS } from '@/shared/ui/options';
import { Screen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { SelectRow } from '@/shared/ui/select';
import { Text } from '@/shared/ui/text';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';
import { FormDecimalRow, FormTextField } from '../fields/form-fields';
import { useInventoryEntry } from '../use-material';
import { useRunOnce } from '../use-run-once';
import {
  createInventoryFormSchema,
  getInventoryFormValues,
  type InventoryFields,
} from './inventory-form-schema';

export function InventoryScreen({ material }: { material: Material }): ReactElement {
  const { locale } = useServices();
  const { currencyCode } = useWorkspaceField('settings');
  const runAction = useRunAction();
  const runOnce = useRunOnce();
  const entry = useInventoryEntry(material.id);
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: getInventoryFormValues(entry, locale),
    resolver: zodResolver(createInventoryFormSchema(locale)),
  });
  const discardGuard = useDiscardGuard(useFormState({ control }).isDirty);

  function saveEntry(fields: InventoryFields): boolean {
    if (!runAction(saveInventoryEntry, { materialId: material.id, ...fields }).isSaved)
      return false;
    discardGuard.markSaved();
    goBack();
    return true;
  }

  return (
    <Screen
      header={<BackHeader title="My shelf" />}
      footer={
        <Button label="Save" onPress={handleSubmit((fields) => runOnce(() => saveEntry(fields)))} />
      }
    >
      <Text variant="heading">{material.name}</Text>
      <ListCard>
        <FormDecimalRow
          control={control}
          name="stockGrams"
          label="In stock"
          hint="Neat weight"
          unit="g"
        />
      </ListCard>
      <Section title="Price">
        <ListCard>
          <FormDecimalRow control={control} name="priceAmount" label="Paid" unit={currencyCode} />
          <FormDecimalRow
            control={control}
            name="priceGrams"
            label="Quantity"
            hint="Neat weight for that price"
            unit="g"
          />
        </ListCard>
      </Section>
      <Section title="How I use it">
        <ListCard>
          <FormDecimalRow
            control={control}
            name="usualDilutionPercent"
            label="Usual dilution"
            hint="New rows start with it"
            unit="%"
          />
          <Controller
            control={control}
            name="usualDiluent"
            render={({ field: { value, onChange } }) => (
              <SelectRow
                title="Diluted in"
                options={SOLVENT_OPTIONS}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </ListCard>
      </Section>
      <Card>
        <FormTextField control={control} name="supplier" label="Supplier" />
        <FormTextField control={control} name="storageLocation" label="Storage location" />
      </Card>
      {discardGuard.dialog}
    </Screen>
  );
}
