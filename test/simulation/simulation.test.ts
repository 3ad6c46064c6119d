import { runSimulation } from './runSimulation';

it('keeps every invariant in 100 histories of three devices under faults', async () => {
  await expect(runSimulation({ historyCount: 100, seed: 1 })).resolves.toBeUndefined();
}, 300_000);
