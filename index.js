import { ANDROID_MAPS_KEY, SENTRY_DSN, SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import {
  createNativePlatform,
  createNativeViews,
} from './src/infrastructure/native/nativePlatform';
import { MenkouApp } from './src/runtime/menkouApp';

const app = new MenkouApp(createNativePlatform({ serverUrl: SERVER_URL, sentryDsn: SENTRY_DSN }));
const views = createNativeViews(ANDROID_MAPS_KEY);
app.start();

AppRegistry.registerComponent(appName, () => () => <App app={app} views={views} />);
