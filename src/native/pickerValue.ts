import type { DateTimePickerProps } from '../core/device/components.types';

type PickerMode = DateTimePickerProps['mode'];

/** The system pickers edit an instant. In UTC no offset or daylight-saving gap can shift a value. */
export const PICKER_TIME_ZONE = 'UTC';
export const PICKER_MINUTE_INTERVAL = 5;

export function parsePickerValue(mode: PickerMode, value: string): Date {
  if (mode === 'date') return new Date(`${value}T12:00:00Z`);
  const instant = new Date(`2000-01-01T${value}:00Z`);
  // The iOS wheel shows a rounded minute without reporting it as a change.
  const minute = instant.getUTCMinutes();
  instant.setUTCMinutes(minute - (minute % PICKER_MINUTE_INTERVAL));
  return instant;
}

export function formatPickerValue(mode: PickerMode, instant: Date): string {
  const isoString = instant.toISOString();
  return mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16);
}
