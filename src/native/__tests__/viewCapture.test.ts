import { captureRef, releaseCapture } from 'react-native-view-shot';
import { viewCapture } from '../viewCapture';
import { context, ImageManipulator, renderedImage } from './fakeImageManipulator';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeImageManipulator'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const SIZE = { width: 1080, height: 1350 };

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue('/tmp/capture.png');
});

test('saves the capture as a PNG of the exact size', async () => {
  expect(await viewCapture.capturePng({ current: {} }, SIZE)).toBe('file:///cache/saved');
  expect(context.resize).toHaveBeenCalledWith(SIZE);
  expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

test.each(['/tmp/capture.png', 'file:///tmp/capture.png'])('reads %s as a URI', async capture => {
  captureRef.mockResolvedValue(capture);
  await viewCapture.capturePng({ current: {} }, SIZE);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///tmp/capture.png');
});

test('deletes the unscaled capture', async () => {
  await viewCapture.capturePng({ current: {} }, SIZE);
  expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});
