import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateRowFields } from '@/data/actions/update-row-fields';
import { useRunAction } from '@/data/workspace/use-run-action';
import { roundParts } from '@/shared/formulation/arithmetic';
import { partsSchema } from '@/shared/formulation/records/formula-item';
import { SPACING } from '@/shared/theme/tokens';
import { DecimalInput } from '@/shared/ui/decimal-input';
import { FieldError } from '@/shared/ui/field-frame';
import { useNumberField } from '@/shared/ui/use-autosave-field';
import { useFormatter } from '@/shared/use-formatter';
import type { RowFocus } from './use-row-focus';

const typedPartsSchema = partsSchema.refine(
  (parts) => roundParts(parts) === parts,
  'Use at most 6 decimals',
);

// The field widens with its text, in points, so that no digit is hidden.
const MAX_VISIBLE_CHARACTER_COUNT = 12;
const MIN_WIDTH = 84;
const CHARACTER_WIDTH = 9.5;
const FRAME_WIDTH = 24;

interface PartsFieldProps {
  formulaId: string;
  itemId: string;
  name: string;
  parts: number;
  rowFocus: RowFocus;
}

/** Key it by `itemId`: a recycled row must not keep another row's draft. */
export function PartsField({
  formulaId,
  itemId,
  name,
  parts,
  rowFocus,
}: PartsFieldProps): ReactElement {
  const runAction = useRunAction();
  const { formatAmount } = useFormatter();
  const { error, inputProps } = useNumberField({
    value: parts,
    displayText: formatAmount(parts),
    schema: typedPartsSchema,
    onSave: (value, mergeKey) =>
      runAction(updateRowFields, formulaId, itemId, { parts: value }, mergeKey),
  });
  const characterCount = Math.min(inputProps.value.length, MAX_VISIBLE_CHARACTER_COUNT);
  return (
    <>
      <DecimalInput
        ref={(field) => rowFocus.registerField(itemId, field)}
        label={`Parts of ${name}`}
        width={Math.max(MIN_WIDTH, characterCount * CHARACTER_WIDTH + FRAME_WIDTH)}
        isInvalid={error !== undefined}
        // On iOS, whose decimal pad has no return key, this adds a Next button above the pad.
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => rowFocus.focusNextRow(itemId)}
        {...inputProps}
      />
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ error: { width: '100%', paddingTop: SPACING.xs } });
