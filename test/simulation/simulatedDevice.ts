import type { Stylist } from '@foilio/domain/entities/stylist';
import type { AxiosAdapter } from 'axios';
import type { SqliteDriver } from '../../src/core/device/storage.types';
import type { Clock } from '../../src/core/device/system.types';
import { openDeviceSession } from '../support/testSession';
import type { DeviceStorage } from './deviceStorage';

export class CrashError extends Error {
  override name = 'CrashError';
}

interface SimulatedDeviceOptions {
  storage: DeviceStorage;
  stylist: Stylist;
  token: string;
  serverClock: Clock;
  createUuid(): string;
  adapter: AxiosAdapter;
}

export type SimulatedDevice = Awaited<ReturnType<typeof openSimulatedDevice>>;

/** A device whose SQLite database outlives its sessions, as a file outlives the process. */
export async function openSimulatedDevice(options: SimulatedDeviceOptions) {
  const { storage, stylist, serverClock, createUuid, adapter } = options;
  const state = {
    token: options.token,
    clockErrorMs: 0,
    /** When it reaches 0, every statement fails until the next restart, ROLLBACK included. */
    crashCountdown: null as number | null,
    form: { client: null },
  };

  const sqlite: SqliteDriver = {
    openDatabase: async () => ({
      async execute(sql, parameters) {
        if (state.crashCountdown === 0) throw new CrashError('The process died');
        if (state.crashCountdown !== null) state.crashCountdown--;
        return storage.execute(sql, parameters);
      },
      close: async () => storage.abortTransaction(),
    }),
    deleteDatabase: async () => storage.clear(),
  };
  const clock = { getNowMs: () => serverClock.getNowMs() + state.clockErrorMs };

  async function openSession() {
    const account = { token: state.token, stylist };
    const overrides = { sqlite, clock, createUuid };
    const session = await openDeviceSession({ url: 'http://127.0.0.1:0' }, account, overrides);
    session.api.defaults.adapter = adapter;
    return session;
  }
  let session = await openSession();

  return {
    state,
    getSession: () => session,
    /** Reads without counting toward a crash. */
    inspect: storage.execute,
    async restart() {
      await session.close();
      Object.assign(state, { crashCountdown: null, form: { client: null } });
      session = await openSession();
    },
  };
}
