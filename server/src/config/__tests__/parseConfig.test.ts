import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { createDependencies } from '../createDependencies';
import { parseConfig } from '../parseConfig';

const EXAMPLE = parseEnv(readFileSync(path.join(__dirname, '../../../.env.example'), 'utf8'));
const keyDirectory = mkdtempSync(path.join(tmpdir(), 'foilio-keys-'));
afterAll(() => rmSync(keyDirectory, { recursive: true }));

function writeKeyFile(name: string, content: string) {
  writeFileSync(path.join(keyDirectory, name), content);
  return path.join(keyDirectory, name);
}

function generatePem(type, options) {
  return generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

it('accepts .env.example, with no provider and no store', () => {
  const { identityClients, storeClients } = createDependencies(parseConfig(EXAMPLE));
  expect([identityClients, storeClients]).toEqual([{}, {}]);
});

it('creates a client for each configured provider and store', () => {
  const appleKeyFile = writeKeyFile('key.p8', generatePem('ec', { namedCurve: 'P-256' }));
  const serviceAccount = {
    client_email: 'billing@foilio.test',
    private_key_id: 'id',
    private_key: generatePem('rsa', { modulusLength: 2048 }),
  };
  const config = parseConfig({
    ...EXAMPLE,
    GOOGLE_CLIENT_IDS: 'web, ios',
    APPLE_TEAM_ID: 'team',
    APPLE_SIGN_IN_KEY_ID: 'id',
    APPLE_SIGN_IN_KEY_FILE: appleKeyFile,
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'id',
    APP_STORE_KEY_FILE: appleKeyFile,
    GOOGLE_PLAY_KEY_FILE: writeKeyFile('key.json', JSON.stringify(serviceAccount)),
  });
  const clients = { apple: expect.anything(), google: expect.anything() };
  expect(createDependencies(config)).toMatchObject({
    identityClients: clients,
    storeClients: clients,
  });
});

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const { core } = parseConfig({ ...EXAMPLE, PUBLIC_URL: 'https://foilio.example/' });
  expect(core.PUBLIC_URL).toBe('https://foilio.example');
});

it.each([
  [{ PORT: '70000' }, 'PORT must be an integer from 1 to 65535'],
  [{ PUBLIC_URL: 'foilio.example' }, 'PUBLIC_URL must be a URL'],
  [{ PUBLIC_URL: 'https://foilio.example/app' }, 'PUBLIC_URL must be an origin'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list IP addresses'],
  [{ S3_BUCKET: 'media' }, 'S3_ACCESS_KEY_ID is required'],
  [{ APPLE_TEAM_ID: 'team' }, 'APPLE_SIGN_IN_KEY_FILE is required'],
  [{ GOOGLE_PLAY_KEY_FILE: __filename }, 'GOOGLE_PLAY_KEY_FILE must be the path of a readable'],
])('refuses invalid variables (%#)', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...EXAMPLE, ...variables })).toThrow(expectedMessage);
});

it('does not print a value', () => {
  const parseInvalidUrl = () => parseConfig({ ...EXAMPLE, SMTP_URL: 'user:secret@host' });
  expect(parseInvalidUrl).toThrow('SMTP_URL');
  expect(parseInvalidUrl).not.toThrow('secret');
});
