import { imageProcessor } from '../imageProcessor';
import { context, renderedImage } from './fakeImageManipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeImageManipulator'));

function encodePhoto(options) {
  return imageProcessor.encodeJpeg('file:///a.heic', { maxWidth: 1600, quality: 0.8, ...options });
}

beforeEach(() => jest.clearAllMocks());

test('encodes a JPEG at the requested quality', async () => {
  expect(await encodePhoto()).toEqual({ uri: 'file:///cache/saved', width: 1600, height: 2000 });
  expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('encodes a PNG', async () => {
  await imageProcessor.encodePng('file:///logo.png', { maxWidth: 1600 });
  expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

test('scales a wider image down to maxWidth', async () => {
  await encodePhoto();
  expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
});

test('does not scale up a crop that is narrower than maxWidth', async () => {
  await encodePhoto({ crop: { originX: 0, originY: 0, width: 800, height: 1000 } });
  expect(context.resize).not.toHaveBeenCalled();
});

test('clamps a crop to whole pixels inside the image', async () => {
  await encodePhoto({ crop: { originX: -0.7, originY: 250.6, width: 3000.9, height: 3750 } });
  expect(context.crop).toHaveBeenCalledWith({
    originX: 0,
    originY: 251,
    width: 3000,
    height: 3749,
  });
});

test('releases the bitmaps when saving fails', async () => {
  renderedImage.saveAsync.mockRejectedValueOnce(new Error('Disk full'));
  await expect(encodePhoto()).rejects.toThrow('Disk full');
  expect(renderedImage.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalled();
});
