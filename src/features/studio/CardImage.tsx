import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

/** Receives 1 when an image starts loading and -1 when it ends. A capture must wait for 0. */
export const PendingImageContext = createContext<(countChange: number) => void>(() => {});

/**
 * Fills its parent. It is React Native's own Image, because Android cannot capture the hardware
 * bitmaps that the app's cached image component can produce.
 */
export function CardImage({ uri }: { uri: string }) {
  const changePendingCount = useContext(PendingImageContext);
  const [loadedUri, setLoadedUri] = useState<string>();
  const isLoaded = loadedUri === uri;

  // A passive effect would leave the share button enabled for a frame before the image has loaded.
  useLayoutEffect(() => {
    if (isLoaded) return;
    changePendingCount(1);
    return () => changePendingCount(-1);
  }, [isLoaded, changePendingCount]);

  return (
    <Image
      source={{ uri }}
      resizeMode="cover"
      resizeMethod="scale"
      fadeDuration={0}
      onLoadEnd={() => setLoadedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
