import { useState, type ReactElement } from 'react';
import { ListCard } from './card';
import { Dialog } from './dialog';
import { ListRow } from './list-row';
import { RadioRow } from './radio-row';
import type { Option } from './segmented-control';

interface SelectProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SelectDialog<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose(): void }): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <ListCard>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListCard>
    </Dialog>
  );
}

/** A card's row that shows the chosen option, and opens the others in a dialog. */
export function SelectRow<Value extends string | number>(props: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow title={props.title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && <SelectDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
