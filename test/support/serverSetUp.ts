import { createPublicAccount, type PublicAccount } from './publicAccount';
import { startTestServer, type TestServer } from './testServer';

/** Runs one server for a Jest file. The returned object is filled in before the first test. */
export function setUpServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.close());
  return server;
}

/** The returned object holds a new account in each test. */
export function setUpAccount(server: TestServer): PublicAccount {
  const account = {} as PublicAccount;
  beforeEach(async () => {
    Object.assign(account, await createPublicAccount(server));
  });
  return account;
}
