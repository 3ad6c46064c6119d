import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from '../photoPicker';
import { setPlatform } from './setPlatform';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const PICKED_RESPONSE = { assets: [{ uri: 'file:///tmp/a.jpg' }] };
const PICKED_RESULT = { status: 'picked', uri: 'file:///tmp/a.jpg' };

beforeEach(() => {
  jest.clearAllMocks();
  launchCamera.mockResolvedValue(PICKED_RESPONSE);
  launchImageLibrary.mockResolvedValue(PICKED_RESPONSE);
});

test('picks from the library without a permission request', async () => {
  expect(await photoPicker.pickPhoto('library')).toEqual(PICKED_RESULT);
  expect(request).not.toHaveBeenCalled();
});

test('opens the iOS camera once permission is granted', async () => {
  request.mockResolvedValue('granted');
  expect(await photoPicker.pickPhoto('camera')).toEqual(PICKED_RESULT);
  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('keeps the iOS camera closed when permission is %s', async (permission, status) => {
  request.mockResolvedValue(permission);
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('opens the Android camera without a permission request', async () => {
  setPlatform('android');
  expect(await photoPicker.pickPhoto('camera')).toEqual(PICKED_RESULT);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('translates the response %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await photoPicker.pickPhoto('library')).toEqual({ status });
});

test('rejects with the message of any other error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Disk full' });
  await expect(photoPicker.pickPhoto('library')).rejects.toThrow('Disk full');
});

test('responds on iOS only after the library picker has had time to close', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  void photoPicker.pickPhoto('library').then(onResult);
  await jest.advanceTimersByTimeAsync(400);
  jest.useRealTimers();
  expect(onResult).not.toHaveBeenCalled();
});
