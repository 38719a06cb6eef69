import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '../../src/constants/layout';
import { FONTS } from '../../src/constants/typography';
import type { CalendarProps, DatePickerAdapter } from '../../src/types/datePicker';

function Calendar({ value, minDate, maxDate, onChange, scheme, accentColor }: CalendarProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      required
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{
        alignSelf: 'stretch',
        padding: SPACING.lg,
        font: `18px ${FONTS.medium}`,
        colorScheme: scheme,
        background: 'none',
        border: `2px solid ${accentColor}`,
        borderRadius: RADIUS.control,
      }}
    />
  );
}

export const previewDatePicker: DatePickerAdapter = { kind: 'inline', Calendar };
