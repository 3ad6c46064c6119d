// Must be first: it installs a conforming URL, TextDecoder and structuredClone.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';

const device = createNativeServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { device }));
