import type { App } from '../../http/App';

export interface BackgroundTasks {
  /** Logs a failure under `taskName` instead of rejecting. */
  runTask(taskName: string, task: () => Promise<void>): void;
  /** Runs `task` every `intervalMs`, and once more when the server closes. */
  scheduleTask(taskName: string, intervalMs: number, task: () => Promise<void>): void;
}

/** Work that no response waits for. Closing the server waits for it. */
export function createBackgroundTasks(app: App): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  const schedules: { timer: NodeJS.Timeout; runOnce: () => void }[] = [];

  function runTask(taskName: string, task: () => Promise<void>): void {
    const runningTask: Promise<unknown> = task()
      .catch((error: Error) => app.log.error({ err: error }, `Background task ${taskName} failed`))
      .finally(() => runningTasks.delete(runningTask));
    runningTasks.add(runningTask);
  }

  function scheduleTask(taskName: string, intervalMs: number, task: () => Promise<void>): void {
    const runOnce = () => runTask(taskName, task);
    schedules.push({ timer: setInterval(runOnce, intervalMs).unref(), runOnce });
  }

  app.addHook('onClose', async () => {
    for (const { timer, runOnce } of schedules) {
      clearInterval(timer);
      runOnce();
    }
    await Promise.all(runningTasks);
  });

  return { runTask, scheduleTask };
}
