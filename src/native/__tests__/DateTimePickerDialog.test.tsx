import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DateTimePickerDialog } from '../DateTimePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  mode: 'time',
  title: 'Start',
  value: '14:30',
  uses24HourClock: true,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function openDialog() {
  render(<DateTimePickerDialog {...PROPS} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens on the value in UTC with the given clock', () => {
  expect(openDialog()).toMatchObject({
    mode: 'time',
    value: new Date('2000-01-01T14:30:00Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

test('confirms the picked value', () => {
  openDialog().onValueChange({}, new Date('2000-01-01T09:05:00Z'));
  expect(PROPS.onConfirm).toHaveBeenCalledWith('09:05');
});

test.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
  openDialog()[callbackName]();
  expect(PROPS.onCancel).toHaveBeenCalled();
});

test('does not reopen when the parent renders with new callbacks', () => {
  openDialog();
  screen.rerender(<DateTimePickerDialog {...PROPS} onConfirm={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  openDialog();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
