import { SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform, nativeViews } from './src/infrastructure/native/nativePlatform';
import { MenkouApp } from './src/runtime/menkouApp';

const app = new MenkouApp(createNativePlatform(SERVER_URL));
app.start();

AppRegistry.registerComponent(appName, () => () => <App app={app} views={nativeViews} />);
