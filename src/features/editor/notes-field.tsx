import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateFormulaFields } from '@/data/actions/update-formula-fields';
import { useRunAction } from '@/data/workspace/use-run-action';
import { formulaHeaderSchema } from '@/shared/formulation/records/formula';
import { NOTES_MAX_LENGTH } from '@/shared/formulation/records/field-schemas';
import { SPACING } from '@/shared/theme/tokens';
import { TextField } from '@/shared/ui/text-field';
import { useTextField } from '@/shared/ui/use-autosave-field';

interface NotesFieldProps {
  formulaId: string;
  notes: string;
}

export function NotesField({ formulaId, notes }: NotesFieldProps): ReactElement {
  const runAction = useRunAction();
  const { error, inputProps } = useTextField({
    value: notes,
    schema: formulaHeaderSchema.shape.notes,
    onSave: (value, mergeKey) =>
      runAction(updateFormulaFields, formulaId, { notes: value }, mergeKey),
  });
  return (
    <View style={styles.root}>
      <TextField
        label="Notes"
        placeholder="The idea, what changed, what to try next"
        multiline
        maxLength={NOTES_MAX_LENGTH}
        error={error}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ root: { paddingTop: SPACING.xl } });
