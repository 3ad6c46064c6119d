import { DAY_MS } from '@foilio/domain/time/durations';
import fc from 'fast-check';
import { ACTIONS, type ActionName } from './actions';

export const DEVICE_COUNT = 3;

const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'duplicate', 'delayedRequest'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const clockErrorMs = fc.constantFrom(0, DAY_MS, -DAY_MS);
/** The device dies before it runs this many more SQL statements. */
const crashCountdown = fc.oneof(
  { weight: 7, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.nat(14) },
);

const actionName = fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[]));
/** Selects the records and values of an action. */
const choice = fc.nat(9999);

function createEventArbitrary(actionNames: ActionName[]) {
  const action = fc.record({ name: fc.constantFrom(...actionNames), choice });
  return fc.oneof(
    {
      weight: 30,
      arbitrary: fc.record({ type: fc.constant('write' as const), action, crashCountdown }),
    },
    {
      weight: 14,
      arbitrary: fc.record({
        type: fc.constant('sync' as const),
        fault: fc.constantFrom(null, null, null, ...NETWORK_FAULTS),
        /** The second request sends what was written during the first. */
        faultyRequestIndex: fc.nat(1),
        /** Runs while the request is in flight. */
        concurrentAction: fc.option(action, { freq: 2 }),
        crashCountdown,
      }),
    },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('restart' as const) }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('expireToken' as const) }) },
    { weight: 4, arbitrary: fc.record({ type: fc.constant('setClock' as const), clockErrorMs }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('deliverDelayed' as const) }) },
  );
}

function createHistoryArbitrary(actionNames: ActionName[]) {
  const step = fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    /** 0 makes timestamps tie. */
    elapsedMs: fc.constantFrom(0, 1, 60_000),
    event: createEventArbitrary(actionNames),
  });
  return fc.record({
    clockErrorsMs: fc.array(clockErrorMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
    steps: fc.array(step, { maxLength: 80, size: 'max' }),
  });
}

/** Each history uses a random subset of the actions, which makes them collide more often. */
export const historyArbitrary = fc.noBias(
  fc.array(actionName, { minLength: 1, maxLength: 12, size: 'max' }).chain(createHistoryArbitrary),
);

export type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = History['steps'][number];
