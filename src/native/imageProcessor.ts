import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type SaveOptions,
} from 'expo-image-manipulator';
import type {
  CropRectangle,
  ImageFile,
  ImageProcessor,
  ImageSize,
  ImageTransformOptions,
} from '../core/device/media.types';

function roundAndClamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), minimum), maximum);
}

/** The native crop throws when the rectangle exceeds the image by even a fraction of a pixel. */
function clampCrop(crop: CropRectangle, imageSize: ImageSize): CropRectangle {
  const originX = roundAndClamp(crop.originX, 0, imageSize.width - 1);
  const originY = roundAndClamp(crop.originY, 0, imageSize.height - 1);
  return {
    originX,
    originY,
    width: roundAndClamp(crop.width, 1, imageSize.width - originX),
    height: roundAndClamp(crop.height, 1, imageSize.height - originY),
  };
}

/** Releases the bitmaps at once, because the garbage collector does not see their size. */
export async function transformImage(
  uri: string,
  addTransforms: (context: ImageManipulatorContext, uprightSize: ImageSize) => void,
  saveOptions: SaveOptions,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    const uprightImage = await context.renderAsync();
    nativeObjects.push(uprightImage);
    addTransforms(context, uprightImage);
    const transformedImage = await context.renderAsync();
    nativeObjects.push(transformedImage);
    const file = await transformedImage.saveAsync(saveOptions);
    return { uri: file.uri, width: file.width, height: file.height };
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}

function encodeImage(
  uri: string,
  { crop, maxWidth }: ImageTransformOptions,
  saveOptions: SaveOptions,
): Promise<ImageFile> {
  return transformImage(
    uri,
    (context, uprightSize) => {
      const clampedCrop = crop && clampCrop(crop, uprightSize);
      if (clampedCrop) context.crop(clampedCrop);
      if ((clampedCrop ?? uprightSize).width > maxWidth) context.resize({ width: maxWidth });
    },
    saveOptions,
  );
}

export const imageProcessor: ImageProcessor = {
  encodeJpeg: (uri, options) =>
    encodeImage(uri, options, { format: SaveFormat.JPEG, compress: options.quality }),
  encodePng: (uri, options) => encodeImage(uri, options, { format: SaveFormat.PNG }),
};
