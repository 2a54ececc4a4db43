import { useState } from 'react';

import { SelectBox } from '../../components/forms/SelectBox';
import { Row, Stack } from '../../components/Layout';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { DateTimePickerProps } from '../../services/deviceServices';
import { formatDate, getDateFromToday } from '../../utils/dates';

type DateTimeField = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'onChange'
> & { label: string };

const BOOKING_HORIZON_DAYS = 546;

/** A row of date and time fields, with the open field's native picker below it. */
export function DateTimeFields({ fields }: { fields: DateTimeField[] }) {
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const openField = fields.find(({ label }) => label === openLabel);
  return (
    <Stack gap="sm">
      <Row align="stretch">
        {fields.map(({ label, mode, value }) => (
          <SelectBox
            key={label}
            label={label}
            value={mode === 'date' ? formatDate(value, 'shortDay') : value}
            isOpen={label === openLabel}
            onPress={() => setOpenLabel(label === openLabel ? null : label)}
          />
        ))}
      </Row>
      {openField && (
        <DateTimePicker
          key={openField.label}
          mode={openField.mode}
          value={openField.value}
          accessibilityLabel={openField.label}
          minimumDate={getDateFromToday(0)}
          maximumDate={getDateFromToday(BOOKING_HORIZON_DAYS)}
          colorScheme={colorScheme}
          onChange={openField.onChange}
          onClose={() => setOpenLabel(null)}
        />
      )}
    </Stack>
  );
}
