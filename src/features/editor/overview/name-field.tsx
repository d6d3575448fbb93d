import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { useRunAction } from '@/data/workspace/use-run-action';
import { FORMULA_NAME_MAX_LENGTH, formulaHeaderSchema } from '@/shared/formulation/records/formula';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';
import { FieldError } from '@/shared/ui/field-frame';
import { Input } from '@/shared/ui/input';
import { useTextField } from '@/shared/ui/use-autosave-field';

/** A longer name is set smaller, so that it takes fewer lines. */
const LARGE_TITLE_MAX_LENGTH = 24;

// The field wraps, so a pasted name can hold line breaks.
const nameSchema = formulaHeaderSchema.shape.name.transform((name) =>
  name.replace(/\s+/g, ' ').trim(),
);

export function NameField({ formulaId, name }: { formulaId: string; name: string }): ReactElement {
  const runAction = useRunAction();
  const { error, inputProps } = useTextField({
    value: name,
    schema: nameSchema,
    onSave: (value, mergeKey) =>
      runAction(updateFormulaFields, formulaId, { name: value }, mergeKey),
  });
  return (
    <>
      <Input
        label="Formula name"
        placeholder="Name"
        variant={name.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'screenTitle'}
        multiline
        scrollEnabled={false}
        maxLength={FORMULA_NAME_MAX_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
        {...inputProps}
      />
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingBottom: SPACING.xs },
});
