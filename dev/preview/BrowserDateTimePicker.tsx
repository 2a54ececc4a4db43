import type { DateTimePickerProps } from '../../src/services/deviceServices';

export function BrowserDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      {...(mode === 'date' && { min: minimumDate, max: maximumDate })}
      style={{ colorScheme }}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
