import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../deviceServices';
import { createPickerProps, formatPickerValue } from './dateTimePickerValues';

/** Takes its tint from `AccentColor` in the iOS asset catalogue. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, accessibilityLabel, colorScheme, onChange } = props;
  return (
    <NativeDateTimePicker
      {...createPickerProps(props)}
      accessibilityLabel={accessibilityLabel}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale="en-GB"
      themeVariant={colorScheme}
      style={styles.picker}
      onValueChange={(_event, date) => {
        onChange(formatPickerValue(mode, date));
      }}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
