import { useState, type ReactElement } from 'react';
import { updateSettings } from '@/data/actions/update-settings';
import { useWorkspaceField } from '@/data/workspace/use-query';
import { useRunAction } from '@/data/workspace/use-run-action';
import { validateInput } from '@/shared/format/validate-input';
import { settingsSchema } from '@/shared/formulation/records/settings';
import { Dialog } from '@/shared/ui/dialog';
import { ListRow } from '@/shared/ui/list-row';
import { TextField } from '@/shared/ui/text-field';

export function CurrencyRow(): ReactElement {
  const { currencyCode } = useWorkspaceField('settings');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow title="Currency" value={currencyCode} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <CurrencyDialog currencyCode={currencyCode} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function CurrencyDialog({
  currencyCode,
  onClose,
}: {
  currencyCode: string;
  onClose(): void;
}): ReactElement {
  const runAction = useRunAction();
  const [text, setText] = useState(currencyCode);
  const [error, setError] = useState<string>();

  function saveCurrency(): void {
    const result = validateInput(settingsSchema.shape.currencyCode, text.trim().toUpperCase());
    if (!result.isValid) return setError(result.message);
    onClose();
    runAction(updateSettings, { currencyCode: result.value });
  }

  return (
    <Dialog
      title="Currency"
      message="Your prices keep their figures. Nothing is converted."
      actions={[{ label: 'Save', onPress: saveCurrency }]}
      onClose={onClose}
    >
      <TextField
        label="Currency code"
        hint="Such as EUR, GBP, USD or JPY"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveCurrency}
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
    </Dialog>
  );
}
