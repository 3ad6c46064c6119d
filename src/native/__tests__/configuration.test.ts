import { Config } from 'react-native-config';
import { readConfiguration } from '../configuration';

jest.mock('react-native-config', () => ({ Config: {} }));

beforeEach(() => {
  Config.SERVER_URL = 'https://foilio.test/';
  Config.PRIVACY_POLICY_URL = 'https://foilio.test/privacy';
  Config.TERMS_URL = 'https://foilio.test/terms';
});

test('reads the settings and drops the trailing slash of the server URL', () => {
  expect(readConfiguration()).toEqual({
    serverUrl: 'https://foilio.test',
    privacyPolicyUrl: 'https://foilio.test/privacy',
    termsUrl: 'https://foilio.test/terms',
  });
});

test('rejects a server URL without HTTPS', () => {
  Config.SERVER_URL = 'http://foilio.test';
  expect(readConfiguration).toThrow('SERVER_URL in .env must start with https://');
});

test('names a missing setting', () => {
  Config.TERMS_URL = undefined;
  expect(readConfiguration).toThrow('TERMS_URL');
});
