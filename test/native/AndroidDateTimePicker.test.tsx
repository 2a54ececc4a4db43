import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../../src/services/native/AndroidDateTimePicker';
import { createDateTimePickerProps } from './createDateTimePickerProps';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const props = createDateTimePickerProps({ value: '2027-03-28' });
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function confirmDialog(date = new Date('2027-04-02T00:00')) {
  getDialogOptions()?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('opens the dialog at the given date', () => {
  renderPicker();

  expect(getDialogOptions()?.value).toEqual(new Date('2027-03-28T00:00'));
});

test('reports the confirmed date', () => {
  const { onChange } = renderPicker();

  confirmDialog(new Date('2027-05-01T00:00'));

  expect(onChange).toHaveBeenCalledWith('2027-05-01');
});

test('closes after confirmation', () => {
  const { onClose } = renderPicker();

  confirmDialog();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without a change on cancellation', () => {
  const { onChange, onClose } = renderPicker();

  getDialogOptions()?.onDismiss?.();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('closes when the dialog cannot open', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { onClose } = renderPicker();

  getDialogOptions()?.onError?.(new Error('No activity'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog when the callbacks change', () => {
  renderPicker();

  screen.rerender(<AndroidDateTimePicker {...createDateTimePickerProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the latest onChange', () => {
  renderPicker();
  const latestProps = createDateTimePickerProps();
  screen.rerender(<AndroidDateTimePicker {...latestProps} />);

  confirmDialog();

  expect(latestProps.onChange).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
