import { DAY_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import { resumeAccountDeletions } from '../account/deleteAccount';
import { recheckSubscriptions } from '../billing/recheckSubscriptions';
import type { ServerDependencies } from '../dependencies';
import { retryRequestEmails } from '../public/booking/requestEmailQueue';
import { deleteExpiredRows } from './deleteExpiredRows';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia';

interface Job {
  run(dependencies: ServerDependencies, log: FastifyBaseLogger): Promise<void>;
  intervalMs: number;
}

/** Every instance runs every job, so a job must tolerate concurrent and interrupted runs. */
const JOBS: Job[] = [
  { run: recheckSubscriptions, intervalMs: MINUTE_MS },
  { run: retryRequestEmails, intervalMs: MINUTE_MS },
  { run: resumeAccountDeletions, intervalMs: 10 * MINUTE_MS },
  { run: deleteExpiredRows, intervalMs: 10 * MINUTE_MS },
  { run: deleteUnreferencedMedia, intervalMs: DAY_MS },
];

function startJob(job: Job, dependencies: ServerDependencies, log: FastifyBaseLogger) {
  let currentRun: Promise<void> | undefined;

  function runUnlessRunning(): void {
    currentRun ??= job
      .run(dependencies, log)
      .catch((err: unknown) => log.error({ err }, 'Job failed'))
      .finally(() => (currentRun = undefined));
  }

  runUnlessRunning();
  const timer = setInterval(runUnlessRunning, job.intervalMs);
  return async function stopJob(): Promise<void> {
    clearInterval(timer);
    await currentRun;
  };
}

/** Runs each job now and then at its interval. Returns the function that stops them. */
export function startJobs(dependencies: ServerDependencies, log: FastifyBaseLogger) {
  const stopFunctions = JOBS.map(job =>
    startJob(job, dependencies, log.child({ job: job.run.name })),
  );
  return async function stopJobs(): Promise<void> {
    await Promise.all(stopFunctions.map(stopJob => stopJob()));
  };
}
