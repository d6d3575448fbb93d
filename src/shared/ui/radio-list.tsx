import type { ReactElement } from 'react';
import { ListCard } from './card';
import { RadioRow } from './radio-row';
import type { Option } from './segmented-control';

export interface RadioListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function RadioList<Value extends string | number>({
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <ListCard>
      {options.map((option) => (
        <RadioRow
          key={option.value}
          title={option.label}
          subtitle={option.detail}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}
