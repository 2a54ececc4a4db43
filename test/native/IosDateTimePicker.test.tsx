import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from '../../src/services/native/IosDateTimePicker';
import { createDateTimePickerProps } from './createDateTimePickerProps';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test.each([
  ['date', '2027-03-28', '2027-04-02T00:00', '2027-04-02'],
  ['time', '10:00', '2000-01-01T14:45Z', '14:45'],
] as const)(
  'reports a changed %s as wall-clock text',
  (mode, value, selection, expectedValue) => {
    const props = createDateTimePickerProps({ mode, value });
    render(<IosDateTimePicker {...props} />);

    fireEvent(
      screen.getByLabelText('Viewing'),
      'valueChange',
      {},
      new Date(selection),
    );

    expect(props.onChange).toHaveBeenCalledWith(expectedValue);
  },
);

test("follows the app's colour scheme", () => {
  render(
    <IosDateTimePicker
      {...createDateTimePickerProps({ colorScheme: 'dark' })}
    />,
  );

  expect(screen.getByLabelText('Viewing')).toHaveProp('themeVariant', 'dark');
});
