import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { DecimalRow } from '@/shared/ui/decimal-row';
import type { InputProps } from '@/shared/ui/input';
import { SwitchRow } from '@/shared/ui/switch-row';
import { TextField } from '@/shared/ui/text-field';

interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

type TextBinding<Values extends FieldValues, Output> = FieldBinding<Values, Output, string> &
  Pick<InputProps, 'onChangeText'>;

type BoundInputProps = Pick<InputProps, 'ref' | 'onChangeText' | 'onBlur'> & {
  value: string;
  error: string | undefined;
};

/** `ref` lets the form focus its first invalid field, which scrolls it into view. */
function useTextBinding<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
}: TextBinding<Values, Output>): BoundInputProps {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return {
    ref,
    value,
    error: fieldState.error?.message,
    onBlur,
    onChangeText(text) {
      onChange(text);
      onChangeText?.(text);
    },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: TextBinding<Values, Output> & ComponentProps<typeof TextField>): ReactElement {
  return <TextField {...props} {...useTextBinding({ control, name, onChangeText })} />;
}

export function FormDecimalRow<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: TextBinding<Values, Output> & Omit<ComponentProps<typeof DecimalRow>, 'value'>): ReactElement {
  return <DecimalRow {...props} {...useTextBinding({ control, name, onChangeText })} />;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output, boolean> & { title: string; subtitle: string }): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...props} isOn={value} onChange={onChange} />;
}
