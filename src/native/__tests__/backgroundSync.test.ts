import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundSync } from '../backgroundSync';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  stop: jest.fn(),
}));

function getCallbacks() {
  const [, onFetch, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { onFetch, onTimeout };
}

beforeEach(() => jest.clearAllMocks());

test('finishes the fetch only after the task has completed', async () => {
  let completeTask;
  createBackgroundSync().registerTask(() => new Promise(resolve => (completeTask = resolve)));
  const fetchEvent = getCallbacks().onFetch('task-id');
  await new Promise(setImmediate);
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  completeTask();
  await fetchEvent;
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

test('finishes the fetch when the task rejects', async () => {
  createBackgroundSync().registerTask(() => Promise.reject(new Error('Network error')));
  await getCallbacks().onFetch('task-id');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

test('finishes the fetch on a timeout', () => {
  createBackgroundSync().registerTask(jest.fn());
  getCallbacks().onTimeout('task-id');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

test('stops fetching when the last task is unregistered', () => {
  const backgroundSync = createBackgroundSync();
  const unregisterFirst = backgroundSync.registerTask(jest.fn());
  const unregisterSecond = backgroundSync.registerTask(jest.fn());
  unregisterFirst();
  expect(BackgroundFetch.stop).not.toHaveBeenCalled();
  unregisterSecond();
  expect(BackgroundFetch.stop).toHaveBeenCalled();
});
