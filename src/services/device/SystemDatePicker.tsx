import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../platformAdapters';
import { commonAdapters } from './commonAdapters';

export function SystemDatePicker({
  dateMs,
  maxDateMs,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  // Android resets its open dialog whenever a callback's identity changes.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      if (Platform.OS === 'android') onClose();
      onChange(date.getTime());
    },
    [onChange, onClose],
  );
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={new Date(dateMs)}
      maximumDate={new Date(maxDateMs)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
      onError={(error) => {
        commonAdapters.reportError('datePicker.openDialog', error);
        onClose();
      }}
    />
  );
}
