import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../core/device/components.types';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_MINUTE_INTERVAL,
  PICKER_TIME_ZONE,
} from './pickerValue';

/** Android's system dialog. It opens once, so a render of the parent does not reset the selection. */
export function DateTimePickerDialog(props: DateTimePickerProps) {
  const { mode, value, uses24HourClock, onConfirm, onCancel } = props;
  const confirmValue = useEffectEvent((instant: Date) =>
    onConfirm(formatPickerValue(mode, instant)),
  );
  const cancelDialog = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      is24Hour: uses24HourClock,
      minuteInterval: PICKER_MINUTE_INTERVAL,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, instant) => confirmValue(instant),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
