import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import '../../../core/i18n/i18n';
import { askConfirmation, ConfirmationHost } from '../confirmation';

/** Returns a mock that receives the answer. */
async function askQuestion(title = 'Delete this formula?') {
  const onAnswer = jest.fn();
  await act(async () => {
    void askConfirmation({ title, message: '', confirmLabel: 'Delete' }).then(onAnswer);
  });
  return onAnswer;
}

const pressDelete = () => act(async () => fireEvent.press(screen.getByText('Delete')));
const finishDismissal = () => act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());

beforeEach(() => render(<ConfirmationHost />));
afterEach(() => jest.restoreAllMocks());

test('withholds the answer on iOS while the dialog is still on screen', async () => {
  const onAnswer = await askQuestion();
  await pressDelete();
  expect(onAnswer).not.toHaveBeenCalled();
});

test('answers on iOS after the dialog is dismissed', async () => {
  const onAnswer = await askQuestion();
  await pressDelete();
  await finishDismissal();
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('answers on Android, which reports no dismissal', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onAnswer = await askQuestion();
  await pressDelete();
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('keeps an answer when another question arrives during the dismissal', async () => {
  const onAnswer = await askQuestion();
  await pressDelete();
  await askQuestion('Discard your changes?');
  await finishDismissal();
  expect(onAnswer).toHaveBeenCalledWith(true);
});

test('cancels an unanswered question that another one replaces', async () => {
  const onAnswer = await askQuestion();
  await askQuestion('Discard your changes?');
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('cancels the open question when its host unmounts', async () => {
  const onAnswer = await askQuestion();
  await screen.unmountAsync();
  expect(onAnswer).toHaveBeenCalledWith(false);
});
