import fc from 'fast-check';
import { startTestServer } from '../support/testServer';
import { createDeviceStorage } from './deviceStorage';
import { DEVICE_COUNT, historyArbitrary } from './history';
import { runHistory } from './runHistory';

interface SimulationOptions {
  historyCount: number;
  seed: number;
  onHistoryPassed?: (stepCount: number) => void;
}

/** Rejects with the shortest failing history that fast-check finds. */
export async function runSimulation({ historyCount, seed, onHistoryPassed }: SimulationOptions) {
  const server = await startTestServer();
  // No history stops PostgreSQL, so a commit need not wait for the disk.
  const { pool } = server.dependencies;
  await pool.query('SET synchronous_commit = off');
  pool.on('connect', client => void client.query('SET synchronous_commit = off'));
  const storages = Array.from({ length: DEVICE_COUNT }, createDeviceStorage);
  try {
    const property = fc.asyncProperty(historyArbitrary, async history => {
      await runHistory(server, storages, history);
      onHistoryPassed?.(history.steps.length);
    });
    await fc.assert(property, { numRuns: historyCount, seed, includeErrorInReport: true });
  } finally {
    await server.close();
  }
}
