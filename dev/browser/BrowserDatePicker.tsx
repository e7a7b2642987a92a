import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { FONT_FAMILY, MIN_TARGET_SIZE } from '../../src/presentation/tokens';
import type { DatePickerProps } from '../../src/services/platformAdapters';

export function BrowserDatePicker({
  label,
  dateMs,
  maxDateMs,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      defaultValue={lightFormat(dateMs, 'yyyy-MM-dd')}
      min="1900-01-01"
      max={lightFormat(maxDateMs, 'yyyy-MM-dd')}
      onChange={({ target }) => {
        // A half-typed year is below `min`.
        if (target.value && !target.validity.rangeUnderflow)
          onChange(Date.parse(`${target.value}T12:00`));
      }}
      style={{ minHeight: MIN_TARGET_SIZE, fontSize: 26, fontFamily: FONT_FAMILY.medium }}
    />
  );
}
