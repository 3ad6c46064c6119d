import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

/** Fills its frame like `resizeMode="cover"`, and caches remote images on disk. */
export interface DeviceImageProps {
  source: { uri: string; headers?: Record<string, string> };
  style?: StyleProp<ImageStyle>;
  accessibilityLabel?: string;
  onError?: () => void;
}

/** Opens when it mounts. The parent unmounts it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`. It has no zone, so the device's zone cannot shift it. */
  value: string;
  uses24HourClock: boolean;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PdfViewProps {
  uri: string;
  style?: StyleProp<ViewStyle>;
  onError: () => void;
}

export interface DeviceComponents {
  Image: ComponentType<DeviceImageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
