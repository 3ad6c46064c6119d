import { createFakeAppLifecycle } from '../../../../test/fakes/createFakeAppLifecycle';
import { startUploadQueue } from '../uploadQueue';
import { getUploadState, IDLE_QUEUE_STATUS } from '../uploadState';

/** Starts offline, so that it runs only when the test calls `uploadNow` or `setIsOnline`. */
export function startTestQueue(session, device) {
  let status = IDLE_QUEUE_STATUS;
  let connectivityListener;
  const queue = startUploadQueue({
    session,
    device: {
      files: device.files,
      appLifecycle: createFakeAppLifecycle(),
      backgroundSync: { registerTask: () => () => {} },
      connectivity: {
        subscribe(listener) {
          connectivityListener = listener;
          return () => {};
        },
      },
    },
    onStatusChange: nextStatus => (status = nextStatus),
  });
  return {
    ...queue,
    setIsOnline: isOnline => connectivityListener(isOnline),
    getUploadState: post => getUploadState(post, status),
  };
}
