import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { DecimalInput } from './decimal-input';
import type { InputHandle } from './input';

test('focus selects the whole text', () => {
  render(<DecimalInput label="Parts" value="12.5" />);
  fireEvent(screen.getByLabelText('Parts'), 'focus');
  expect(screen.getByLabelText('Parts')).toHaveProp('selection', { start: 0, end: 4 });
});

test('typing releases the selection', () => {
  render(<DecimalInput label="Parts" value="12.5" />);
  fireEvent(screen.getByLabelText('Parts'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Parts'), '3');
  expect(screen.getByLabelText('Parts').props.selection).toBeUndefined();
});

if (Platform.OS === 'android') {
  test('a tap on the cover focuses the input', () => {
    const ref = createRef<InputHandle>();
    render(<DecimalInput ref={ref} label="Parts" value="12.5" />);
    fireEvent.press(screen.getByTestId('decimal-input-cover'));
    expect(ref.current.focus).toHaveBeenCalledTimes(1);
  });

  test('a focused input is uncovered, so that a tap places the caret', () => {
    render(<DecimalInput label="Parts" value="12.5" />);
    fireEvent(screen.getByLabelText('Parts'), 'focus');
    expect(screen.queryByTestId('decimal-input-cover')).toBeNull();
  });
}
