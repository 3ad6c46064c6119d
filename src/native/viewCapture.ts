import { SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapture } from '../core/device/media.types';
import { transformImage } from './imageProcessor';
import { convertPathToUri } from './localFiles';

export const viewCapture: ViewCapture = {
  // view-shot's own size options are points on iOS and pixels on Android, so the resize is separate.
  async capturePng(viewRef, size) {
    const capture = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    try {
      // iOS returns a path and Android a URI.
      const captureUri = capture.startsWith('/') ? convertPathToUri(capture) : capture;
      const image = await transformImage(captureUri, context => context.resize(size), {
        format: SaveFormat.PNG,
      });
      return image.uri;
    } finally {
      releaseCapture(capture);
    }
  },
};
