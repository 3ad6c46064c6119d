import { Image } from 'expo-image';
import type { DeviceImageProps } from '../core/device/components.types';

export function DeviceImage({ source, style, accessibilityLabel, onError }: DeviceImageProps) {
  return (
    <Image
      source={source}
      style={style}
      contentFit="cover"
      cachePolicy="memory-disk"
      // Without it, a recycled list cell shows its previous photo until the new one loads.
      recyclingKey={source.uri}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      onError={onError}
    />
  );
}
