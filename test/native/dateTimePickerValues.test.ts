import {
  createPickerProps,
  formatPickerValue,
} from '../../src/services/native/dateTimePickerValues';

test.each([
  ['date', '2027-03-28'],
  ['date', '2027-10-31'],
  ['time', '00:00'],
  ['time', '01:30'],
  ['time', '23:59'],
] as const)('round-trips the %s %s', (mode, value) => {
  const pickerProps = createPickerProps({ mode, value });

  expect(formatPickerValue(mode, pickerProps.value)).toBe(value);
});

test('gives a time in UTC', () => {
  expect(createPickerProps({ mode: 'time', value: '01:30' })).toMatchObject({
    value: new Date('2000-01-01T01:30Z'),
    timeZoneName: 'UTC',
  });
});

test('includes the whole of the first and last local days in the range', () => {
  const pickerProps = createPickerProps({
    mode: 'date',
    value: '2027-06-10',
    minimumDate: '2027-06-01',
    maximumDate: '2027-06-30',
  });

  expect(pickerProps).toMatchObject({
    minimumDate: new Date('2027-06-01T00:00'),
    maximumDate: new Date('2027-06-30T23:59:59.999'),
  });
});
