import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { parseNumberInput } from '@/shared/format/parse-number-input';
import { useServices } from '@/shared/services';
import { ListCard } from '@/shared/ui/card';
import { DecimalRow } from '@/shared/ui/decimal-row';
import { Dialog } from '@/shared/ui/dialog';
import { useFormatter } from '@/shared/use-formatter';

interface PercentDialogProps {
  title: string;
  message: string;
  label: string;
  value: number;
  schema: z.ZodType<number>;
  onConfirm(percent: number): void;
  onClose(): void;
}

/** Asks for a percentage that is saved on confirmation, because each value rescales parts. */
export function PercentDialog({
  label,
  value,
  schema,
  onConfirm,
  ...dialogProps
}: PercentDialogProps): ReactElement {
  const { locale } = useServices();
  const { formatEditable } = useFormatter();
  const [text, setText] = useState(formatEditable(value));
  const [error, setError] = useState<string>();

  function confirmText(): void {
    const result = parseNumberInput(text, locale, schema);
    if (!result.isValid) return setError(result.message);
    dialogProps.onClose();
    onConfirm(result.value);
  }

  return (
    <Dialog {...dialogProps} actions={[{ label: 'Apply', onPress: confirmText }]}>
      <ListCard>
        <DecimalRow
          label={label}
          unit="%"
          width={132}
          autoFocus
          value={text}
          error={error}
          onChangeText={(typedText) => {
            setText(typedText);
            setError(undefined);
          }}
          onSubmitEditing={confirmText}
        />
      </ListCard>
    </Dialog>
  );
}
