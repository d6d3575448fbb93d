import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FORMULA_NAME_MAX_LENGTH, formulaHeaderSchema } from '../formulation/records/formula';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { FieldError } from './field-frame';
import { Input } from './input';
import { useTextField } from './use-autosave-field';

/** A longer name is set smaller, so that it takes fewer lines. */
const LARGE_TITLE_MAX_LENGTH = 24;

// The field wraps, so a pasted name can hold line breaks.
const nameSchema = formulaHeaderSchema.shape.name.transform((name) =>
  name.replace(/\s+/g, ' ').trim(),
);

interface FormulaNameFieldProps {
  name: string;
  onSave(name: string, mergeKey: string): void;
}

/** A formula's name as the screen's title, which can be typed over. */
export function FormulaNameField({ name, onSave }: FormulaNameFieldProps): ReactElement {
  const { error, inputProps } = useTextField({ value: name, schema: nameSchema, onSave });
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
