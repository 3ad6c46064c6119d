import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { exitWithError } from '../../dev/exitWithError';
import { runSimulation } from './runSimulation';

const PROGRESS_INTERVAL = 500;

const optionsSchema = z.object({
  histories: z.coerce.number().int().min(1).default(10_000),
  seed: z.coerce
    .number()
    .int()
    .default(randomInt(2 ** 31)),
});

async function runFromArguments(): Promise<void> {
  const { values } = parseArgs({
    options: { histories: { type: 'string' }, seed: { type: 'string' } },
  });
  const { histories: historyCount, seed } = optionsSchema.parse(values);
  console.log(`Running ${historyCount} histories with --seed ${seed}`);

  let passedCount = 0;
  let totalStepCount = 0;
  function reportProgress(stepCount: number): void {
    passedCount++;
    totalStepCount += stepCount;
    if (passedCount % PROGRESS_INTERVAL === 0 || passedCount === historyCount) {
      const elapsedSeconds = Math.round(process.uptime());
      console.log(`${passedCount} passed, ${totalStepCount} steps, ${elapsedSeconds} s`);
    }
  }
  await runSimulation({ historyCount, seed, onHistoryPassed: reportProgress });
}

runFromArguments().catch(exitWithError);
