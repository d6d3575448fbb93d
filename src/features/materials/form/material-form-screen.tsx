import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { saveMaterial } from '@/data/actions/save-material';
import { useRunAction } from '@/data/workspace/use-run-action';
import type { Material } from '@/shared/formulation/records/material';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui/button';
import { BackHeader } from '@/shared/ui/header';
import { Screen } from '@/shared/ui/screen';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';
import { useRunOnce } from '../use-run-once';
import { ConstituentFields } from './constituent-fields';
import { DescriptionFields } from './description-fields';
import { IdentityFields } from './identity-fields';
import {
  createMaterialFormSchema,
  getMaterialFormValues,
  type MaterialFields,
} from './material-form-schema';
import { PropertyFields } from './property-fields';
import { SafetyFields } from './safety-fields';

interface MaterialFormScreenProps {
  title: string;
  initialMaterial: Material;
  /** Leaves the screen. */
  onSaved(material: Material): void;
}

export function MaterialFormScreen({
  title,
  initialMaterial,
  onSaved,
}: MaterialFormScreenProps): ReactElement {
  const { locale } = useServices();
  const runAction = useRunAction();
  const runOnce = useRunOnce();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: getMaterialFormValues(initialMaterial, locale),
    resolver: zodResolver(createMaterialFormSchema(locale)),
  });
  const discardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function saveFields(fields: MaterialFields): boolean {
    const material = { ...initialMaterial, ...fields };
    if (!runAction(saveMaterial, material).isSaved) return false;
    discardGuard.markSaved();
    onSaved(material);
    return true;
  }

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <Button
          label="Save material"
          onPress={form.handleSubmit((fields) => runOnce(() => saveFields(fields)))}
        />
      }
    >
      <IdentityFields form={form} isNameMissing={initialMaterial.name === ''} />
      <PropertyFields form={form} followsTier={initialMaterial.isEstimated} />
      <SafetyFields form={form} />
      <ConstituentFields form={form} />
      <DescriptionFields form={form} />
      {discardGuard.dialog}
    </Screen>
  );
}
