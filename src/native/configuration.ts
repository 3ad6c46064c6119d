import { Config } from 'react-native-config';
import type { Configuration } from '../core/device/system.types';

function readHttpsUrl(settingName: string): string {
  const url = Config[settingName];
  if (!url?.startsWith('https://')) {
    throw new Error(`${settingName} in .env must start with https://; received ${url}`);
  }
  return url;
}

export function readConfiguration(): Configuration {
  return {
    serverUrl: readHttpsUrl('SERVER_URL').replace(/\/+$/, ''),
    privacyPolicyUrl: readHttpsUrl('PRIVACY_POLICY_URL'),
    termsUrl: readHttpsUrl('TERMS_URL'),
  };
}
