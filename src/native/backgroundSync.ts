import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundSync } from '../core/device/system.types';

/** The shortest interval that either system grants. */
const FETCH_INTERVAL_MIN = 15;

export function createBackgroundSync(): BackgroundSync {
  const tasks = new Set<() => Promise<void>>();

  // The system reduces the background time of an app that does not call `finish`.
  async function runTasks(taskId: string): Promise<void> {
    await Promise.allSettled([...tasks].map(task => task()));
    BackgroundFetch.finish(taskId);
  }

  function configureFetch(): void {
    BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MIN,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      runTasks,
      timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
    ).catch(() => {
      // iOS rejects when Background App Refresh is off. The app then syncs in the foreground only.
    });
  }

  return {
    registerTask(task) {
      if (tasks.size === 0) configureFetch();
      tasks.add(task);
      return () => {
        tasks.delete(task);
        if (tasks.size === 0) void BackgroundFetch.stop();
      };
    },
  };
}
