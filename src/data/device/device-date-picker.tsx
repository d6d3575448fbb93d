import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/shared/services';
import { useColors } from '@/shared/theme/use-colors';
import { Button } from '@/shared/ui/button';
import { useFormatter } from '@/shared/use-formatter';

/** The system's compact control, which opens its own calendar. */
function IosDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="compact"
      accentColor={colors.accent}
      value={value}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Android's picker is a dialog with no control of its own, so a button opens it. */
function AndroidDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const dateText = useFormatter().formatDate(value);
  const openDialog = (): void =>
    DateTimePickerAndroid.open({ mode: 'date', value, onValueChange: (_, date) => onChange(date) });
  return (
    <Button
      variant="secondary"
      icon={Calendar}
      label={dateText}
      accessibilityLabel={`${label}, ${dateText}`}
      onPress={openDialog}
    />
  );
}

export const DeviceDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
