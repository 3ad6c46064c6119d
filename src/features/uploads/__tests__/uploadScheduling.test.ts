import { createFakePhotoDevice } from '../../../../test/fakes/createFakePhotoDevice';
import { createTestPost } from '../../../../test/support/testPosts';
import { openOfflineSession } from '../../../../test/support/testSession';
import { ApiError } from '../../../core/api/apiClient';
import { startTestQueue } from './startTestQueue';

const HOUR_MS = 3_600_000;

let session, queue, post, attemptTimesMs, uploadError;

beforeEach(async () => {
  const device = createFakePhotoDevice();
  attemptTimesMs = [];
  uploadError = new ApiError(503, 'unavailable', 'Service unavailable');
  session = {
    ...(await openOfflineSession()),
    synchronize: async () => {},
    api: {
      async post() {
        attemptTimesMs.push(Date.now());
        throw uploadError;
      },
    },
  };
  post = await createTestPost(session, device, { isPublic: true });
  jest.useFakeTimers({ now: 0 });
  queue = startTestQueue(session, device);
});

afterEach(() => {
  queue.stop();
  jest.useRealTimers();
});

test('retries after 5 s, 30 s, 2 min, then every 10 min', async () => {
  queue.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(1_355_000);
  expect(attemptTimesMs).toEqual([0, 5_000, 35_000, 155_000, 755_000, 1_355_000]);
});

test('makes no attempt while offline', async () => {
  await session.write(writer => writer.update('post', post.id, { caption: 'Edited' }));
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(attemptTimesMs).toEqual([]);
});

test('skips the backoff on reconnect', async () => {
  queue.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(1_000);
  queue.setIsOnline(false);
  queue.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(attemptTimesMs).toEqual([0, 1_000]);
});

test('retries a refused photo only on request', async () => {
  uploadError = new ApiError(413, 'storage_full', 'Storage is full');
  queue.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  await queue.uploadNow();
  expect(attemptTimesMs).toEqual([0, HOUR_MS]);
});

test('reports the state failed when the preceding sync fails', async () => {
  session.synchronize = () => Promise.reject(new ApiError(null, 'unreachable', 'Network error'));
  await queue.uploadNow();
  expect(queue.getUploadState(post)).toBe('failed');
});

test('makes no attempt after stop', async () => {
  queue.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  queue.stop();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(attemptTimesMs).toEqual([0]);
});
