// The entry of debug builds: the real app, plus the push stand-in, with no crash reporting.
import { ANDROID_MAPS_KEY, SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import {
  createNativePlatform,
  createNativeViews,
} from '../../src/infrastructure/native/nativePlatform';
import { MenkouApp } from '../../src/runtime/menkouApp';
import { createSocketPush } from '../standIns/socketPush';

const platform = createNativePlatform({ serverUrl: SERVER_URL || 'http://127.0.0.1:3000' });
const app = new MenkouApp({ ...platform, ...createSocketPush(platform.openSocket) });
const views = createNativeViews(ANDROID_MAPS_KEY);
app.start();

AppRegistry.registerComponent(appName, () => () => <App app={app} views={views} />);
