// The phone's entry point: creates the adapters and hands them to App.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhonePorts } from './src/adapters/createPhonePorts';

const ports = createPhonePorts();

function PhoneApp() {
  return createElement(App, { ports });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
