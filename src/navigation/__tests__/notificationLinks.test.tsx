import { act, screen } from '@testing-library/react-native';
import { renderApp, runPendingWork, setUpAppTest } from '../../../test/support/renderApp';
import { storeSampleAccount } from '../../../test/support/sampleAccount';

const context = setUpAppTest();

test('opens the booking requests when their notification is pressed', async () => {
  await storeSampleAccount(context.device);
  await renderApp(context.device);
  act(() => context.device.notifier.press({ type: 'bookingRequests' }));
  await runPendingWork();
  expect(screen.getByRole('heading', { name: /requests/i })).toBeOnTheScreen();
});

test('opens the client card when its notification launched the app', async () => {
  const { clientId } = await storeSampleAccount(context.device);
  // The native notifier reports that press during the subscription.
  jest.spyOn(context.device.notifier, 'subscribeToPress').mockImplementationOnce(listener => {
    listener({ type: 'client', clientId });
    return () => {};
  });
  await renderApp(context.device);
  expect(screen.getByText('Parts on the left.')).toBeOnTheScreen();
});
