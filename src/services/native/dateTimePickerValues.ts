import { endOfDay, lightFormat, parseISO } from 'date-fns';

import type { DateTimePickerProps } from '../deviceServices';

type WallClockProps = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
>;

/**
 * Converts wall-clock text to the native picker's props. Times use UTC, where
 * no clock change skips an hour. Dates use the device's time zone, because
 * Android's calendar reads its limits in that zone whatever `timeZoneName` is.
 */
export function createPickerProps({
  mode,
  value,
  minimumDate,
  maximumDate,
}: WallClockProps) {
  if (mode === 'time') {
    return {
      mode,
      value: parseISO(`2000-01-01T${value}Z`),
      timeZoneName: 'UTC',
    };
  }
  return {
    mode,
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

/** The inverse of `createPickerProps`. */
export function formatPickerValue(
  mode: DateTimePickerProps['mode'],
  date: Date,
): string {
  return mode === 'time'
    ? date.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM'.length)
    : lightFormat(date, 'yyyy-MM-dd');
}
