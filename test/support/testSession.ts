import { randomUUID } from 'node:crypto';
import { stylistSchema, type Stylist } from '@foilio/domain/entities/stylist';
import { openAccountSession, type SessionDevice } from '../../src/core/session/AccountSession';
import { createNodeSqliteDriver } from '../fakes/createNodeSqliteDriver';
import { createTestClock, TEST_NOW } from './testClock';

export function createTestStylist(overrides: Partial<Stylist> = {}): Stylist {
  const profile = stylistSchema.parse({
    businessName: 'Juniper Hair',
    handle: 'juniper-hair',
    currency: 'USD',
    timeZone: 'America/Chicago',
    country: 'US',
    createdAt: TEST_NOW,
  });
  return { ...profile, id: randomUUID(), updatedAt: TEST_NOW, ...overrides };
}

export function createSessionDevice(
  serverUrl: string,
  overrides: Partial<SessionDevice> = {},
): SessionDevice {
  return {
    sqlite: createNodeSqliteDriver(),
    clock: createTestClock(),
    createUuid: randomUUID,
    configuration: { serverUrl, privacyPolicyUrl: '', termsUrl: '' },
    ...overrides,
  };
}

/** A device with an in-memory database and no server. */
export async function openOfflineSession(stylistOverrides: Partial<Stylist> = {}) {
  const stylist = createTestStylist(stylistOverrides);
  const clock = createTestClock();
  const session = await openAccountSession(
    createSessionDevice('http://127.0.0.1:0', { clock }),
    '',
    stylist,
  );
  return { ...session, stylist, clock };
}

/** One of an account's devices. It syncs only when the test calls `synchronize`. */
export async function openDeviceSession(
  server: { url: string },
  { token, stylist }: { token: string; stylist: Stylist },
  deviceOverrides: Partial<SessionDevice> = {},
) {
  const session = await openAccountSession(
    createSessionDevice(server.url, deviceOverrides),
    token,
    stylist,
  );
  return { ...session, stylist };
}
