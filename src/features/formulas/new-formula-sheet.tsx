import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { createFormula } from '@/data/actions/create-formula';
import { selectPreference } from '@/data/repositories/preference-repository';
import { useLiveQuery } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { validateInput } from '@/shared/format/validate-input';
import { getMaterialSource } from '@/shared/formulation/material-source';
import { FORMULA_NAME_MAX_LENGTH, formulaHeaderSchema } from '@/shared/formulation/records/formula';
import { getFormulaHref } from '@/shared/routes';
import { Button } from '@/shared/ui/button';
import { PARTS_BASIS_OPTIONS } from '@/shared/ui/options';
import { RadioList } from '@/shared/ui/radio-list';
import { Section } from '@/shared/ui/section';
import { Sheet } from '@/shared/ui/sheet';
import { TextField } from '@/shared/ui/text-field';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';

/** `materialId`, when given, becomes the formula's first row. */
export function NewFormulaSheet({ materialId = '' }: { materialId?: string }): ReactElement {
  const runAction = useRunAction();
  const material = useLiveQuery(({ materialsById }) => materialsById.get(materialId));
  const lastPartsBasis = useLiveQuery(({ database }) =>
    selectPreference(database, 'lastPartsBasis'),
  );
  const [partsBasis, setPartsBasis] = useState(lastPartsBasis ?? 'volume');
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const discardGuard = useDiscardGuard(name.trim() !== '');

  function changeName(text: string): void {
    setName(text);
    setNameError(undefined);
  }

  function submitFormula(): void {
    const validation = validateInput(formulaHeaderSchema.shape.name, name);
    if (!validation.isValid) return setNameError(validation.message);
    const sources = material ? [getMaterialSource(material)] : [];
    const result = runAction(createFormula, name, partsBasis, sources);
    if (!result.isSaved) return;
    discardGuard.markSaved();
    router.replace(getFormulaHref(result.value));
  }

  return (
    <Sheet
      title="New formula"
      subtitle={material && `Starts with ${material.name}`}
      footer={<Button label="Create formula" onPress={submitFormula} />}
    >
      <TextField
        label="Name"
        value={name}
        error={nameError}
        onChangeText={changeName}
        onSubmitEditing={submitFormula}
        maxLength={FORMULA_NAME_MAX_LENGTH}
        returnKeyType="done"
        autoFocus
      />
      <Section title="Measure parts">
        <RadioList options={PARTS_BASIS_OPTIONS} value={partsBasis} onChange={setPartsBasis} />
      </Section>
      {discardGuard.dialog}
    </Sheet>
  );
}
