import { useState, type ReactElement } from 'react';
import { Dialog } from './dialog';
import { ListRow } from './list-row';
import { RadioList } from './radio-list';
import type { ChoiceProps } from './segmented-control';

interface SelectProps<Value> extends ChoiceProps<Value> {
  title: string;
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
      <RadioList
        options={options}
        value={value}
        onChange={(chosenValue) => {
          onClose();
          onChange(chosenValue);
        }}
      />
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
