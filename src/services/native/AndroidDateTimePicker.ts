import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../deviceServices';
import { createPickerProps, formatPickerValue } from './dateTimePickerValues';

const MONDAY = 1;

/**
 * Uses the imperative API because the library's component resets the open
 * dialog's selection whenever a callback prop changes identity.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;

  const handleClose = useEffectEvent(onClose);

  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(formatPickerValue(mode, date));
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...createPickerProps(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => {
        handleConfirm(date);
      },
      onDismiss: () => {
        handleClose();
      },
      onError: error => {
        console.error(`Cannot open the picker with mode=${mode}`, error);
        handleClose();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
