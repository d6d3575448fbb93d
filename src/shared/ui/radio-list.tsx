import type { ReactElement } from 'react';
import { ListCard } from './card';
import { RadioRow } from './radio-row';
import type { ChoiceProps } from './segmented-control';

export function RadioList<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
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
