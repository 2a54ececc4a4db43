import type { DateTimePickerProps } from '../../src/services/deviceServices';

export function createDateTimePickerProps(
  overrides: Partial<DateTimePickerProps> = {},
): DateTimePickerProps {
  return {
    mode: 'date',
    accessibilityLabel: 'Viewing',
    value: '2027-03-28',
    colorScheme: 'light',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}
