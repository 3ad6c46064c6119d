import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../core/i18n/i18n';
import { DateTimePickerSheet } from '../DateTimePickerSheet';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

const PROPS = {
  mode: 'date',
  title: 'Date',
  value: '2027-03-14',
  uses24HourClock: false,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function renderPicker(props) {
  render(
    <I18nextProvider i18n={i18n}>
      <DateTimePickerSheet {...PROPS} {...props} />
    </I18nextProvider>,
  );
  return screen.UNSAFE_getByType('SystemPicker');
}

beforeEach(() => jest.clearAllMocks());

test('shows a calendar in UTC for a date', () => {
  expect(renderPicker().props).toMatchObject({ display: 'inline', timeZoneName: 'UTC' });
});

test('shows a 24-hour wheel when the stylist uses that clock', () => {
  const picker = renderPicker({ mode: 'time', value: '14:30', uses24HourClock: true });
  expect(picker.props).toMatchObject({ display: 'spinner', locale: 'en_GB' });
});

test('confirms the picked value on Done', () => {
  fireEvent(renderPicker(), 'valueChange', {}, new Date('2027-04-13T12:00:00Z'));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(PROPS.onConfirm.mock.calls).toEqual([['2027-04-13']]);
});

test('discards the picked value on Close', () => {
  fireEvent(renderPicker(), 'valueChange', {}, new Date('2027-04-13T12:00:00Z'));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(PROPS.onCancel).toHaveBeenCalled();
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});
