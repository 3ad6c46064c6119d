import type { App } from '../../http/App';

/** Logs `failureMessage` when `task` rejects. */
export type BackgroundRunner = (task: Promise<void>, failureMessage: string) => void;

/** For work that no response waits for. Closing the server waits for it. */
export function createBackgroundRunner(app: App): BackgroundRunner {
  const runningTasks = new Set<Promise<void>>();
  app.addHook('onClose', async () => {
    await Promise.all(runningTasks);
  });

  return function runInBackground(task, failureMessage) {
    const runningTask: Promise<void> = task
      .catch((err: unknown) => app.log.error({ err }, failureMessage))
      .finally(() => runningTasks.delete(runningTask));
    runningTasks.add(runningTask);
  };
}
