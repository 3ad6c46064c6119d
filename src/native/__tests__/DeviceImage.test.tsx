import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceImage } from '../DeviceImage';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

const SOURCE = { uri: 'https://foilio.test/a.jpg', headers: { Authorization: 'Bearer token' } };

test('loads the source with its headers and caches it on disk', () => {
  render(<DeviceImage source={SOURCE} />);
  expect(screen.root.props).toMatchObject({ source: SOURCE, cachePolicy: 'memory-disk' });
});

test('hides an image without a label from screen readers', () => {
  render(<DeviceImage source={SOURCE} />);
  expect(screen.root.props.accessible).toBe(false);
});

test('reports a load error', () => {
  const onError = jest.fn();
  render(<DeviceImage source={SOURCE} accessibilityLabel="After" onError={onError} />);
  fireEvent(screen.getByLabelText('After'), 'error');
  expect(onError).toHaveBeenCalled();
});
