import { formatLocalDate } from '@foilio/domain/time/localDate';
import { formatLocalTime } from '@foilio/domain/time/localTime';
import { useState } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DateFieldProps extends Omit<PickerFieldProps, 'onPress' | 'icon'> {
  value: string;
  onChange: (value: string) => void;
}

interface TimeFieldProps extends DateFieldProps {
  uses24HourClock: boolean;
}

function DateTimeField({
  mode,
  value,
  onChange,
  uses24HourClock,
  ...fieldProps
}: TimeFieldProps & { mode: 'date' | 'time' }) {
  const { DateTimePicker } = useDevice().components;
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value}
          uses24HourClock={uses24HourClock}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `value` is a `LocalDate`. */
export function DateField(props: DateFieldProps) {
  return (
    <DateTimeField
      mode="date"
      uses24HourClock={false}
      valueText={formatLocalDate(props.value, 'MMM D, YYYY')}
      {...props}
    />
  );
}

/** `value` is a `LocalTime`. */
export function TimeField(props: TimeFieldProps) {
  return (
    <DateTimeField
      mode="time"
      valueText={formatLocalTime(props.value, props.uses24HourClock)}
      {...props}
    />
  );
}
