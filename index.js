// Must be the first import: it installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import React from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDevice } from './src/native/createDevice';

const device = createDevice();

const Root = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => Root);
