import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/createNativePlatform';
import { holdConnection } from './src/platform/push/holdConnection';

const apiUrl = process.env.WARDLINE_API_URL;
// Created outside React: on Android the connection outlives the activity.
const platform = createNativePlatform(apiUrl);

function Root() {
  return createElement(App, { platform, apiUrl });
}

AppRegistry.registerComponent(appName, () => Root);
// Started by ConnectionService.kt.
AppRegistry.registerHeadlessTask(
  'HoldConnection',
  () => () => holdConnection(platform)
);
