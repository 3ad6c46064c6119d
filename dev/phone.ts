// The entry of debug builds: the native adapters, with a fake store and plain HTTP allowed.
import 'expo';
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { Config } from 'react-native-config';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/native/createNativeServices';
import { createFakeBilling } from './fakes/createFakeBilling';

const DEV_SERVER_PORT = 3000;

/** The phone already reaches Metro, and `npm run dev` starts the server on the same computer. */
function getDevServerUrl(): string {
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

const serverUrl = Config.SERVER_URL?.replace(/\/+$/, '') || getDevServerUrl();
const nativeServices = createNativeServices({
  serverUrl,
  privacyPolicyUrl: Config.PRIVACY_POLICY_URL || serverUrl,
  termsUrl: Config.TERMS_URL || serverUrl,
});
const device = { ...nativeServices, billing: createFakeBilling(nativeServices) };

AppRegistry.registerComponent(appName, () => () => createElement(App, { device }));
